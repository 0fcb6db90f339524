import { Midi } from '@tonejs/midi';
import fc from 'fast-check';
import { writeMidi } from 'midi-file';
import { expect, test } from 'vitest';
import { importMidi, readMidi } from '../../../src/utils/formats/midi';
import { finishJob } from '../../../src/utils/job';
import { Refusal } from '../../../src/utils/refusal';
import { damage, expectValidOrRefused } from './support';

// With 500 ticks to the beat at 120 BPM, a tick is a millisecond.
function midiFile(tracks, division = { ticksPerBeat: 500 }) {
  const withDeltas = track =>
    track
      .flat()
      .sort((a, b) => a.tick - b.tick)
      .map((event, i, all) => ({ ...event, deltaTime: event.tick - (all[i - 1]?.tick ?? 0) }))
      .concat({ type: 'endOfTrack', deltaTime: 0 });
  return Uint8Array.from(writeMidi({ header: { format: 1, ...division }, tracks: tracks.map(withDeltas) }));
}
const note = (tick, length, noteNumber = 60, velocity = 127, channel = 0) => [
  { type: 'noteOn', tick, noteNumber, velocity, channel },
  { type: 'noteOff', tick: tick + length, noteNumber, velocity: 0, channel },
];
const drum = (tick, key, velocity) => note(tick, 400, key, velocity, 9);
const tempo = (tick, bpm) => ({ type: 'setTempo', tick, microsecondsPerBeat: Math.round(60e6 / bpm) });
const title = name => ({ type: 'trackName', tick: 0, text: Buffer.from(name).toString('latin1') });
const imported = bytes => finishJob(importMidi('Song', readMidi(bytes)));
const eventsOf = (...file) => imported(midiFile(...file)).designs[0].events;

test('tracks are listed by channel, and only the chosen ones are imported', () => {
  const song = readMidi(
    midiFile([[tempo(0, 120)], [title('Flûte'), note(0, 50), note(100, 50)], [note(200, 50), drum(300, 36)]]),
  );
  expect(song.tracks.map(track => [track.name, track.notes.length, track.isDrums])).toEqual([
    ['Flûte', 2, false],
    ['Track 3, channel 1', 1, false],
    ['Track 3, channel 10', 1, true],
  ]);
  expect(finishJob(importMidi('Song', song, [song.tracks[2]])).designs[0].events).toMatchObject([
    { time: 0.3 },
  ]);
  expect(() => finishJob(importMidi('Song', song, []))).toThrow('Choose at least one track');
});

test('drums and short notes are taps, velocity is intensity, and pitch is sharpness', () => {
  expect(
    eventsOf([[drum(0, 36), drum(100, 42, 64), note(200, 150, 24), note(500, 800, 96, 32)]]),
  ).toMatchObject([
    { type: 'transient', intensity: 1, sharpness: 0.1 },
    { type: 'transient', intensity: 0.504, sharpness: 0.95 },
    { type: 'transient', sharpness: 0 },
    { type: 'continuous', time: 0.5, duration: 0.8, intensity: 0.252, sharpness: 1 },
  ]);
});

test("notes merge within 10 ms of a group's first, not of each other", () => {
  const { designs, notes } = imported(midiFile([[drum(100, 42, 40), drum(110, 36), drum(111, 38, 64)]]));
  expect(designs[0].events).toMatchObject([{ time: 0.1, intensity: 1, sharpness: 0.1 }, { time: 0.111 }]);
  expect(notes).toEqual(['Merged 1 note that started within 10 ms of another.']);
});

test('a chord is one bar, and a drum with it stays a tap', () => {
  expect(eventsOf([[note(0, 300, 60), note(4, 500, 64), drum(6, 36)]])).toMatchObject([
    { type: 'continuous', time: 0, duration: 0.504 },
    { type: 'transient', time: 0 },
  ]);
});

test('drums that are never released still play', () => {
  expect(eventsOf([[drum(0, 36)[0], drum(250, 36)[0]]])).toHaveLength(2);
});

test('time runs at 120 BPM until the first tempo, or in frames', () => {
  expect(eventsOf([[note(0, 9), tempo(500, 60), note(1000, 9)]])[1].time).toBe(1.5);
  expect(eventsOf([[tempo(0, 60), note(1000, 9)]], { framesPerSecond: 25, ticksPerFrame: 40 })[0].time).toBe(
    1,
  );
});

test('onsets agree with another reader through changes of tempo', () => {
  const bpms = fc.array(fc.integer({ min: 60, max: 240 }), { minLength: 1, maxLength: 10 });
  fc.assert(
    fc.property(bpms, values => {
      const bytes = midiFile([
        values.map((bpm, i) => tempo(i * 700, bpm)),
        values.map((_, i) => note(i * 731, 9)),
      ]);
      const expected = new Midi(bytes).tracks[0].notes.map(({ time }) => ({
        time: expect.closeTo(time, 2.9),
      }));
      expect(imported(bytes).designs[0].events).toMatchObject(expected);
    }),
  );
});

test('the tempo and meter carry over, and a change is reported', () => {
  const sixEight = { type: 'timeSignature', tick: 0, numerator: 6, denominator: 8 };
  const { designs, notes } = imported(midiFile([[tempo(0, 90), sixEight, note(0, 9), tempo(900, 100)]]));
  expect(designs[0].tempo).toMatchObject({ bpm: 180, beatsPerBar: 6 });
  expect(notes.join()).toContain('the grid stays at 180 BPM');
});

test('a long song becomes parts that keep every note', () => {
  const { designs, folderName } = imported(
    midiFile([Array.from({ length: 600 }, (_, i) => note(i * 125, 50))]),
  );
  expect([folderName, ...designs.map(design => design.name)]).toEqual([
    'Song',
    'Song 1/3',
    'Song 2/3',
    'Song 3/3',
  ]);
  expect(designs.flatMap(design => design.events)).toHaveLength(600);
});

test('an empty, oversized or shortened file is refused', () => {
  const bytes = midiFile([[tempo(0, 100)], [note(0, 50), note(100, 50)]]);
  for (let length = 0; length < bytes.length - 1; length++) {
    expect(() => readMidi(bytes.slice(0, length))).toThrow(Refusal);
  }
  expect(() => readMidi(midiFile([[tempo(0, 100)]]))).toThrow('no notes');
  expect(() => readMidi(new Uint8Array(2 ** 20 + 1))).toThrow('up to 1 MB');
});

test('any damage gives a valid pattern or a message', () => {
  const bytes = midiFile([
    [tempo(0, 100), title('Bass'), note(0, 500)],
    [drum(100, 36), note(900, 50)],
  ]);
  fc.assert(
    fc.property(damage(bytes, bytes.length), file => expectValidOrRefused(() => imported(file))),
    { numRuns: 1000 },
  );
});
