import { useCallback, useEffect } from 'react';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { positionAt, type Transport } from '../../utils/playback/transport';

/** The time being played, or `rest` while nothing is. */
export function usePlayhead(transport: Transport | null, rest: number): SharedValue<number> {
  const time = useSharedValue(rest);
  const advance = useCallback(() => {
    'worklet';
    if (transport) time.set(positionAt(transport, Date.now()));
  }, [time, transport]);
  const frames = useFrameCallback(advance, false);
  useEffect(() => {
    frames.setActive(transport !== null);
    if (!transport) time.set(rest);
  }, [frames, time, transport, rest]);
  return time;
}
