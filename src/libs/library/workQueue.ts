import pLimit, { type LimitFunction } from 'p-limit';

import { OutOfSpaceError, type Platform } from '@/src/libs/platform';
import { createJob } from '@/src/utils/job';

import { type Failure, failureOf } from './failures';
import type { FileAnalyses } from './fileAnalyses';

export type Work =
  | { step: 'running'; activity: string; fraction: number; secondsLeft: number | null }
  | { step: 'failed'; failure: Failure };

/** Does the long work of one file at a time, the latest first. A file that has none in `onWork` waits or is done. */
export interface WorkQueue {
  /** Nothing runs before this. */
  start(): void;
  add(id: string): void;
  /** Stops the file's work for as long as `change` takes. Changes to one file take turns. */
  interrupt<Result>(id: string, change: () => Promise<Result>): Promise<Result>;
  remove(id: string): void;
  /** Resolves when nothing is left to do. */
  whenIdle(): Promise<void>;
}

const STOPPED = 'Checking stopped';
const FULL = {
  title: STOPPED,
  reason: 'The device is full. Make room, then resume; what was checked is kept.',
};
const REPORT_MS = 250;
const LEAST_TIMED_MS = 1500;

export function workQueue(
  platform: Platform,
  analyses: FileAnalyses,
  onWork: (id: string, work: Work | null) => void,
): WorkQueue {
  let waiting: string[] = [];
  let running: { id: string; stop: AbortController; done: Promise<void> } | null = null;
  let isStarted = false;
  const turns = new Map<string, { inTurn: LimitFunction; count: number }>();

  async function run(id: string, signal: AbortSignal): Promise<void> {
    let activity = 'Opening';
    let first: { at: number; fraction: number } | undefined;
    let reportedAt = 0;
    function onProgress(fraction: number): void {
      const at = Date.now();
      if (fraction > 0) first ??= { at, fraction };
      if (at - reportedAt < REPORT_MS) return;
      reportedAt = at;
      const isTimed = first && at - first.at > LEAST_TIMED_MS && fraction > first.fraction;
      const secondsLeft = isTimed
        ? ((at - first!.at) * (1 - fraction)) / (fraction - first!.fraction) / 1000
        : null;
      onWork(id, { step: 'running', activity, fraction, secondsLeft });
    }
    let outcome: Work | null = null;
    try {
      const job = createJob({ signal, onProgress, isBackground: true });
      await platform.stayAwake(() => analyses.finish(id, job, (next) => (activity = next)));
    } catch (error) {
      if (!signal.aborted)
        outcome = {
          step: 'failed',
          failure: error instanceof OutOfSpaceError ? FULL : failureOf(error, STOPPED),
        };
    }
    if (!signal.aborted) waiting = waiting.filter((other) => other !== id);
    onWork(id, outcome);
  }

  function runNext(): void {
    const id = waiting.find((one) => !turns.has(one));
    if (running && running.id !== id) running.stop.abort();
    if (!isStarted || running || id === undefined) return;
    const stop = new AbortController();
    const done = run(id, stop.signal).finally(() => {
      running = null;
      runNext();
    });
    running = { id, stop, done };
  }

  return {
    start() {
      isStarted = true;
      runNext();
    },
    add(id) {
      waiting = [id, ...waiting.filter((other) => other !== id)];
      if (running?.id !== id) onWork(id, null);
      runNext();
    },
    remove(id) {
      waiting = waiting.filter((other) => other !== id);
      runNext();
    },
    async interrupt(id, change) {
      const turn = turns.get(id) ?? { inTurn: pLimit(1), count: 0 };
      turns.set(id, turn);
      turn.count++;
      const stopping = running?.id === id ? running.done : null;
      runNext();
      try {
        return await turn.inTurn(async () => (await stopping, change()));
      } finally {
        if (--turn.count === 0) turns.delete(id);
        runNext();
      }
    },
    async whenIdle() {
      while (running) await running.done;
    },
  };
}
