import { z } from 'zod';
import { patternLength } from '../pattern/measure';
import { encodeThumbnail } from '../pattern/thumbnail';
import type { Pattern } from '../pattern/types';
import { documentFormat } from './document';

/** All that the Library and an idle sync pass need of a pattern. */
export interface Summary extends Omit<Pattern, 'events' | 'tempo' | 'createdAt'> {
  /** In seconds. */
  length: number;
  eventCount: number;
  thumbnail: string;
  /** The mark of the cloud file that holds this very version. Null until sync has seen one. */
  cloudMark: string | null;
}

export function summarize({ events, tempo, createdAt, ...fields }: Pattern): Summary {
  return {
    ...fields,
    length: patternLength(events),
    eventCount: events.length,
    thumbnail: fields.deletedAt ? '' : encodeThumbnail(events),
    cloudMark: null,
  };
}

/** A glance, since a full check of each would cost a large library more than the rest of its launch. */
function looksLikeSummary(value: Partial<Summary> | null): boolean {
  return typeof value?.name === 'string' && typeof value.thumbnail === 'string' && !!value.lineage;
}

export const summaryList = documentFormat(
  'thrum-summaries',
  1,
  z.object({ summaries: z.custom<Summary[]>(list => Array.isArray(list) && list.every(looksLikeSummary)) }),
);
