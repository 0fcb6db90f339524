import { useState, type ReactNode } from 'react';
import { NameSheet } from '../../component/sheet/NameSheet';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { createFolder } from '../../redux/library/folders';
import { attempt } from '../../redux/messages/attempt';
import { folderNameProblem } from '../../utils/pattern/names';

export function NewFolderSheet({ onCreated }: { onCreated?(id: string): void }): ReactNode {
  const dispatch = useAppDispatch();
  // As they were when the sheet opened, or the new folder would clash with itself while the sheet closes.
  const [folders] = useState(useAppSelector(state => state.library.folders));
  async function create(name: string): Promise<string | null> {
    const id = await dispatch(attempt(createFolder(name), "Couldn't create the folder. Try again."));
    if (id) onCreated?.(id);
    return id;
  }
  return (
    <NameSheet
      title="New folder"
      action="Create"
      check={text => folderNameProblem(text, folders)}
      onSubmit={create}
    />
  );
}
