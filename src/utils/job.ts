import { nextTurn } from './nextTurn';

/** Long work calls back through this, so that it shares the thread, shows progress and can be stopped. */
export interface Job {
  /** Reports the fraction done, yields if the slice has had its time, and throws once cancelled. */
  checkpoint(done?: number): Promise<void>;
  /** The same job, with progress from 0 to 1 mapped onto a part of this one's. */
  part(from: number, to: number): Job;
}

export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
  /** Waits whenever another job is at work, since that one serves what is on screen. */
  isBackground?: boolean;
}

export class CancelledError extends Error {
  constructor() {
    super('Cancelled');
  }
}

// A slice ends at the first checkpoint past this, which leaves room for one more step under 50 ms.
const SLICE_MS = 12;
const ITEMS_PER_STEP = 8192;

const GIVE_WAY_MS = 120;
let foregroundSeenAt = -Infinity;

export function createJob({ signal, onProgress, isBackground }: JobOptions = {}): Job {
  let sliceStart = Date.now();
  let progress = 0;

  function span(start: number, width: number): Job {
    return {
      async checkpoint(done) {
        if (done !== undefined) progress = Math.max(progress, start + width * done);
        const now = Date.now();
        if (!isBackground) foregroundSeenAt = now;
        if (now - sliceStart >= SLICE_MS) {
          onProgress?.(progress);
          await nextTurn();
          while (isBackground && Math.abs(Date.now() - foregroundSeenAt) < GIVE_WAY_MS && !signal?.aborted)
            await new Promise((resume) => setTimeout(resume, GIVE_WAY_MS));
          sliceStart = Date.now();
        }
        if (signal?.aborted) throw new CancelledError();
      },
      part: (from, to) => span(start + width * from, width * (to - from)),
    };
  }
  return span(0, 1);
}

/** Runs `work` over 0 to `count` in consecutive ranges, with a checkpoint after each. */
export async function inSlices(
  job: Job,
  count: number,
  work: (from: number, to: number) => void,
  itemsPerStep: number = ITEMS_PER_STEP,
): Promise<void> {
  for (let from = 0; from < count; from += itemsPerStep) {
    work(from, Math.min(count, from + itemsPerStep));
    await job.checkpoint();
  }
}
