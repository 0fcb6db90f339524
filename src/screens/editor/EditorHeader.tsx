import type { ReactNode } from 'react';
import { useSheets } from '../../component/sheet/sheets';
import { Header } from '../../component/ui/Header';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { useDevice } from '../../redux/device';
import { selectEvents } from '../../redux/editor/selectors';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { EDITOR, playEditor, toggleListen } from '../../redux/playback/editorPlayback';
import { selectSaveStatus } from '../../redux/saving/slice';
import { patternLength } from '../../utils/pattern/measure';
import { sizeLabel } from '../../utils/words';
import { useAppNavigation } from '../routes';
import { usePlayControl } from '../shared/usePlayControl';
import { EditorMenu, RenameOpenPattern } from './sheets/EditorMenu';

const SAVE_WORDS = { saved: 'Saved', saving: 'Saving…', failed: 'Not saved' };

function Facts(): ReactNode {
  const events = useAppSelector(selectEvents);
  const status = useAppSelector(selectSaveStatus);
  return (
    <>
      {sizeLabel(patternLength(events), events.length)} ·{' '}
      <Text variant="caption" color={status === 'failed' ? 'danger' : 'secondary'}>
        {SAVE_WORDS[status]}
      </Text>
    </>
  );
}

/** Adds sound to Play. Where Play is disabled, it starts and stops the sound by itself. */
function ListenButton(): ReactNode {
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

export function EditorHeader(): ReactNode {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const name = useAppSelector(state => state.editor.pattern?.name ?? '');
  return (
    <Header
      title={name}
      subtitle={<Facts />}
      onBack={navigation.goBack}
      onRename={() => sheets.show(<RenameOpenPattern />)}
    >
      <ListenButton />
      <IconButton label="More" icon="Ellipsis" onPress={() => sheets.show(<EditorMenu />)} />
    </Header>
  );
}
