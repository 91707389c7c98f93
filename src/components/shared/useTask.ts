import { useCallback, useEffect, useState } from 'react';

import { type Failure, failureOf } from '@/src/libs/library';
import { createJob, type Job } from '@/src/utils/job';

export interface TaskState<Result> {
  /** Undefined until the current task has finished. */
  result?: Result;
  failure?: Failure;
  progress: number;
  retry(): void;
}

type Task<Result> = (job: Job) => Promise<Result>;

/** Runs `task` whenever it changes, so wrap it in `useCallback`. It is cancelled when it changes or the screen closes. */
export function useTask<Result>(task: Task<Result>): TaskState<Result> {
  const [state, setState] = useState<Omit<TaskState<Result>, 'retry'> & { of?: Task<Result> }>({
    progress: 0,
  });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const report = (change: Partial<TaskState<Result>>): void => {
      if (!signal.aborted) setState({ of: task, progress: 1, ...change });
    };
    task(createJob({ signal, onProgress: (progress) => report({ progress }) })).then(
      (result) => report({ result }),
      (error: unknown) => report({ failure: failureOf(error) }),
    );
    return () => controller.abort();
  }, [task, attempt]);

  const retry = useCallback(() => {
    setState({ progress: 0 });
    setAttempt((count) => count + 1);
  }, []);
  const { of, ...current } = state;
  return of === task ? { ...current, retry } : { progress: 0, retry };
}
