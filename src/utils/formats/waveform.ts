import type { HapticEvent } from '../pattern/types';
import { makeTrack, type Track } from '../playback/android/track';
import { MAX_AMPLITUDE, planWaveform } from '../playback/android/waveform';
import { crowdedTapsLoss, segmentEvents, steppedFadesLoss, tapsOverBuzzLoss } from './motorRendition';
import { listText } from './sourceLayout';
import type { ExportFormat, Rendition } from './types';

export function waveformSharpnessLoss({ taps, bars }: Track): string[] {
  if (bars.length > 0) return ["Sharpness is lost: every buzz plays at the motor's own pitch."];
  return taps.length > 0 ? ['Sharpness only makes a tap shorter.'] : [];
}

export function waveformRendition(
  events: readonly HapticEvent[],
  sharpnessLoss: (track: Track) => string[],
): Rendition {
  const track = makeTrack(events);
  const { timings, amplitudes } = planWaveform(track);
  const intensities = amplitudes.map(amplitude => Math.sqrt(amplitude / MAX_AMPLITUDE));
  return {
    events: segmentEvents(track, timings, intensities),
    losses: [
      sharpnessLoss(track),
      crowdedTapsLoss(events),
      tapsOverBuzzLoss(track),
      steppedFadesLoss(track),
    ].flat(),
  };
}

export const waveformFormat: ExportFormat = {
  id: 'waveform',
  label: 'Android waveform',
  extension: 'json',
  mimeType: 'application/json',
  usage: 'Pass both lists to VibrationEffect.createWaveform, on a phone with amplitude control.',
  write({ events }) {
    const waveform = planWaveform(makeTrack(events));
    // Android throws on a waveform with no length.
    const { timings, amplitudes } =
      waveform.timings.length > 0 ? waveform : { timings: [10], amplitudes: [0] };
    return `{
  "timings": [${listText(timings, '  ', '  ')}],
  "amplitudes": [${listText(amplitudes, '  ', '  ')}]
}
`;
  },
  rendition: ({ events }) => waveformRendition(events, waveformSharpnessLoss),
};
