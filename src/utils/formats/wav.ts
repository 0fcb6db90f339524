import { WaveFile } from 'wavefile';
import { toPcm16 } from '../audio/sound';
import { renderSound } from '../audio/synthesis';
import { playLength } from '../pattern/measure';
import type { ExportFormat } from './types';

export const wavFormat: ExportFormat = {
  id: 'wav',
  label: 'WAV',
  extension: 'wav',
  mimeType: 'audio/wav',
  usage: 'The sound that Listen plays, for a video, a prototype or anyone without a phone at hand.',
  write({ events }) {
    const { samples, sampleRate } = renderSound(events, playLength(events));
    const file = new WaveFile();
    file.fromScratch(1, sampleRate, '16', []);
    // The library would pack each sample by itself, though every phone holds them in a WAV's byte order.
    file.data = { ...file.data, samples: new Uint8Array(toPcm16(samples).buffer) };
    return file.toBuffer();
  },
  rendition: ({ events }) => ({ events, losses: [] }),
};
