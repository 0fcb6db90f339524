import type { CurvePoint, Envelope, HapticEvent } from '../pattern/types';
import { decimals } from '../words';
import type { ExportFormat } from './types';

function envelopeText({ attack, decay, sustain, release }: Envelope): string {
  return `A${decimals(attack)} D${decimals(decay)} S${decimals(sustain)} R${decimals(release)}`;
}

function curveText(points: CurvePoint[]): string {
  return points.map(({ time, value }) => `${time.toFixed(3)}:${decimals(value)}`).join(' ');
}

function eventLine(event: HapticEvent): string {
  const words = [`${event.time.toFixed(3)}s`, event.type];
  if (event.type === 'continuous') words.push('dur', event.duration.toFixed(3));
  words.push('I', decimals(event.intensity), 'S', decimals(event.sharpness));
  if (event.envelope.enabled) words.push('env', envelopeText(event.envelope));
  else if (event.intensityCurve) words.push('I-curve', curveText(event.intensityCurve));
  if (event.sharpnessCurve) words.push('S-curve', curveText(event.sharpnessCurve));
  return `${words.join(' ')}\n`;
}

export const textFormat: ExportFormat = {
  id: 'text',
  label: 'Text',
  extension: 'txt',
  mimeType: 'text/plain',
  usage: 'One line per event, to paste into a specification, a ticket or a chat.',
  write: ({ events }) => events.map(eventLine).join(''),
  rendition: ({ events }) => ({ events, losses: [] }),
};
