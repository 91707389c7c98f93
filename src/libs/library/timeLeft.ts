const LEAST_TIMED_MS = 1500;
/** Short enough to forget a spell in which the work gave way to the screen. */
const MOST_TIMED_MS = 20_000;

/** Gives the seconds that work has left at its recent pace, or null until that can be told. */
export function timeLeft(): (fraction: number, now: number) => number | null {
  const seen: { at: number; fraction: number }[] = [];
  return (fraction, now) => {
    // Work that is taken up again starts part of the way through.
    if (fraction > 0) seen.push({ at: now, fraction });
    while (seen.length > 0 && now - seen[0].at > MOST_TIMED_MS) seen.shift();
    const [first] = seen;
    if (!first || now - first.at < LEAST_TIMED_MS || fraction <= first.fraction) return null;
    return ((now - first.at) * (1 - fraction)) / (fraction - first.fraction) / 1000;
  };
}
