import { useEffect, type ReactNode } from 'react';
import { commitEntry } from '../../component/ui/pendingEntry';
import { Screen } from '../../component/ui/Screen';
import { warmUpEngine } from '../../redux/device';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { closePattern } from '../../redux/saving/thunks';
import { EditorHeader } from './EditorHeader';
import { Workspace } from './Workspace';

export function EditorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const id = useAppSelector(state => state.editor.pattern?.id);

  useEffect(() => {
    dispatch(warmUpEngine());
    return () => {
      commitEntry();
      void dispatch(closePattern());
    };
  }, [dispatch]);

  return (
    <Screen wide>
      <EditorHeader />
      {id && <Workspace key={id} />}
    </Screen>
  );
}
