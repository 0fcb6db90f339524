import type { Sound } from '../services/audio';
import { recordingOf, type Recording } from './recording';
import { peakOf } from './sound';

/** An outline looks at no more samples than this, so it costs the same for any length of sound. */
const MAX_PROBES = 60_000;

/** The peaks of the whole sound in `count` equal columns, with the highest at 1. */
export function soundOutline(sound: Sound | Recording, count: number): Float32Array {
  const recording = 'samples' in sound ? recordingOf({ ...sound, channels: [sound.samples] }) : sound;
  const width = recording.length / count;
  // Odd, so that it is less likely to fall in step with a tone.
  const stride = Math.ceil(recording.length / MAX_PROBES) | 1;
  const peaks = Float32Array.from({ length: count }, (_, column) =>
    peakOf(recording.read(Math.floor(column * width), Math.ceil(width / stride), stride)),
  );
  const highest = peakOf(peaks) || 1;
  return peaks.map(peak => peak / highest);
}
