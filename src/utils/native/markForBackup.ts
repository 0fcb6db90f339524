/** The part of react-native-fs that marking uses. */
interface Folders {
  readDir(path: string): Promise<{ name: string; path: string; isDirectory(): boolean }[]>;
  /** Given a folder that exists, it only sets the mark. */
  mkdir(path: string, options: { NSURLIsExcludedFromBackupKey: boolean }): Promise<void>;
}

/** Has iOS back up every folder below `parent`, but for any named `except` and all that it holds. */
export async function markForBackup(disk: Folders, parent: string, except: string): Promise<void> {
  const folders = (await disk.readDir(parent)).filter(entry => entry.isDirectory());
  await Promise.all(
    folders.map(async ({ name, path }) => {
      await disk.mkdir(path, { NSURLIsExcludedFromBackupKey: name === except });
      if (name !== except) await markForBackup(disk, path, except);
    }),
  );
}
