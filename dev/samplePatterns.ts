import { makeEvents } from '../src/utils/pattern/repair';
import type { CurvePoint, Design, EventDraft, HapticEvent } from '../src/utils/pattern/types';
import { seededRandom } from './random';

const SUBJECTS = ['Payment', 'Card', 'Engine', 'Dial', 'Door', 'Rain', 'Drum', 'Timer', 'Shield', 'Upload'];
const MOMENTS = ['success', 'declined', 'start', 'detents', 'knock', 'roll', 'warning', 'hit', 'done'];

/** Taps, enveloped bars and curved bars, about 0.11 s apart. */
export function sampleEvents(count: number, seed: number): HapticEvent[] {
  const random = seededRandom(seed);
  const curve = (duration: number, min: number): CurvePoint[] =>
    Array.from({ length: 8 }, (_, i) => ({ time: (duration * i) / 7, value: min + random() }));
  return makeEvents(
    Array.from({ length: count }, (_, index): EventDraft => {
      const levels = {
        time: (index + random() * 0.8) * 0.11,
        intensity: 0.25 + random() * 0.75,
        sharpness: random(),
      };
      if (index % 3 !== 1) return { type: 'transient', ...levels };
      const duration = 0.12 + random() * 0.3;
      const shape =
        random() < 0.5
          ? {
              envelope: {
                enabled: true,
                attack: random() * 0.1,
                decay: 0.05,
                sustain: random(),
                release: 0.1,
              },
            }
          : { intensityCurve: curve(duration, 0), sharpnessCurve: curve(duration, -0.5) };
      return { type: 'continuous', duration, ...levels, ...shape };
    }),
  );
}

export function sampleDesigns(count: number, seed: number): Design[] {
  const random = seededRandom(seed);
  const oneOf = (words: string[]): string => words[Math.floor(random() * words.length)];
  return Array.from({ length: count }, (_, index) => ({
    name: `${oneOf(SUBJECTS)} ${oneOf(MOMENTS)} ${index + 1}`,
    events: sampleEvents(2 + Math.floor(random() * 14), seed + index),
  }));
}
