import { splitIntoParts } from '../formats/reading/parts';
import type { Imported } from '../formats/types';
import { stage, type Job } from '../job';
import { Refusal } from '../refusal';
import { analyseSound } from './analysis';
import { cutSound } from './excerpt';
import { isWav } from './mediaKind';
import { refuseIfSoundTooLarge } from './openSound';
import { readWav } from './readWav';
import { DEFAULT_SOUND_OPTIONS, unlimitedEvents } from './soundEvents';

/** As long as the most parts that a file may become. */
const MAX_MINUTES = 50;

/** A whole WAV file at the default settings, in as many parts as it takes. It needs no decoder. */
export function* importSound(name: string, bytes: Uint8Array): Job<Imported> {
  const recording = isWav(bytes) ? readWav(bytes) : null;
  if (!recording)
    throw new Refusal('Only the app reads this kind of sound. Save it as an uncompressed WAV file.');
  refuseIfSoundTooLarge(bytes.length, true);
  if (recording.seconds > MAX_MINUTES * 60)
    throw new Refusal(`This sound is longer than ${MAX_MINUTES} minutes.`);

  const sound = yield* stage(cutSound(recording, { start: 0, end: recording.seconds }), 0, 0.3);
  const analysis = yield* stage(analyseSound(sound), 0.3, 0.95);
  const events = unlimitedEvents(analysis, DEFAULT_SOUND_OPTIONS);
  return yield* stage(splitIntoParts(name, { events }), 0.95, 1);
}
