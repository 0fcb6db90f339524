import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { filesBelow, isInstalled, run, scenariosPassed, textOf, type Outcome } from './check';

/** Compiles the iCloud container's Swift and runs it on real files, with iCloud itself stood in for. */
export function checkICloud(): Outcome {
  // A Mac's Foundation has the real iCloud, which the stand-in would clash with.
  if (process.platform !== 'linux' || !isInstalled('swiftc')) {
    return { skipped: 'This needs swiftc on Linux, so the iCloud container was not run.' };
  }
  const folder = mkdtempSync(join(tmpdir(), 'thrum-icloud-'));
  try {
    for (const file of ['ios/Thrum/Cloud', 'dev/native/icloud'].flatMap(root =>
      filesBelow(root, /\.swift$/),
    )) {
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
