import { ahapFormat } from './ahap/write';
import { hapticFormat } from './haptic/write';
import { jsonFormat } from './json/write';
import { kotlinFormat } from './kotlin';
import { reactNativeFormat } from './reactNative';
import { swiftFormat } from './swift';
import { textFormat } from './text';
import type { ExportFormat } from './types';
import { wavFormat } from './wav';
import { waveformFormat } from './waveform';
import { webFormat } from './web';

/** In the order of the Export screen's picker. */
export const EXPORT_FORMATS: ExportFormat[] = [
  swiftFormat,
  jsonFormat,
  textFormat,
  ahapFormat,
  kotlinFormat,
  waveformFormat,
  hapticFormat,
  reactNativeFormat,
  webFormat,
  wavFormat,
];
