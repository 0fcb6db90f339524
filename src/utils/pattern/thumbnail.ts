import { fromByteArray, toByteArray } from 'base64-js';
import { playLength } from './measure';
import type { Samples } from './sampling';
import type { HapticEvent } from './types';
import { sampleWaveform } from './waveform';

const COLUMNS = 78;

/** The time that an outline spans. A lone tap would otherwise be stretched across the whole row. */
export function outlineSeconds(length: number): number {
  return Math.max(0.4, length);
}

/** The whole pattern in `count` columns. */
export function sampleOutline(
  events: readonly HapticEvent[],
  count: number,
  seconds: number = playLength(events),
): Samples {
  return sampleWaveform(events, { start: 0, step: outlineSeconds(seconds) / count, count });
}

/** A pattern's outline, small enough for its summary: a byte a column, five bits of it intensity. */
export function encodeThumbnail(events: readonly HapticEvent[]): string {
  const { intensity, sharpness } = sampleOutline(events, COLUMNS);
  return fromByteArray(
    Uint8Array.from(intensity, (level, i) => (Math.ceil(level * 31) << 3) | Math.round(sharpness[i] * 7)),
  );
}

export function decodeThumbnail(thumbnail: string): Samples {
  const bytes = toByteArray(thumbnail);
  return {
    intensity: Float32Array.from(bytes, byte => (byte >> 3) / 31),
    sharpness: Float32Array.from(bytes, byte => (byte & 7) / 7),
  };
}
