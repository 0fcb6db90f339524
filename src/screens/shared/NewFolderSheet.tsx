import type { ReactNode } from 'react';
import { NameSheet } from '../../component/sheet/NameSheet';
import { useAppDispatch } from '../../redux/hooks';
import { createFolder } from '../../redux/library/folders';
import { attempt } from '../../redux/messages/attempt';
import { MAX_FOLDER_NAME } from '../../utils/pattern/limits';

export function NewFolderSheet({ onCreated }: { onCreated?(id: string): void }): ReactNode {
  const dispatch = useAppDispatch();
  async function create(name: string): Promise<string | null> {
    const id = await dispatch(attempt(createFolder(name), "Couldn't create the folder. Try again."));
    if (id) onCreated?.(id);
    return id;
  }
  return <NameSheet title="New folder" action="Create" limit={MAX_FOLDER_NAME} onSubmit={create} />;
}
