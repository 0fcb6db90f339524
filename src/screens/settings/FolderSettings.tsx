import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../../component/sheet/ConfirmSheet';
import { NameSheet } from '../../component/sheet/NameSheet';
import { useSheets } from '../../component/sheet/sheets';
import { layout } from '../../component/theme/layout';
import { IconButton } from '../../component/ui/IconButton';
import { Row } from '../../component/ui/Row';
import { Text } from '../../component/ui/Text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { deleteFolder, renameFolder } from '../../redux/library/folders';
import { attempt } from '../../redux/messages/attempt';
import { folderNameProblem } from '../../utils/pattern/names';
import type { Folder } from '../../utils/pattern/types';
import { NewFolderSheet } from '../shared/NewFolderSheet';
import { Section } from './Section';

function FolderRow({ id, name }: Folder): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const others = useAppSelector(state => state.library.folders).filter(folder => folder.id !== id);
  const rename = (
    <NameSheet
      title="Rename folder"
      action="Rename"
      check={text => folderNameProblem(text, others)}
      initial={name}
      onSubmit={next => dispatch(attempt(renameFolder(id, next), "Couldn't rename the folder. Try again."))}
    />
  );
  const remove = (
    <ConfirmSheet
      title={`Delete “${name}”?`}
      text="Its patterns are kept, and move to “No folder”."
      action="Delete"
      onConfirm={() => dispatch(attempt(deleteFolder(id), "Couldn't delete the folder. Try again."))}
    />
  );
  return (
    <View style={layout.row}>
      <Text style={layout.fill}>{name}</Text>
      <IconButton label={`Rename ${name}`} icon="Pencil" onPress={() => sheets.show(rename)} />
      <IconButton label={`Delete ${name}`} icon="Trash" onPress={() => sheets.show(remove)} />
    </View>
  );
}

export function FolderSettings(): ReactNode {
  const sheets = useSheets();
  const folders = useAppSelector(state => state.library.folders);
  return (
    <Section title="Folders">
      {folders.map(folder => (
        <FolderRow key={folder.id} {...folder} />
      ))}
      <Row label="New folder" icon="FolderPlus" onPress={() => sheets.show(<NewFolderSheet />)} />
    </Section>
  );
}
