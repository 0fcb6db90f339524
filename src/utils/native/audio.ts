import { AudioContext, AudioManager, decodeAudioData, getAudioDuration } from 'react-native-audio-api';
import { refuseIfTooLongToDecode } from '../audio/openSound';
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
    async decode(file, sampleRate) {
      // Asked first, as a small file can hold hours. Not every format states its length.
      refuseIfTooLongToDecode(await getAudioDuration(file).catch(() => 0));
      return decodeAudioData(file, sampleRate);
    },
  });
}
