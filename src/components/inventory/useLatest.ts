import { useState } from 'react';

/** A task's last result until its next is ready, so that what is on screen keeps its place. */
export function useLatest<Result>(result: Result | undefined): Result | undefined {
  const [latest, setLatest] = useState(result);
  if (result !== undefined && result !== latest) setLatest(result);
  return result ?? latest;
}
