import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SheetPage } from '../../component/sheet/SheetPage';
import { useSheets } from '../../component/sheet/sheets';
import { Button } from '../../component/ui/Button';
import { Row } from '../../component/ui/Row';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { movePattern } from '../../redux/library/patterns';
import { attempt } from '../../redux/messages/attempt';
import { NewFolderSheet } from '../shared/NewFolderSheet';

export function MoveSheet({ id, folderId }: { id: string; folderId: string | null }): ReactNode {
  const dispatch = useAppDispatch();
  const sheets = useSheets();
  const folders = useAppSelector(state => state.library.folders);

  function moveTo(target: string | null): void {
    sheets.close();
    if (target !== folderId)
      void dispatch(attempt(movePattern(id, target), "Couldn't move the pattern. Try again."));
  }

  return (
    <SheetPage
      title="Move to folder"
      footer={
        <Button
          label="New folder"
          icon="FolderPlus"
          onPress={() => sheets.show(<NewFolderSheet onCreated={moveTo} />)}
        />
      }
    >
      <View role="radiogroup" aria-label="Folder">
        {[{ id: null, name: 'No folder' }, ...folders].map(folder => (
          <Row
            key={folder.id}
            label={folder.name}
            icon="Folder"
            isChosen={folder.id === folderId}
            onPress={() => moveTo(folder.id)}
          />
        ))}
      </View>
    </SheetPage>
  );
}
