import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_FOLDER_NAME, MAX_NAME } from './limits';
import type { Folder } from './types';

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

function isTaken(name: string, folders: readonly Folder[]): boolean {
  const fold = (text: string): string => oneLine(text).normalize().toLowerCase();
  return folders.some(folder => fold(folder.name) === fold(name));
}

/** A folder is shown by its name alone, so unlike a pattern it needs one of its own. */
export function folderNameProblem(text: string, others: readonly Folder[]): string | null {
  return isTaken(text, others) ? 'Another folder has this name.' : nameProblem(text, MAX_FOLDER_NAME);
}

/** The name, numbered if a folder has it already. */
export function freeFolderName(text: string, folders: readonly Folder[]): string {
  const stem = cleanName(text, MAX_FOLDER_NAME);
  let name = stem;
  for (let number = 2; isTaken(name, folders); number++)
    name = withSuffix(stem, ` ${number}`, MAX_FOLDER_NAME);
  return name;
}
