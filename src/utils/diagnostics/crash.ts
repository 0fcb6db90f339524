import { MAX_FRAMES, type Crash, type Position } from './schema';

const TYPES = [
  ['TypeError', TypeError],
  ['RangeError', RangeError],
  ['ReferenceError', ReferenceError],
  ['SyntaxError', SyntaxError],
] as const;

/** Hermes and V8: "    at save (address at main.jsbundle:1:2048)". */
const FRAME = /^ {4}at .*:(\d{1,9}):(\d{1,9})\)?$/;
/** Safari and Firefox: "save@http://localhost/app.js:12:5". */
const BARE_FRAME = /^[^:@]*@\S*:(\d{1,9}):(\d{1,9})$/;
/** Hermes's own code, which no source map of the app covers. */
const ENGINE_SCRIPT = 'InternalBytecode.js';

function positions(frames: string, form: RegExp): Position[] {
  return frames.split('\n').flatMap(frame => {
    const match = frame.includes(ENGINE_SCRIPT) ? null : form.exec(frame);
    return match ? [{ line: Number(match[1]), column: Number(match[2]) }] : [];
  });
}

/**
 * A stack opens with the error's name and message, which can hold lines that look like frames.
 * So that heading is cut off by its exact text, and a stack with any other heading gives nothing.
 */
function stackPositions({ name, message, stack }: Error): Position[] {
  if (typeof stack !== 'string') return [];

  // V8 keeps the name that the error had when it was made, before a subclass set its own.
  const firstWord = /^\w*/.exec(stack)?.[0];
  const heading = [name, firstWord]
    .map(title => `${[title, message].filter(Boolean).join(': ')}\n`)
    .find(text => stack.startsWith(text));
  if (heading) return positions(stack.slice(heading.length), FRAME);

  const hasNoHeading = !stack.includes('\n    at ') && !(message && stack.includes(message));
  return hasNoHeading ? positions(stack, BARE_FRAME) : [];
}

/** Reduces anything thrown to codes and numbers. */
export function describeCrash(error: unknown, source: Crash['source']): Crash {
  if (!(error instanceof Error)) return { source, type: 'other', stack: [] };
  return {
    source,
    type: TYPES.find(([, type]) => error instanceof type)?.[0] ?? 'Error',
    stack: stackPositions(error).slice(0, MAX_FRAMES),
  };
}
