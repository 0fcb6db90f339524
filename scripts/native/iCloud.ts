import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { filesBelow, isInstalled, run, scenariosPassed, textOf, type Outcome } from './check';

/** Compiles the Swift for iCloud and for opened files, and runs it on real files, with iCloud stood in for. */
export function checkICloud(): Outcome {
  // A Mac's Foundation has the real iCloud, which the stand-in would clash with.
  if (process.platform !== 'linux' || !isInstalled('swiftc')) {
    return { skipped: 'This needs swiftc on Linux, so the iCloud container was not run.' };
  }
  const folder = mkdtempSync(join(tmpdir(), 'thrum-icloud-'));
  try {
    const cloud = ['ios/Thrum/Cloud', 'dev/native/icloud'].flatMap(root => filesBelow(root, /\.swift$/));
    for (const file of [...cloud, 'ios/Thrum/Files/OpenedFiles.swift']) {
      // Linux has no Objective-C to expose anything to.
      writeFileSync(join(folder, basename(file)), textOf(file).replace(/@objc(\(.*?\))?/g, ''));
    }
    const program = join(folder, 'check');
    run('swiftc', [...filesBelow(folder, /\.swift$/), '-swift-version', '5', '-o', program]);
    return scenariosPassed(run(program, [folder]));
  } finally {
    rmSync(folder, { recursive: true });
  }
}
