import type { TransformOptions } from '@babel/core';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { countOf } from '../../src/utils/words';

/** A check that fails throws instead. */
export type Outcome = { passed: string } | { skipped: string };

export function conclude(problems: string[], passed: string): Outcome {
  if (problems.length === 0) return { passed };
  throw new Error([countOf(problems.length, 'problem'), ...problems].join('\n  '));
}

export function filesBelow(folder: string, name: RegExp): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map(path => join(folder, path))
    .filter(path => name.test(path));
}

export function textOf(path: string): string {
  return readFileSync(path, 'utf8');
}

/** An emptied folder for a check's output, which stays there to be looked at. */
export function outputFolder(name: string): string {
  const folder = resolve('.cache/native', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Gives the program's output, and throws with all of it if the program fails. */
export function run(program: string, args: string[]): string {
  const { status, error, stdout, stderr } = spawnSync(program, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw error ?? new Error(`${program} ${args.join(' ')}\n${stdout}${stderr}`);
  return stdout;
}

export function isInstalled(compiler: string): boolean {
  return spawnSync(compiler, ['-version']).status === 0;
}

/** For a stand-in's program, which prints a line as each of its scenarios passes. */
export function scenariosPassed(output: string): Outcome {
  return {
    passed: `compiles, and passes ${output.trim().split('\n').length} scenarios against the stand-in`,
  };
}

/** Has Babel read a TypeScript file as it is written, with no preset. */
export function babelOptionsFor(filename: string): TransformOptions {
  const jsx = filename.endsWith('.tsx') ? (['jsx'] as const) : [];
  return { filename, configFile: false, parserOpts: { plugins: ['typescript', ...jsx] } };
}
