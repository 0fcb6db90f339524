import { join } from 'node:path';
import { isInstalled, outputFolder, run, scenariosPassed, type Outcome } from './check';
import { compileKotlin } from './kotlinc';

const APP = 'android/app/src/main/java/app/thrum/editor';
const SOURCES = ['cloud/CloudFolder.kt', 'cloud/CloudDocument.kt', 'files/Rows.kt'].map(file =>
  join(APP, file),
);

/** Compiles the sync folder's Kotlin and runs it against a stand-in documents provider. */
export function checkAndroidFolder(): Outcome {
  if (!isInstalled('kotlinc')) return { skipped: 'kotlinc is not on PATH, so the sync folder was not run.' };
  const jar = compileKotlin([...SOURCES, 'dev/native/documents'], outputFolder('documents'));
  return scenariosPassed(run('java', ['-jar', jar]));
}
