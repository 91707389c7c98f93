const LONGEST_WAIT_MS = 50;

/** A phone's timers wait for the next frame, and Android's stop while the app is paused. Idle callbacks do neither. */
export function nextTurn(): Promise<unknown> {
  return new Promise((resume) => requestIdleCallback(resume, { timeout: LONGEST_WAIT_MS }));
}
