export const PATTERN = 'pattern:';
export const FOLDER = 'folder:';
export const SUMMARY = 'summary:';
export const SUMMARY_PAGE = 'summaries:';

export function idsUnder(prefix: string, keys: readonly string[]): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
