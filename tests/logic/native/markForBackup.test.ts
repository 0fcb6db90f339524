import { basename, dirname } from 'node:path/posix';
import { expect, test } from 'vitest';
import { markForBackup } from '../../../src/utils/native/markForBackup';

test("the library goes back into the phone's backup, and the sounds come out", async () => {
  const isExcluded: Record<string, boolean> = {
    '/support/databases': true,
    '/support/databases/library': true,
    '/support/databases/library-sounds': false,
  };
  const paths = [...Object.keys(isExcluded), '/support/databases/library/library.sqlite'];

  await markForBackup(
    {
      readDir: async parent =>
        paths
          .filter(path => dirname(path) === parent)
          .map(path => ({ path, name: basename(path), isDirectory: () => !path.endsWith('.sqlite') })),
      mkdir: async (path, options) => void (isExcluded[path] = options.NSURLIsExcludedFromBackupKey),
    },
    '/support',
    'library-sounds',
  );

  expect(isExcluded).toEqual({
    '/support/databases': false,
    '/support/databases/library': false,
    '/support/databases/library-sounds': true,
  });
});
