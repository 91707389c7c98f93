/** Runs two tasks at once. The first failure stops the other, and is thrown once both have ended. */
export async function together<One, Other>(
  signal: AbortSignal,
  one: (signal: AbortSignal) => Promise<One>,
  other: (signal: AbortSignal) => Promise<Other>,
): Promise<[One, Other]> {
  const control = new AbortController();
  const stop = (): void => control.abort();
  if (signal.aborted) stop();
  signal.addEventListener('abort', stop);
  const tasks = [one(control.signal), other(control.signal)] as const;
  try {
    return await Promise.all(tasks);
  } finally {
    stop();
    signal.removeEventListener('abort', stop);
    await Promise.allSettled(tasks);
  }
}
