import { toMs } from '../../pattern/precision';
import { sliceEvents } from '../../pattern/slice';
import type { HapticEvent } from '../../pattern/types';
import { planEnvelope } from './envelope';
import { planPrimitives } from './primitives';
import { planPulses } from './pulses';
import { makeTrack } from './track';
import type { AndroidPass, VibratorCapabilities } from './types';
import { planWaveform } from './waveform';

/** One pass of `duration` seconds, in the richest tier that both the phone and these events allow. */
export function planAndroid(
  events: readonly HapticEvent[],
  duration: number,
  capabilities: VibratorCapabilities,
): AndroidPass {
  const durationMs = toMs(duration);
  const track = makeTrack(sliceEvents(events, 0, duration), durationMs);
  const rich =
    planEnvelope(track, capabilities.maxEnvelopePoints) ?? planPrimitives(track, capabilities.primitiveMs);
  if (rich) return { durationMs, effect: rich };
  const plain = capabilities.amplitudeControl ? planWaveform(track) : planPulses(track);
  return { durationMs, effect: plain.timings.length > 0 ? plain : null };
}
