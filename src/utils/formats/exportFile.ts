import { strToU8, Zip, ZipDeflate } from 'fflate';
import type { Job } from '../job';
import type { Design } from '../pattern/types';
import type { OutgoingFile } from '../services/files';
import { fileName, uniqueFileNames } from './fileName';
import type { ExportFormat } from './types';

const CHUNK_BYTES = 32_768;

function outgoing(format: ExportFormat, name: string, content: OutgoingFile['content']): OutgoingFile {
  return { name: fileName(name, format.extension), mimeType: format.mimeType, content };
}

function joinBytes(chunks: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    joined.set(chunk, offset);
    offset += chunk.length;
  }
  return joined;
}

function* zipEach(format: ExportFormat, designs: Design[]): Job<Uint8Array> {
  const names = uniqueFileNames(
    designs.map(design => design.name),
    format.extension,
  );
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [index, design] of designs.entries()) {
    const content = format.write(design);
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    const entry = new ZipDeflate(names[index]);
    zip.add(entry);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      entry.push(bytes.subarray(start, start + CHUNK_BYTES));
      yield (index + start / bytes.length) / designs.length;
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  return joinBytes(chunks);
}

export function exportFile(format: ExportFormat, design: Design): OutgoingFile {
  return outgoing(format, design.name, format.write(design));
}

/** Several patterns as one source file where the format has such a thing, else as a zip. */
export function* exportSet(format: ExportFormat, name: string, designs: Design[]): Job<OutgoingFile> {
  if (format.writeSet) return outgoing(format, name, yield* format.writeSet(name, designs));
  return {
    name: fileName(name, 'zip'),
    mimeType: 'application/zip',
    content: yield* zipEach(format, designs),
  };
}
