import { webAudioService } from '../src/utils/audio/webAudio';
import type { Audio } from '../src/utils/services/audio';

export function browserAudio(): Audio {
  return webAudioService({
    createContext: sampleRate => new AudioContext({ sampleRate }),
    decode: (file, sampleRate) => new OfflineAudioContext({ length: 1, sampleRate }).decodeAudioData(file),
  });
}
