import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_NAME } from './limits';

const lengthOf = (text: string): number => Array.from(text).length;

/** One trimmed line: control characters and line breaks become spaces. */
function oneLine(text: string): string {
  // eslint-disable-next-line no-control-regex
  return text.replace(/[\u0000-\u001f\u007f-\u009f\u2028\u2029]+/g, ' ').trim();
}

/** Cuts to `limit` code points, never inside a character as the user sees it. */
function shorten(text: string, limit: number): string {
  if (text.length <= limit) return text;
  let kept = '';
  let length = 0;
  for (const character of splitGraphemes(text)) {
    length += lengthOf(character);
    if (length > limit) break;
    kept += character;
  }
  return kept.trimEnd();
}

/** A valid name from any text, such as a file's. */
export function cleanName(text: string, limit: number = MAX_NAME): string {
  return shorten(oneLine(text), limit) || 'Untitled';
}

/** Adds " copy", " (conflict)" or the like, shortening the name to make room. */
export function withSuffix(name: string, suffix: string, limit: number = MAX_NAME): string {
  return shorten(name, limit - lengthOf(suffix)) + suffix;
}

/** What is wrong with a typed name, if anything. */
export function nameProblem(text: string, limit: number = MAX_NAME): string | null {
  const length = lengthOf(oneLine(text));
  if (length === 0) return 'Enter a name.';
  return length > limit ? `Use ${limit} characters or fewer. This has ${length}.` : null;
}
