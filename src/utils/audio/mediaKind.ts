/** How many of a file's first bytes `mediaKind` needs. */
export const MEDIA_HEAD_BYTES = 12;

const WAV = /^(RIFF|RIFX|RF64|BW64)[^]{4}WAVE/;
/** Tagged MP3, FLAC, Ogg, CAF, AIFF and MPEG-4. */
const OTHER_SOUND = /^(ID3|fLaC|OggS|caff|FORM[^]{4}AIF|\0[^]{3}ftyp)/;
const MIDI = /^MThd/;

export function textAt(bytes: Uint8Array, start: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(start, start + length));
}

export function isWav(firstBytes: Uint8Array): boolean {
  return WAV.test(textAt(firstBytes, 0, MEDIA_HEAD_BYTES));
}

export function mediaKind(firstBytes: Uint8Array): 'sound' | 'midi' | null {
  const head = textAt(firstBytes, 0, MEDIA_HEAD_BYTES);
  if (MIDI.test(head)) return 'midi';
  // An untagged MP3 or AAC frame starts with 11 set bits. So does UTF-16 text, with FF FE.
  const isFrame = firstBytes[0] === 0xff && firstBytes[1] >= 0xe0 && firstBytes[1] < 0xfe;
  return isFrame || WAV.test(head) || OTHER_SOUND.test(head) ? 'sound' : null;
}
