import { planPulses } from '../playback/android/pulses';
import { makeTrack } from '../playback/android/track';
import { identifier } from './codeText';
import { crowdedTapsLoss, segmentEvents, tapsOverBuzzLoss } from './motorRendition';
import { titleText } from './sourceLayout';
import type { ExportFormat } from './types';

// The standard lets a browser cut a list to 10 entries, and an entry to 10 s, without a word.
const MAX_ENTRIES = 10;
const MAX_ENTRY_MS = 10_000;

/** One call of `navigator.vibrate`: on, off, on and so on. */
interface Call {
  atMs: number;
  timings: number[];
}

function callsOf(offAndOn: number[]): Call[] {
  const calls: Call[] = [{ atMs: 0, timings: [0] }];
  let ms = 0;
  for (let i = 0; i < offAndOn.length; i += 2) {
    const offMs = offAndOn[i];
    const onMs = offAndOn[i + 1];
    const { timings } = calls[calls.length - 1];
    const fits = timings.length + 2 <= MAX_ENTRIES && Math.max(offMs, onMs) <= MAX_ENTRY_MS;
    ms += offMs + onMs;
    if (!fits) {
      for (let atMs = ms - onMs; atMs < ms; atMs += MAX_ENTRY_MS) {
        calls.push({ atMs, timings: [Math.min(MAX_ENTRY_MS, ms - atMs)] });
      }
    } else if (offMs === 0) timings[0] = onMs;
    else timings.push(offMs, onMs);
  }
  return calls.filter(call => call.timings.some(timing => timing > 0));
}

function oneCall(name: string, timings: number[]): string {
  return `export function play${name}() {
  // Milliseconds on, off, on and so on.
  navigator.vibrate?.([${timings.join(', ')}]);
}
`;
}

function timedCalls(name: string, calls: Call[]): string {
  return `let timersOf${name} = [];

export function play${name}() {
  // A browser may cut a long list short, so each part starts at its own time.
  // Its numbers are milliseconds on, off, on and so on.
  const parts = [
${calls.map(({ atMs, timings }) => `    { at: ${atMs}, pattern: [${timings.join(', ')}] },\n`).join('')}  ];
  stop${name}();
  timersOf${name} = parts.map(({ at, pattern }) => setTimeout(() => navigator.vibrate?.(pattern), at));
}

export function stop${name}() {
  timersOf${name}.forEach(timer => clearTimeout(timer));
  navigator.vibrate?.(0);
}
`;
}

export const webFormat: ExportFormat = {
  id: 'web',
  label: 'Web',
  extension: 'js',
  mimeType: 'text/javascript',
  usage: 'Call its function from a tap or click. It plays in Chrome on Android; Safari has no vibration.',
  write(design) {
    const name = identifier(design.name, 'pascal', 'javascript');
    const calls = callsOf(planPulses(makeTrack(design.events)).timings);
    const needsTimers = calls.some(call => call.atMs > 0);
    const code = needsTimers ? timedCalls(name, calls) : oneCall(name, calls[0]?.timings ?? []);
    return `// ${titleText(design)}. Made with Thrum.\n${code}`;
  },
  rendition({ events }) {
    const track = makeTrack(events);
    const { timings } = planPulses(track);
    const offAndOn = timings.map((_, i) => i % 2);
    const onOrOff =
      'A browser only turns the motor on and off: intensity becomes pulse length, and sharpness is lost.';
    return {
      events: segmentEvents(track, timings, offAndOn),
      losses: [timings.length > 0 ? [onOrOff] : [], crowdedTapsLoss(events), tapsOverBuzzLoss(track)].flat(),
    };
  },
};
