import { Refusal } from '../refusal';
import type { Audio } from '../services/audio';
import type { IncomingFile } from '../services/files';
import { isWav, MEDIA_HEAD_BYTES } from './mediaKind';
import { readWav } from './readWav';
import { recordingOf, type Recording } from './recording';

/** Five minutes of stereo float samples at 96 kHz take 220 MB. */
const MAX_WAV_MEGABYTES = 250;
/** A compressed sound is unpacked whole, and has to fit in a phone's memory. */
const MAX_PACKED_MEGABYTES = 60;
const MAX_PACKED_MINUTES = 15;
/** Keeps the hiss of a cymbal, in half the memory of a file's own rate. */
const DECODE_RATE = 22_050;

const SOUND_LIMIT = `A WAV file can be up to ${MAX_WAV_MEGABYTES} MB, and a compressed sound up to ${MAX_PACKED_MEGABYTES} MB and ${MAX_PACKED_MINUTES} minutes.`;

export function refuseIfSoundTooLarge(size: number, isPlainWav: boolean): void {
  if (size > (isPlainWav ? MAX_WAV_MEGABYTES : MAX_PACKED_MEGABYTES) * 1024 * 1024) {
    throw new Refusal(`This file is too large. ${SOUND_LIMIT}`);
  }
}

export function refuseIfTooLongToDecode(seconds: number): void {
  if (seconds > MAX_PACKED_MINUTES * 60) throw new Refusal(`This sound is too long. ${SOUND_LIMIT}`);
}

async function decode(bytes: Uint8Array, audio: Audio): Promise<Recording> {
  refuseIfSoundTooLarge(bytes.length, false);
  try {
    const recording = recordingOf(await audio.decode(bytes, DECODE_RATE));
    refuseIfTooLongToDecode(recording.seconds);
    return recording;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      "This file is damaged, or isn't a kind of sound that Thrum reads. Try WAV, MP3, FLAC or Ogg.",
    );
  }
}

export async function openSound(file: IncomingFile, audio: Audio): Promise<Recording> {
  const wav = isWav(await file.read(MEDIA_HEAD_BYTES));
  refuseIfSoundTooLarge(file.size, wav);
  const bytes = await file.read();
  const recording = (wav ? readWav(bytes) : null) ?? (await decode(bytes, audio));
  if (recording.length === 0) throw new Refusal('This sound file is empty.');
  return recording;
}
