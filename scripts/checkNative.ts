import { checkAndroidFolder } from './native/androidFolder';
import { checkAndroidProject } from './native/androidProject';
import { checkBundle } from './native/bundle';
import type { Outcome } from './native/check';
import { checkHermesGlobals } from './native/hermesGlobals';
import { checkICloud } from './native/iCloud';
import { checkModules } from './native/modules';
import { runKotlin } from './native/runKotlin';
import { runSwift } from './native/runSwift';
import { checkSyntax } from './native/syntax';
import { checkWorklets } from './native/worklets';
import { checkXcodeProject } from './native/xcodeProject';

const CHECKS: Record<string, () => Outcome | Promise<Outcome>> = {
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
  globals: checkHermesGlobals,
  worklets: checkWorklets,
  modules: checkModules,
  'xcode-project': checkXcodeProject,
  'android-project': checkAndroidProject,
  syntax: checkSyntax,
  swift: runSwift,
  kotlin: runKotlin,
  icloud: checkICloud,
  'android-folder': checkAndroidFolder,
};

async function verdictOn(name: string): Promise<['passed' | 'failed' | 'skipped', string]> {
  if (!(name in CHECKS)) return ['failed', `The checks are: ${Object.keys(CHECKS).join(', ')}.`];
  try {
    const outcome = await CHECKS[name]();
    if ('passed' in outcome) return ['passed', outcome.passed];
    return process.env.CI
      ? ['failed', `CI may skip nothing. ${outcome.skipped}`]
      : ['skipped', outcome.skipped];
  } catch (error) {
    return ['failed', error instanceof Error ? error.message : String(error)];
  }
}

async function main(names: string[]): Promise<void> {
  const counts = { passed: 0, failed: 0, skipped: 0 };
  for (const name of names.length > 0 ? names : Object.keys(CHECKS)) {
    const [verdict, detail] = await verdictOn(name);
    counts[verdict]++;
    console.log(`${verdict.padEnd(8)}${name}: ${detail}`);
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`);
  process.exitCode = counts.failed > 0 ? 1 : 0;
}

void main(process.argv.slice(2));
