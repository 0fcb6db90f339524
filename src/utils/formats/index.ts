import { ahapFormat } from './ahap/write';
import { hapticFormat } from './haptic/write';
import { jsonFormat } from './json/write';
import { textFormat } from './text';
import type { ExportFormat } from './types';
import { wavFormat } from './wav';

/** In the order of the Export screen's picker. */
export const EXPORT_FORMATS: ExportFormat[] = [jsonFormat, textFormat, ahapFormat, hapticFormat, wavFormat];
