import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { Summary } from './storage/summary';

export type SortOrder = 'edited' | 'name';

/** A folder's id, null for "No folder", or undefined for all. */
export type FolderFilter = string | null | undefined;

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** Works a key out once per summary. A collator would cross into native code for every comparison. */
function cached(keyOf: (summary: Summary) => string): (summary: Summary) => string {
  const keys = new WeakMap<Summary, string>();
  return summary => {
    let key = keys.get(summary);
    if (key === undefined) keys.set(summary, (key = keyOf(summary)));
    return key;
  };
}

const searchKey = cached(summary => plain(summary.name));
/** Numbers are padded, so that "Tap 10" follows "Tap 9". */
const nameKey = cached(summary => searchKey(summary).replace(/\d+/g, digits => digits.padStart(8, '0')));

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export function sortSummaries(summaries: readonly Summary[], order: SortOrder): Summary[] {
  if (order === 'edited')
    return [...summaries].sort(
      (a, b) => compare(b.updatedAt, a.updatedAt) || compare(nameKey(a), nameKey(b)),
    );
  return summaries
    .map(summary => ({ summary, key: nameKey(summary) }))
    .sort((a, b) => compare(a.key, b.key))
    .map(entry => entry.summary);
}

/** Those in the folder whose name has every word of the query, whatever its case or accents. */
export function filterSummaries(
  summaries: readonly Summary[],
  query: string,
  folder: FolderFilter,
): Summary[] {
  const words = plain(query).split(/\s+/).filter(Boolean);
  const inFolder =
    folder === undefined ? [...summaries] : summaries.filter(summary => summary.folderId === folder);
  return words.reduce((found, word) => found.filter(summary => searchKey(summary).includes(word)), inFolder);
}

export function editedLabel(updatedAt: string, now: number): string {
  const daysAgo = differenceInCalendarDays(now, updatedAt);
  return (
    ['Today', 'Yesterday'][daysAgo] ?? format(updatedAt, isSameYear(now, updatedAt) ? 'd MMM' : 'd MMM yyyy')
  );
}
