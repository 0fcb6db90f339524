export const PATTERN = 'pattern:';
export const FOLDER = 'folder:';
export const SUMMARY = 'summary:';
export const SUMMARY_PAGE = 'summaries:';
export const CLOUD_ACCOUNT = 'cloudAccount';
/** The folder file's mark and the local folders, when the two last agreed. */
export const CLOUD_FOLDERS = 'cloudFolders';

export function idsUnder(prefix: string, keys: readonly string[]): string[] {
  return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
}
