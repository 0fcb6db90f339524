import { isDefaultEnvelope } from '../../pattern/envelope';
import type { EventDraft, HapticEvent } from '../../pattern/types';
import type { ExportFormat } from '../types';

export const FORMAT_MARKER = 'haptic-pattern';

function writtenEvent(event: HapticEvent): EventDraft {
  const { type, time, duration, intensity, sharpness, intensityCurve, sharpnessCurve } = event;
  if (type === 'transient') return { type, time, intensity, sharpness };
  const envelope = isDefaultEnvelope(event.envelope) ? undefined : event.envelope;
  return { type, time, duration, intensity, sharpness, envelope, intensityCurve, sharpnessCurve };
}

export const jsonFormat: ExportFormat = {
  id: 'json',
  label: 'JSON',
  extension: 'json',
  mimeType: 'application/json',
  usage: 'Share it with your team. Thrum opens it again exactly as it is now.',
  write({ name, tempo, events }) {
    const file = { format: FORMAT_MARKER, version: 1, name, tempo, events: events.map(writtenEvent) };
    return `${JSON.stringify(file, null, 2)}\n`;
  },
  rendition: ({ events }) => ({ events, losses: [] }),
};
