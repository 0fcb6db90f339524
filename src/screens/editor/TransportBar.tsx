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
import { saveNow } from '../../redux/saving/thunks';
import type { AppThunk } from '../../redux/types';
import { useAppNavigation } from '../routes';
import { SaveProblem } from '../shared/SaveProblem';
import { usePlayControl } from '../shared/usePlayControl';

function PlayButton(): ReactNode {
  const { canFeel } = useDevice();
  const isEmpty = useAppSelector(state => selectArrangement(state).events.length === 0);
  const { button } = usePlayControl(EDITOR, '', playEditor);
  return canFeel ? (
    <IconButton {...button} kind="primary" disabled={isEmpty} />
  ) : (
    <IconButton {...button} kind="primary" label="Play" icon="Play" disabled />
  );
}

export const TransportBar = memo(function TransportBar(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { canFeel } = useDevice();
  const canUndo = useAppSelector(state => state.editor.past.length + state.recording.take.length > 0);
  const canRedo = useAppSelector(state => state.editor.future.length > 0);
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
