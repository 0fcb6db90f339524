import { closeSync, openSync, readFileSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { importSound } from '../src/utils/audio/importSound';
import { MEDIA_HEAD_BYTES, mediaKind } from '../src/utils/audio/mediaKind';
import { refuseIfSoundTooLarge } from '../src/utils/audio/openSound';
import { patternNameOf } from '../src/utils/formats/fileName';
import { importFile, refuseIfTooLarge } from '../src/utils/formats/importFile';
import { importMidi, readMidi, refuseIfMidiTooLarge } from '../src/utils/formats/midi';
import type { Imported } from '../src/utils/formats/types';
import { finishJob } from '../src/utils/job';
import { Refusal } from '../src/utils/refusal';

function readHead(path: string): Uint8Array {
  const head = new Uint8Array(MEDIA_HEAD_BYTES);
  const file = openSync(path, 'r');
  readSync(file, head);
  closeSync(file);
  return head;
}

/** Imports a file from disk as the app would, with sound and MIDI at their default settings. */
export function importPath(path: string): Imported {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  const name = basename(path);
  switch (mediaKind(readHead(path))) {
    case 'sound':
      refuseIfSoundTooLarge(stats.size, true);
      return finishJob(importSound(patternNameOf(name), readFileSync(path)));
    case 'midi':
      refuseIfMidiTooLarge(stats.size);
      return finishJob(importMidi(patternNameOf(name), readMidi(readFileSync(path))));
    default:
      refuseIfTooLarge(stats.size);
      return finishJob(importFile(name, readFileSync(path)));
  }
}
