import { useEffect, type ReactNode } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { failed } from '../../redux/importing/steps';
import { runStep } from '../../redux/importing/thunks';
import type { IncomingFile } from '../../utils/services/files';
import { useTask, type Task } from '../shared/useTask';

/** What the import sheet gives the form for a sound or MIDI file. */
export interface MediaFormProps {
  file: IncomingFile;
  name: string;
  skipButton: ReactNode;
  whileOpening: ReactNode;
}

/** Opens the file that is being imported. If that fails the file is refused, and the import moves on. */
export function useOpened<Opened>(open: Task<Opened>): Opened | undefined {
  const dispatch = useAppDispatch();
  const { result, failure } = useTask(open);
  useEffect(() => {
    if (failure) void dispatch(runStep(failed(failure.error)));
  }, [dispatch, failure]);
  return result;
}
