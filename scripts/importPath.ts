import { readFileSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { importFile, refuseIfTooLarge } from '../src/utils/formats/importFile';
import type { Imported } from '../src/utils/formats/types';
import { finishJob } from '../src/utils/job';
import { Refusal } from '../src/utils/refusal';

/** Imports a file from disk as the app would. */
export function importPath(path: string): Imported {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  refuseIfTooLarge(stats.size);
  return finishJob(importFile(basename(path), readFileSync(path)));
}
