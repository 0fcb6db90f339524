import { z } from 'zod';
import { MAX_FOLDER_NAME } from '../pattern/limits';
import { cleanName } from '../pattern/names';
import type { Folder } from '../pattern/types';
import { stampAfter } from '../sync/versions';
import { documentFormat, idSchema, stampSchema } from './document';

export interface FolderRecord extends Folder {
  updatedAt: string;
  deletedAt: string | null;
}

const cleanFolderName = (name: string): string => cleanName(name, MAX_FOLDER_NAME);

export const folderSchema: z.ZodType<FolderRecord> = z
  .object({
    id: idSchema,
    name: z.string(),
    order: z.int(),
    updatedAt: stampSchema,
    deletedAt: stampSchema.nullable(),
  })
  .transform(folder => (folder.deletedAt ? folder : { ...folder, name: cleanFolderName(folder.name) }));

export const folderRecord = documentFormat('thrum-folder', 1, folderSchema);

/** A folder that comes after all the `others`. */
export function newFolder(id: string, name: string, others: readonly Folder[], now: number): FolderRecord {
  const order = others.reduce((next, folder) => Math.max(next, folder.order + 1), 0);
  return { id, name: cleanFolderName(name), order, updatedAt: new Date(now).toISOString(), deletedAt: null };
}

export function renamedFolder(folder: FolderRecord, name: string, now: number): FolderRecord {
  return { ...folder, name: cleanFolderName(name), updatedAt: stampAfter(folder.updatedAt, now) };
}

export function deletedFolder(folder: FolderRecord, now: number): FolderRecord {
  const updatedAt = stampAfter(folder.updatedAt, now);
  return { ...folder, name: '', updatedAt, deletedAt: updatedAt };
}

/** Two devices can give two folders the same place; the id orders those alike on both. */
export function liveFolders(folders: readonly FolderRecord[]): FolderRecord[] {
  return folders
    .filter(folder => !folder.deletedAt)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1));
}
