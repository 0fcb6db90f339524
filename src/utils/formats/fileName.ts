import { cleanName } from '../pattern/names';

/** Separators, what Windows forbids, marks that reverse the text after them, and broken characters. */
const UNSAFE = /[/\\:*?"<>|\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

/** A name that every file system takes, and that can neither hide a file nor leave its folder. */
export function fileName(name: string, extension: string, copy: number = 1): string {
  const stem = cleanName(name)
    .replace(/(\d)\/(?=\d)/g, '$1-')
    .replace(UNSAFE, ' ')
    .replace(/\.{2,}/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE, '$1_');
  return `${cleanName(stem)}${copy > 1 ? ` ${copy}` : ''}.${extension}`;
}

/** A file name for each name. No two are alike, even where letter case is ignored. */
export function uniqueFileNames(names: readonly string[], extension: string): string[] {
  const keyOf = (name: string, copy: number): string =>
    fileName(name, extension, copy).normalize().toLowerCase();
  const lastCopy = new Map<string, number>();
  return names.map(name => {
    let copy = lastCopy.get(keyOf(name, 1)) ?? 1;
    while (lastCopy.has(keyOf(name, copy))) copy++;
    lastCopy.set(keyOf(name, copy), 1).set(keyOf(name, 1), copy);
    return fileName(name, extension, copy);
  });
}

/** The name of a pattern that comes from this file. */
export function patternNameOf(file: string): string {
  return cleanName(file.replace(/(\.(ahap|haptic|json))?\.[a-z][a-z\d]*$/i, ''));
}
