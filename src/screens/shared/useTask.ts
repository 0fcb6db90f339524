import { useEffect, useState } from 'react';
import type { JobWatcher } from '../../utils/job';

export type Task<Result> = (watcher: JobWatcher) => Promise<Result | null>;

export interface TaskState<Result> {
  progress: number;
  result?: Result;
  /** Set once it has failed. */
  failure?: { error: unknown };
}

/** Runs a memoised task, and cancels it when the task changes or the view goes. */
export function useTask<Result>(task: Task<Result>): TaskState<Result> {
  const [state, setState] = useState<TaskState<Result> & { task?: Task<Result> }>({ progress: 0 });
  useEffect(() => {
    let isCancelled = false;
    const update = (next: TaskState<Result>): void => void (isCancelled || setState({ ...next, task }));
    task({ onProgress: progress => update({ progress }), isCancelled: () => isCancelled }).then(
      result => update({ progress: 1, result: result ?? undefined }),
      error => update({ progress: 1, failure: { error } }),
    );
    return () => void (isCancelled = true);
  }, [task]);
  // What an earlier task gave must never pass for this one's.
  return state.task === task ? state : { progress: 0 };
}
