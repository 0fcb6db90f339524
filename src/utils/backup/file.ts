import { DecodeUTF8, strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';
import { fileName } from '../formats/fileName';
import type { Job } from '../job';
import { Refusal } from '../refusal';
import type { OutgoingFile } from '../services/files';
import { documentFormat } from '../storage/document';

const MAX_MEGABYTES = 50;
const MAX_BYTES = MAX_MEGABYTES * 1024 * 1024;
const CHUNK_BYTES = 16_384;

/** How much of a file `isBackup` needs. */
export const BACKUP_HEAD_BYTES = 256;

/** A backup is this heading around the stored records of its folders, then of its patterns. */
const heading = documentFormat(
  'thrum-backup',
  1,
  z.object({ count: z.int().nonnegative(), records: z.tuple([]) }),
);

export interface BackupRecords {
  /** Each as its text. */
  records: string[];
  /** How many were written, which is more if the file was cut short. */
  count: number;
}

export function isBackup(firstBytes: Uint8Array): boolean {
  const latin1 = strFromU8(firstBytes.subarray(0, BACKUP_HEAD_BYTES), true);
  return /"format"\s*:\s*"thrum-backup"/.test(latin1);
}

/** Call it with a file's size in bytes before reading the file. */
export function refuseOversizeBackup(size: number): void {
  if (size > MAX_BYTES)
    throw new Refusal(`This file is too large. A backup can be up to ${MAX_MEGABYTES} MB.`);
}

/** Gathers records, and refuses as soon as they would make a file too large to restore. */
export function backupWriter(): { add(record: string): void; finish(name: string): OutgoingFile } {
  const records: string[] = [];
  let size = BACKUP_HEAD_BYTES;
  return {
    add(record) {
      const bytes = strToU8(record).length + ',\r\n'.length;
      if (size + bytes > MAX_BYTES) {
        throw new Refusal(`A backup can be up to ${MAX_MEGABYTES} MB. Back up fewer patterns at a time.`);
      }
      records.push(record);
      size += bytes;
    },
    finish(name) {
      const [before, after] = heading.encode({ count: records.length, records: [] }).split('[]');
      return {
        name: fileName(name, 'thrum.json'),
        mimeType: 'application/json',
        content: `${before}[\n${records.join(',\n')}\n]${after}\n`,
      };
    },
  };
}

function* toText(bytes: Uint8Array): Job<string> {
  const chunks: string[] = [];
  const decoder = new DecodeUTF8(chunk => chunks.push(chunk));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    decoder.push(bytes.subarray(start, start + CHUNK_BYTES));
    yield start / bytes.length;
  }
  return chunks.join('');
}

/** Cuts the list up unparsed, so that no one parse is long, and damage to one record costs no other. */
function splitRecords(list: string): string[] {
  // No name can look like the start of a record, since its quotes are escaped.
  const [, ...pieces] = list.split(/(?=\{\s*"format")/);
  return pieces.map(piece => piece.slice(0, piece.lastIndexOf('}') + 1));
}

export function* readBackup(bytes: Uint8Array): Job<BackupRecords> {
  const text = yield* toText(bytes);
  const { value, problem } = heading.decode(`${text.slice(0, text.indexOf('['))}[]}`);
  if (problem === 'newer')
    throw new Refusal('Unsupported file version. Update Thrum to restore this backup.');
  if (problem) throw new Refusal("This backup is damaged at its start, so it can't be restored.");
  const records = splitRecords(text.slice(text.indexOf('['), text.lastIndexOf(']')));
  return { records, count: Math.max(value.count, records.length) };
}
