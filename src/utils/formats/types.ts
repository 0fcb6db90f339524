import type { Job } from '../job';
import type { Design, HapticEvent } from '../pattern/types';

type FormatId =
  'swift' | 'json' | 'text' | 'ahap' | 'kotlin' | 'waveform' | 'haptic' | 'react-native' | 'web' | 'wav';

/** What an exported file will play, for drawing over the design. */
export interface Rendition {
  /** Ordered by time. They may be more, and shorter, than a stored pattern allows. */
  events: HapticEvent[];
  /** What the format cannot carry of this design, a plain sentence each. */
  losses: string[];
}

export interface ExportFormat {
  id: FormatId;
  label: string;
  /** Without the dot. */
  extension: string;
  mimeType: string;
  /** One line on how to use the file. */
  usage: string;
  write(design: Design): string | Uint8Array;
  /** Several patterns as one source file. A format without it exports a set as a zip. */
  writeSet?(name: string, designs: Design[]): Job<string>;
  rendition(design: Design): Rendition;
}

export interface Imported {
  /** More than one if the file had to be split into parts. */
  designs: Design[];
  /** The new folder that holds the parts. */
  folderName: string | null;
  /** What was split, clamped, skipped, simplified or left out, a plain sentence each. */
  notes: string[];
}
