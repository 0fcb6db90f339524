import { join } from 'node:path';
import { run } from './check';

/** The app's, from android/build.gradle. */
const LANGUAGE_VERSION = '2.1';

/** Compiles files and folders into a program in `folder`, and gives the path of its jar. */
export function compileKotlin(sources: string[], folder: string): string {
  const jar = join(folder, 'check.jar');
  const options = ['-language-version', LANGUAGE_VERSION, '-Werror', '-include-runtime'];
  run('kotlinc', [...sources, ...options, '-d', jar]);
  return jar;
}
