import type { ReactNode } from 'react';
import { IconButton } from '../../component/ui/IconButton';
import { useDevice } from '../../redux/device';
import { selectEvents } from '../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { EDITOR, playEditor, toggleListen } from '../../redux/playback/editorPlayback';
import { usePlayControl } from '../shared/usePlayControl';

/** Adds sound to Play. Where Play is disabled, it starts and stops the sound by itself. */
export function ListenButton(): ReactNode {
  const dispatch = useAppDispatch();
  const { canFeel } = useDevice();
  const listen = useAppSelector(state => state.settings.listen);
  const isEmpty = useAppSelector(state => selectEvents(state).length === 0);
  const { transport, button } = usePlayControl(EDITOR, '', playEditor);
  return canFeel ? (
    <IconButton label="Listen" icon="Volume2" isOn={listen} onPress={() => dispatch(toggleListen())} />
  ) : (
    <IconButton {...button} label="Listen" isOn={transport !== null} disabled={isEmpty} />
  );
}
