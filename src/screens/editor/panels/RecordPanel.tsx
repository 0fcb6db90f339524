import { memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../../component/theme/layout';
import { space } from '../../../component/theme/tokens';
import { Chip } from '../../../component/ui/Chip';
import { holdEntry } from '../../../component/ui/pendingEntry';
import { Card } from '../../../component/ui/Surface';
import { Text } from '../../../component/ui/Text';
import { TouchPad } from '../../../component/ui/TouchPad';
import { selectTempo } from '../../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectTransport } from '../../../redux/playback/slice';
import { createRecorder } from '../../../redux/recording/recorder';
import { TAKE, playAlong } from '../../../redux/recording/thunks';
import type { PadTouch } from '../../../utils/editing/recording';
import { beatSeconds } from '../../../utils/pattern/tempo';
import type { Tool } from '../Toolbar';
import { panelHeader } from './Panel';

/** The beats left of the count-in; 0 outside one. */
function useCountIn(): number {
  const startsAt = useAppSelector(state => selectTransport(state, TAKE)?.startedAt ?? 0);
  const tempo = useAppSelector(selectTempo);
  const [left, setLeft] = useState(0);
  useEffect(() => {
    const beatMs = tempo ? beatSeconds(tempo) * 1000 : 1;
    let timer: ReturnType<typeof setTimeout> | undefined;
    function count(): void {
      const wait = Math.max(0, startsAt - Date.now());
      setLeft(Math.ceil(wait / beatMs));
      if (wait > 0) timer = setTimeout(count, (wait % beatMs) + 1);
    }
    count();
    return () => clearTimeout(timer);
  }, [startsAt, tempo]);
  return left;
}

export const RecordPanel = memo(function RecordPanel({ onTool }: { onTool(tool: Tool): void }): ReactNode {
  const dispatch = useAppDispatch();
  const [isFull, setIsFull] = useState(false);
  const [recorder] = useState(() => dispatch(createRecorder(() => setIsFull(true))));
  const isRunning = useAppSelector(state => selectTransport(state, TAKE) !== null);
  const count = useAppSelector(state => state.recording.take.length);
  const beatsLeft = useCountIn();
  const prompt = isFull ? 'No room for more' : count === 0 ? 'Tap, hold or slide' : '';

  useEffect(() => recorder.finish, [recorder]);

  // Whatever is pressed next ends the take first, so that it acts on the pattern as it is shown.
  function onTouch(touch: PadTouch): void {
    if (isFull && touch.phase === 'down') return;
    holdEntry(recorder.finish);
    recorder.touch(touch);
  }
  function start(): void {
    holdEntry(recorder.finish);
    dispatch(playAlong());
  }

  return (
    <Card style={layout.fill}>
      <View style={[layout.spacedRow, panelHeader, { paddingRight: space.sm }]}>
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {count > 0 ? `${count} recorded` : 'Record'}
        </Text>
        {!isRunning && !isFull && <Chip label="Play along" icon="Play" onPress={start} />}
        <Chip label="Done" onPress={() => onTool('draw')} />
      </View>
      <TouchPad onTouch={onTouch}>
        <Text variant={beatsLeft > 0 ? 'display' : 'body'} centred>
          {beatsLeft || prompt}
        </Text>
      </TouchPad>
    </Card>
  );
});
