import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { positionAt, type Transport } from '../../utils/playback/transport';

/** The time being played, or `rest` while nothing is. */
export function usePlayhead(transport: Transport | null, rest: number): SharedValue<number> {
  const time = useSharedValue(rest);
  // Shared, because one more frame can run after playback has stopped.
  const playing = useSharedValue(transport);
  const advance = useCallback(() => {
    'worklet';
    const current = playing.get();
    if (current) time.set(positionAt(current, Date.now()));
  }, [time, playing]);
  const frames = useFrameCallback(advance, false);
  useEffect(() => {
    playing.set(transport);
    frames.setActive(transport !== null);
    if (!transport) time.set(rest);
  }, [frames, time, playing, transport, rest]);
  return time;
}
