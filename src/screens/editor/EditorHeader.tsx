import type { ReactNode } from 'react';
import { useSheets } from '../../component/sheet/sheets';
import { Header } from '../../component/ui/Header';
import { IconButton } from '../../component/ui/IconButton';
import { Text } from '../../component/ui/Text';
import { selectArrangement, selectIsDeleted } from '../../redux/editor/selectors';
import { useAppSelector } from '../../redux/hooks';
import { selectSaveStatus } from '../../redux/saving/slice';
import { patternLength } from '../../utils/pattern/measure';
import { sizeLabel } from '../../utils/words';
import { useAppNavigation } from '../routes';
import { ListenButton } from './ListenButton';
import { EditorMenu, RenameOpenPattern } from './sheets/EditorMenu';

function Facts(): ReactNode {
  const { events } = useAppSelector(selectArrangement);
  const status = useAppSelector(selectSaveStatus);
  const isRecording = useAppSelector(state => state.recording.take.length > 0);
  if (useAppSelector(selectIsDeleted) || status === 'failed') {
    return (
      <Text variant="caption" color="danger">
        Not saved
      </Text>
    );
  }
  const state = isRecording ? 'Recording' : status === 'saved' ? 'Saved' : 'Saving';
  return `${sizeLabel(patternLength(events), events.length)} · ${state}`;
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
