import { useEffect } from 'react';
import { useAppDispatch } from '../../redux/hooks';
import { failed, runStep } from '../../redux/importing/thunks';
import { useTask, type Task } from '../shared/useTask';

/** Opens the file that is being imported. If that fails the file is refused, and the import moves on. */
export function useOpened<Opened>(open: Task<Opened>): Opened | undefined {
  const dispatch = useAppDispatch();
  const { result, failure } = useTask(open);
  useEffect(() => {
    if (failure) void dispatch(runStep(failed(failure.error)));
  }, [dispatch, failure]);
  return result;
}
