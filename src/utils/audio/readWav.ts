import { Refusal } from '../refusal';
import { textAt } from './mediaKind';
import { mixChannels, type Channel, type Recording } from './recording';

// The wavefile library, which writes Thrum's WAVs, unpacks a whole file in one go and trusts its sizes.

const PCM = 1;
const FLOAT = 3;
const EXTENSIBLE = 0xfffe;
/** Sizes from here up stand for "unknown". */
const STREAMED_SIZE = 0x3fff0000;
/** Some programs count the header into the size of the sound. */
const SIZE_SLACK = 64;
const MAX_CHUNKS = 1000;
const MAX_CHANNELS = 32;
const MIN_RATE = 4000;
const MAX_RATE = 384_000;

type SampleReader = (at: number) => number;

interface Chunk {
  start: number;
  size: number;
}

const damaged = (cause: string): Refusal => new Refusal(`This WAV file is damaged: ${cause}.`);

/** By encoding and bytes in a sample. */
function sampleReaders(view: DataView, little: boolean): Record<string, SampleReader | undefined> {
  const [upper, lowest] = little ? [1, 0] : [0, 2];
  const finite = (sample: number): number => (sample > -1e10 && sample < 1e10 ? sample : 0);
  return {
    [`${PCM}:1`]: at => view.getUint8(at) - 128,
    [`${PCM}:2`]: at => view.getInt16(at, little),
    [`${PCM}:3`]: at => view.getInt16(at + upper, little) * 256 + view.getUint8(at + lowest),
    [`${PCM}:4`]: at => view.getInt32(at, little),
    [`${FLOAT}:4`]: at => finite(view.getFloat32(at, little)),
    [`${FLOAT}:8`]: at => finite(view.getFloat64(at, little)),
  };
}

function findChunks(bytes: Uint8Array, view: DataView, little: boolean): Map<string, Chunk> {
  const sizeAt = (at: number): number => view.getUint32(at + 4, little);
  const isChunkAt = (at: number): boolean =>
    at + 8 <= bytes.length && /^[\w ]{4}$/.test(textAt(bytes, at, 4)) && at + 8 + sizeAt(at) <= bytes.length;

  const chunks = new Map<string, Chunk>();
  for (let at = 12, seen = 0; at + 8 <= bytes.length && seen < MAX_CHUNKS; seen++) {
    const id = textAt(bytes, at, 4);
    const start = at + 8;
    let size = sizeAt(at);
    if (id === 'data') {
      // RF64 keeps the size in a chunk of its own. A recorder that streams leaves it at 0, or huge.
      const sizes = chunks.get('ds64');
      if (sizes && sizes.size >= 16) size = view.getUint32(sizes.start + 8, little);
      if (size === 0 && !isChunkAt(start)) size = Infinity;
      if (size < STREAMED_SIZE && start + size > bytes.length + SIZE_SLACK) throw damaged('it is cut short');
    }
    if (!chunks.has(id)) chunks.set(id, { start, size: Math.min(size, bytes.length - start) });
    at = start + size;
    // Not every program writes the padding byte that is due after an odd size.
    if (size % 2 === 1 && !/^\w/.test(textAt(bytes, at, 1))) at++;
  }
  return chunks;
}

/** Null if the samples are compressed, which leaves them to the platform's decoder. */
export function readWav(bytes: Uint8Array): Recording | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const little = textAt(bytes, 0, 4) !== 'RIFX';
  const chunks = findChunks(bytes, view, little);
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!format || format.size < 16) throw damaged("it doesn't say how its sound is stored");
  if (!data) throw damaged('its sound is missing');

  const field = (offset: number): number => view.getUint16(format.start + offset, little);
  const encoding = field(0) === EXTENSIBLE && format.size >= 26 ? field(24) : field(0);
  const channelCount = field(2);
  const sampleRate = view.getUint32(format.start + 4, little);
  const frameBytes = field(12);
  const sampleBytes = frameBytes / channelCount;
  if (channelCount < 1 || channelCount > MAX_CHANNELS) throw damaged(`it claims ${channelCount} channels`);
  if (sampleRate < MIN_RATE || sampleRate > MAX_RATE) throw damaged(`it claims a rate of ${sampleRate} Hz`);
  if (encoding !== PCM && encoding !== FLOAT) return null;
  const sampleAt = sampleReaders(view, little)[`${encoding}:${sampleBytes}`];
  if (!sampleAt || field(14) > sampleBytes * 8) throw damaged('its sample size makes no sense');

  const fullScale = encoding === FLOAT ? 1 : 2 ** (8 * sampleBytes - 1);
  const channels = Array.from(
    { length: channelCount },
    (_, channel): Channel =>
      (out, from, stride, gain) => {
        const step = stride * frameBytes;
        const scale = gain / fullScale;
        let at = data.start + from * frameBytes + channel * sampleBytes;
        for (let i = 0, end = out.length; i < end; i++, at += step) out[i] += sampleAt(at) * scale;
      },
  );
  return mixChannels(channels, Math.floor(data.size / frameBytes), sampleRate);
}
