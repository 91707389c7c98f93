const LEAST_TIMED_MS = 1500;

/** Gives the seconds that work has left at its pace so far, or null until that can be told. */
export function timeLeft(): (fraction: number, now: number) => number | null {
  // Work that is taken up again starts part of the way through.
  let first: { at: number; fraction: number } | undefined;
  return (fraction, now) => {
    if (fraction > 0) first ??= { at: now, fraction };
    if (!first || now - first.at < LEAST_TIMED_MS || fraction <= first.fraction) return null;
    return ((now - first.at) * (1 - fraction)) / (fraction - first.fraction) / 1000;
  };
}
