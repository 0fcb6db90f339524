import { stage, type Job } from '../../job';
import { clamp, round3 } from '../../pattern/precision';
import type { EventType } from '../../pattern/types';
import { Refusal } from '../../refusal';
import { countOf } from '../../words';
import type { MidiNote, MidiSong, MidiTrack } from './song';
import { splitIntoParts, type FileEvent } from '../reading/parts';
import type { Imported } from '../types';

export { readMidi, refuseIfMidiTooLarge, type MidiTrack } from './song';

/** 10 ms, and a hair for rounding. */
const MERGE_SECONDS = 0.010001;
/** A sixteenth note is short from 100 beats a minute up. */
const LONGEST_SHORT_NOTE = 0.15;
const MAX_VELOCITY = 127;
/** C1 and C7. */
const ROUNDEST_KEY = 24;
const SHARPEST_KEY = 96;

/** The General MIDI drums. Those not listed are sticks, claps, blocks and the like. */
const DRUMS = [
  { family: 'kicks', sharpness: 0.1, keys: [35, 36] },
  { family: 'low toms', sharpness: 0.25, keys: [41, 43, 45] },
  { family: 'high toms and hand drums', sharpness: 0.4, keys: [47, 48, 50, 60, 61, 62, 63, 64] },
  { family: 'snares and timbales', sharpness: 0.6, keys: [38, 40, 65, 66] },
  { family: 'cymbals', sharpness: 0.85, keys: [49, 51, 52, 53, 55, 57, 59] },
  // Electronic kits send 22 and 26 for the edge of the hi-hat.
  {
    family: 'hi-hats, shakers and triangles',
    sharpness: 0.95,
    keys: [22, 26, 42, 44, 46, 54, 69, 70, 80, 81, 82],
  },
];
const OTHER_DRUM_SHARPNESS = 0.75;

function sharpnessOf({ key, isDrum }: MidiNote): number {
  if (isDrum) return DRUMS.find(drum => drum.keys.includes(key))?.sharpness ?? OTHER_DRUM_SHARPNESS;
  return clamp((key - ROUNDEST_KEY) / (SHARPEST_KEY - ROUNDEST_KEY), 0, 1);
}

/**
 * Notes that start together become one event with the levels of the loudest. A drum and a held note
 * stay one of each type, since neither can stand for the other.
 */
function* mergeNotes(notes: MidiNote[]): Job<FileEvent[]> {
  const events: FileEvent[] = [];
  let onset = -Infinity;
  let group: Partial<Record<EventType, FileEvent>> = {};
  for (const [index, note] of notes.entries()) {
    if (note.time - onset > MERGE_SECONDS) [onset, group] = [note.time, {}];
    const type = note.isDrum || round3(note.duration) <= LONGEST_SHORT_NOTE ? 'transient' : 'continuous';
    const event = group[type] ?? { type, time: round3(onset), duration: 0, intensity: 0, sharpness: 0 };
    if (!group[type]) events.push((group[type] = event));
    const intensity = note.velocity / MAX_VELOCITY;
    if (intensity > event.intensity) Object.assign(event, { intensity, sharpness: sharpnessOf(note) });
    if (type === 'continuous')
      event.duration = Math.max(event.duration, round3(note.time + note.duration - event.time));
    yield index / notes.length;
  }
  return events;
}

export function* importMidi(
  name: string,
  song: MidiSong,
  tracks: readonly MidiTrack[] = song.tracks,
): Job<Imported> {
  if (tracks.length === 0) throw new Refusal('Choose at least one track.');
  const played = tracks.flatMap(track => track.notes).sort((a, b) => a.time - b.time);
  const events = yield* stage(mergeNotes(played), 0, 0.3);
  const imported = yield* stage(splitIntoParts(name, { events, tempo: song.tempo }), 0.3, 1);

  const merged = played.length - events.length;
  if (merged > 0)
    imported.notes.push(`Merged ${countOf(merged, 'note')} that started within 10 ms of another.`);
  if (!song.keepsTempo) {
    imported.notes.push(
      `Every note keeps its time, but the grid stays at ${song.tempo.bpm} BPM and doesn't follow the file's bars.`,
    );
  }
  return imported;
}
