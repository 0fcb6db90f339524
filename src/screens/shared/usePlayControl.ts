import type { IconName } from '../../component/ui/Icon';
import { useDevice } from '../../redux/device';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectTransport } from '../../redux/playback/slice';
import { stopPlayback } from '../../redux/playback/thunks';
import type { AppThunk } from '../../redux/types';
import type { Transport } from '../../utils/playback/transport';

interface PlayControl {
  transport: Transport | null;
  button: { label: string; icon: IconName; onPress(): void };
}

/** A button that plays `subject` and then stops it. Where nothing can be felt, it listens instead. */
export function usePlayControl(source: string, subject: string, play: () => AppThunk<unknown>): PlayControl {
  const dispatch = useAppDispatch();
  const { canFeel } = useDevice();
  const transport = useAppSelector(state => selectTransport(state, source));
  const [verb, icon]: [string, IconName] = transport
    ? ['Stop', 'Square']
    : canFeel
      ? ['Play', 'Play']
      : [subject ? 'Listen to' : 'Listen', 'Volume2'];
  return {
    transport,
    button: {
      label: `${verb} ${subject}`.trim(),
      icon,
      onPress: () => void dispatch(transport ? stopPlayback() : play()),
    },
  };
}
