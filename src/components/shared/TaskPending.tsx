import type { ReactNode } from 'react';

import { Button, ErrorState, LoadingState, ProgressBar } from '@/components';

import type { TaskState } from './useTask';

interface Props {
  task: Omit<TaskState<unknown>, 'result'>;
  /** What is being done, such as "Reading the header". */
  title: string;
  /** More ways out of a failure than trying again. */
  children?: ReactNode;
}

/** Stands in for a task's result: its progress, or its failure with a way to try again. */
export function TaskPending({ task: { failure, progress, retry }, title, children }: Props) {
  if (failure) {
    return (
      <ErrorState title={failure.title} message={failure.reason}>
        <Button label="Try again" onPress={retry} />
        {children}
      </ErrorState>
    );
  }
  return (
    <LoadingState title={title}>
      {progress > 0 ? <ProgressBar label="Progress" fraction={progress} /> : undefined}
    </LoadingState>
  );
}
