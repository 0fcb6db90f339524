import { join } from 'node:path';
import { isInstalled, outputFolder, run, scenariosPassed, type Outcome } from './check';

const APP = 'android/app/src/main/java/app/thrum/editor';
const SOURCES = ['cloud/CloudFolder.kt', 'cloud/CloudDocument.kt', 'files/Rows.kt'].map(file =>
  join(APP, file),
);

/** Compiles the sync folder's Kotlin and runs it against a stand-in documents provider. */
export function checkAndroidFolder(): Outcome {
  if (!isInstalled('kotlinc')) return { skipped: 'kotlinc is not on PATH, so the sync folder was not run.' };
  const jar = join(outputFolder('documents'), 'check.jar');
  run('kotlinc', [
    ...SOURCES,
    'dev/native/documents',
    '-language-version',
    '2.1',
    '-include-runtime',
    '-d',
    jar,
  ]);
  return scenariosPassed(run('java', ['-jar', jar]));
}
