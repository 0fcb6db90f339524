import { AudioContext, AudioManager, decodeAudioData } from 'react-native-audio-api';
import { webAudioService } from '../audio/webAudio';
import type { Audio } from '../services/audio';

export function deviceAudio(): Audio {
  // "Playback" sounds with the ring switch off too. Android mixes as long as nobody asks for audio focus.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playback',
    iosMode: 'default',
    iosOptions: ['mixWithOthers'],
    iosAllowHaptics: true,
  });
  return webAudioService({
    createContext: sampleRate => new AudioContext({ sampleRate }),
    decode: decodeAudioData,
  });
}
