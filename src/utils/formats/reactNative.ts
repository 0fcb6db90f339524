import { DEFAULT_ENVELOPE } from '../pattern/envelope';
import { round3 } from '../pattern/precision';
import type { EventType } from '../pattern/types';
import { cutSteps, trackSteps, type Step } from '../playback/android/steps';
import { makeTrack, type Track } from '../playback/android/track';
import { buzzSharpness } from '../playback/mix/samples';
import { identifier } from './codeText';
import { crowdedTapsLoss, steppedFadesLoss, tapsOverBuzzLoss } from './motorRendition';
import { titleText } from './sourceLayout';
import type { ExportFormat } from './types';

const INTENSITY_TOLERANCE = 0.06;
const SHARPNESS_TOLERANCE = 0.1;

/** The library's event. Its times are milliseconds. */
interface Entry {
  time: number;
  type: EventType;
  duration: number;
  intensity: number;
  sharpness: number;
}

function entryOf(type: EventType, { fromMs, toMs }: Step, intensity: number, sharpness: number): Entry {
  return { time: fromMs, type, duration: toMs - fromMs, intensity, sharpness: round3(sharpness) };
}

/**
 * The library has no curves. On Android it plays overlapping events one after another, and gives a
 * transient 50 ms unless told otherwise, so only flat entries that never overlap keep their timing.
 */
function entriesOf(track: Track): Entry[] {
  const sharpness = buzzSharpness(track.bars, track.levels.length);
  return trackSteps(track, () => INTENSITY_TOLERANCE).flatMap(step => {
    const intensity = round3(step.level);
    if (step.tap) return [entryOf('transient', step, intensity, step.tap.sharpness)];
    if (intensity === 0) return [];
    return cutSteps(sharpness, step.fromMs, step.toMs, () => SHARPNESS_TOLERANCE).map(part =>
      entryOf('continuous', part, intensity, part.level),
    );
  });
}

function entryLine({ time, type, duration, intensity, sharpness }: Entry): string {
  return `    { time: ${time}, type: '${type}', duration: ${duration}, intensity: ${intensity}, sharpness: ${sharpness} },\n`;
}

export const reactNativeFormat: ExportFormat = {
  id: 'react-native',
  label: 'React Native',
  extension: 'ts',
  mimeType: 'text/plain',
  usage: 'Install react-native-haptic-feedback 3, add this file and call its function.',
  write: design => `// ${titleText(design)}. Made with Thrum.
import { triggerPattern, type HapticOptions } from 'react-native-haptic-feedback';

export function play${identifier(design.name, 'pascal', 'javascript')}(options?: HapticOptions): void {
  // Times are in milliseconds. Events must not overlap, or Android plays them late.
  triggerPattern([
${entriesOf(makeTrack(design.events)).map(entryLine).join('')}  ], options);
}
`,
  rendition({ events }) {
    const track = makeTrack(events);
    const entries = entriesOf(track);
    const android =
      'On Android the library ignores sharpness, and plays soft events stronger than Thrum does.';
    return {
      events: entries.map((entry, index) => ({
        ...entry,
        id: String(index),
        time: entry.time / 1000,
        duration: entry.type === 'transient' ? 0 : entry.duration / 1000,
        envelope: DEFAULT_ENVELOPE,
      })),
      losses: [
        entries.length > 0 ? [android] : [],
        crowdedTapsLoss(events),
        tapsOverBuzzLoss(track),
        steppedFadesLoss(track),
        track.bars.some(bar => bar.sharpnessCurve) ? ['Sharpness changes in steps.'] : [],
      ].flat(),
    };
  },
};
