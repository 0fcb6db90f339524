import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../component/theme/layout';
import { space } from '../../component/theme/tokens';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { useDevice } from '../../redux/device';
import { selectArrangement } from '../../redux/editor/selectors';
import { redone, undone } from '../../redux/editor/slice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { EDITOR, playEditor } from '../../redux/playback/editorPlayback';
import { loopToggled } from '../../redux/playback/slice';
import { TAKE } from '../../redux/recording/thunks';
import { saveNow } from '../../redux/saving/thunks';
import type { AppThunk } from '../../redux/types';
import { useAppNavigation } from '../routes';
import { SaveProblem } from '../shared/SaveProblem';
import { usePlayControl } from '../shared/usePlayControl';
import { DeletedElsewhere } from './DeletedElsewhere';

function PlayButton(): ReactNode {
  const { canFeel } = useDevice();
  const isEmpty = useAppSelector(state => selectArrangement(state).events.length === 0);
  const { button } = usePlayControl(EDITOR, '', playEditor);
  const take = usePlayControl(TAKE, '', playEditor);
  if (take.transport) return <IconButton {...take.button} kind="primary" />;
  return canFeel ? (
    <IconButton {...button} kind="primary" disabled={isEmpty} />
  ) : (
    <IconButton {...button} kind="primary" label="Play" icon="Play" disabled />
  );
}

/** On a screen that is about one event, Undo and Redo stop at the steps that are about others. */
export const TransportBar = memo(function TransportBar({ eventId }: { eventId?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { canFeel } = useDevice();
  const canTake = (steps: { selection: string[] }[]): boolean =>
    steps.length > 0 && (!eventId || steps[steps.length - 1].selection.join() === eventId);
  const canUndo = useAppSelector(state => canTake(state.editor.past) || state.recording.take.length > 0);
  const canRedo = useAppSelector(state => canTake(state.editor.future));
  const loop = useAppSelector(state => state.playback.loop);

  const saveAndExport: AppThunk<Promise<void>> = async (_dispatch, getState) => {
    await dispatch(saveNow());
    // Read after the save, which may have moved the Editor to a conflict copy.
    const { pattern } = getState().editor;
    if (pattern) navigation.navigate('Export', { ids: [pattern.id] });
  };

  return (
    <View style={styles.bar}>
      <SaveProblem />
      <DeletedElsewhere />
      {!canFeel && (
        <Text variant="caption" centred style={styles.notice}>
          Haptics unsupported on this device. Use Listen.
        </Text>
      )}
      <View style={[layout.row, styles.buttons]}>
        <IconButton label="Undo" icon="Undo2" disabled={!canUndo} onPress={() => dispatch(undone())} />
        <IconButton label="Redo" icon="Redo2" disabled={!canRedo} onPress={() => dispatch(redone())} />
        <PlayButton />
        <IconButton label="Loop" icon="Repeat" isOn={loop} onPress={() => dispatch(loopToggled())} />
        <IconButton label="Export" icon="Share" onPress={() => dispatch(saveAndExport)} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { paddingVertical: space.sm },
  notice: { paddingHorizontal: space.sm, paddingBottom: space.xs },
  buttons: { justifyContent: 'space-between', paddingHorizontal: space.sm },
});
