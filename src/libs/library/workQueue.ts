import pLimit, { type LimitFunction } from 'p-limit';

import { OutOfSpaceError, type Platform } from '@/src/libs/platform';
import { createJob } from '@/src/utils/job';

import { type Failure, failureOf } from './failures';
import type { FileAnalyses } from './fileAnalyses';
import { timeLeft } from './timeLeft';

export type Work =
  | { step: 'running'; activity: string; fraction: number; secondsLeft: number | null }
  /** The fraction is null until the work has run since the app started. */
  | { step: 'waiting' | 'paused'; fraction: number | null }
  | { step: 'failed'; failure: Failure };

/** Does the long work of one file at a time, the latest first. Work that is over in a moment is never reported. */
export interface WorkQueue {
  /** Nothing runs or is reported before this. */
  start(): void;
  /** `isLong` reports it at once. */
  add(id: string, isLong?: boolean): void;
  /** Stops the file's work for as long as `change` takes. Changes to one file take turns. */
  interrupt<Result>(id: string, change: () => Promise<Result>): Promise<Result>;
  pause(id: string): void;
  remove(id: string): void;
  /** Resolves when nothing is left to do. */
  whenIdle(): Promise<void>;
}

const STOPPED = 'Checking stopped';
const FULL = {
  title: STOPPED,
  reason: 'The device is full. Make room, then try again; what was checked is kept.',
};
const QUIET_MS = 600;
const REPORT_MS = 250;

export function workQueue(
  platform: Platform,
  analyses: FileAnalyses,
  onWork: (id: string, work: Work | null) => void,
): WorkQueue {
  let waiting: string[] = [];
  let running: { id: string; stop: AbortController; done: Promise<void> } | null = null;
  let isStarted = false;
  const turns = new Map<string, { inTurn: LimitFunction; count: number }>();
  const reported = new Map<string, Work>();

  function report(id: string, work: Work | null): void {
    if (work) reported.set(id, work);
    else if (!reported.delete(id)) return;
    if (isStarted) onWork(id, work);
  }

  function reportStill(id: string, step: 'waiting' | 'paused'): void {
    const last = reported.get(id);
    report(id, { step, fraction: last && 'fraction' in last ? last.fraction : null });
  }

  async function run(id: string, signal: AbortSignal): Promise<void> {
    let activity = 'Opening';
    let reportAt = Date.now() + (reported.has(id) ? 0 : QUIET_MS);
    const secondsLeftAt = timeLeft();
    function onProgress(fraction: number): void {
      const now = Date.now();
      if (now < reportAt || signal.aborted) return;
      reportAt = now + REPORT_MS;
      report(id, { step: 'running', activity, fraction, secondsLeft: secondsLeftAt(fraction, now) });
      for (const other of waiting) if (!reported.has(other)) reportStill(other, 'waiting');
    }
    const job = createJob({ signal, onProgress, isBackground: true });
    const outcome = await platform
      .stayAwake(() => analyses.finish(id, job, (next) => (activity = next)))
      .then(
        () => null,
        (error: unknown): Work => ({
          step: 'failed',
          failure: error instanceof OutOfSpaceError ? FULL : failureOf(error, STOPPED),
        }),
      );
    if (!signal.aborted) {
      waiting = waiting.filter((other) => other !== id);
      report(id, outcome);
    } else if (reported.get(id)?.step === 'running') reportStill(id, 'waiting');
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

  function leave(id: string): void {
    waiting = waiting.filter((other) => other !== id);
    runNext();
  }

  return {
    start() {
      isStarted = true;
      reported.forEach((work, id) => onWork(id, work));
      runNext();
    },
    add(id, isLong) {
      waiting = [id, ...waiting.filter((other) => other !== id)];
      if (isLong || reported.has(id)) reportStill(id, 'waiting');
      runNext();
    },
    pause(id) {
      reportStill(id, 'paused');
      leave(id);
    },
    remove(id) {
      report(id, null);
      leave(id);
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
