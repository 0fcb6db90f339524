import { useCallback, type ReactNode } from 'react';
import { SheetPage } from '../../component/sheet/SheetPage';
import { Notice } from '../../component/ui/Notice';
import { Progress } from '../../component/ui/Progress';
import { Text } from '../../component/ui/Text';
import { backUp } from '../../redux/backup/thunks';
import { useAppDispatch } from '../../redux/hooks';
import type { JobWatcher } from '../../utils/job';
import { messageFor } from '../../utils/refusal';
import { HandOver } from './HandOver';
import { useTask } from './useTask';

interface Props {
  title: string;
  /** Without it, the whole library. */
  part?: { name: string; ids: string[] };
}

/** Packs patterns into one file that Thrum can import. */
export function BackupSheet({ title, part }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const {
    result: file,
    progress,
    failure,
  } = useTask(
    useCallback(
      (watcher: JobWatcher) => dispatch(backUp(part?.ids ?? 'all', part?.name ?? 'Thrum library', watcher)),
      [dispatch, part],
    ),
  );
  return (
    <SheetPage title={title} footer={<HandOver file={file} />}>
      <Text color="secondary">
        One file of patterns and their folders. Importing it in Thrum adds them, and overwrites nothing.
      </Text>
      {failure ? (
        <Notice
          isProblem
          text={messageFor(failure.error, "Couldn't read your patterns. Close this and try again.")}
        />
      ) : file ? (
        <Notice text={`${file.name} is ready.`} />
      ) : (
        <Progress label="Packing" value={progress} />
      )}
    </SheetPage>
  );
}
