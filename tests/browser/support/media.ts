import { writeMidi } from 'midi-file';
import { WaveFile } from 'wavefile';
import { file } from './driver';

/** A drum that is struck at each of these times. */
export function drumLoop(hits, seconds) {
  const rate = 22050;
  const samples = Int16Array.from({ length: rate * seconds }, (_, i) => {
    const since = i / rate - (hits.findLast(hit => hit <= i / rate) ?? -9);
    return 14000 * Math.exp(-since * 40) * (Math.sin(since * 900) + Math.sin(since * 9000));
  });
  const wav = new WaveFile();
  wav.fromScratch(1, rate, '16', samples);
  return file('Drums.wav', wav.toBuffer());
}

/** At 100 BPM: a kick on the first two beats, and a bass note through both. */
export function song() {
  const track = (text, ...events) => [
    { deltaTime: 0, type: 'trackName', text },
    ...events,
    { deltaTime: 0, type: 'endOfTrack' },
  ];
  const note = (channel, wait, length) => [
    { deltaTime: wait, type: 'noteOn', channel, noteNumber: 36, velocity: 100 },
    { deltaTime: length, type: 'noteOff', channel, noteNumber: 36, velocity: 0 },
  ];
  const tracks = [
    track(
      'Kit',
      { deltaTime: 0, type: 'setTempo', microsecondsPerBeat: 600_000 },
      ...note(9, 0, 60),
      ...note(9, 420, 60),
    ),
    track('Bass', ...note(0, 0, 960)),
  ];
  return file('Song.mid', writeMidi({ header: { format: 1, numTracks: 2, ticksPerBeat: 480 }, tracks }));
}
