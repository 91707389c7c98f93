/** Counts by class: class `n` holds the sizes from 2^(n / 2) up to 2^((n + 1) / 2). Empty classes are left out. */
type ClassCounts = Record<number, number>;

/** Of a large file it counts an even subsample, so compare its counts only with each other. */
export interface SampleHistogram {
  negative: ClassCounts;
  zero: number;
  positive: ClassCounts;
}

/** What the finite samples of some traces add up to. Plain JSON, so it can be stored. */
export interface SampleTotals {
  count: number;
  /** Exact, and null when there is no finite sample. */
  min: number | null;
  max: number | null;
  sumOfSquares: number;
  histogram: SampleHistogram;
}

export const NO_TOTALS: SampleTotals = {
  count: 0,
  min: null,
  max: null,
  sumOfSquares: 0,
  histogram: { negative: {}, zero: 0, positive: {} },
};

const CLASSES_PER_OCTAVE = 2;

export function countInHistogram(histogram: SampleHistogram, value: number): void {
  if (value === 0) histogram.zero++;
  else if (Number.isFinite(value)) {
    const counts = value < 0 ? histogram.negative : histogram.positive;
    const level = Math.floor(CLASSES_PER_OCTAVE * Math.log2(Math.abs(value)));
    counts[level] = (counts[level] ?? 0) + 1;
  }
}

/** The classes that hold samples, in rising order. Zero is a class from 0 to 0. */
export function histogramClasses({
  negative,
  zero,
  positive,
}: SampleHistogram): { from: number; to: number; count: number }[] {
  const classesOf = (counts: ClassCounts, sign: number) =>
    Object.entries(counts).map(([level, count]) => {
      const ends = [0, 1].map((end) => sign * 2 ** ((Number(level) + end) / CLASSES_PER_OCTAVE));
      return { from: Math.min(...ends), to: Math.max(...ends), count };
    });
  const zeros = zero > 0 ? [{ from: 0, to: 0, count: zero }] : [];
  return [...classesOf(negative, -1), ...zeros, ...classesOf(positive, 1)].sort((a, b) => a.from - b.from);
}

function addCounts(a: ClassCounts, b: ClassCounts): ClassCounts {
  const sum = { ...a };
  for (const level of Object.keys(b).map(Number)) sum[level] = (sum[level] ?? 0) + b[level];
  return sum;
}

function either(a: number | null, b: number | null, pick: (a: number, b: number) => number): number | null {
  return a === null || b === null ? (a ?? b) : pick(a, b);
}

export function addTotals(a: SampleTotals, b: SampleTotals): SampleTotals {
  return {
    count: a.count + b.count,
    min: either(a.min, b.min, Math.min),
    max: either(a.max, b.max, Math.max),
    // Doubles can overflow the sum, and JSON has no infinity.
    sumOfSquares: Math.min(a.sumOfSquares + b.sumOfSquares, Number.MAX_VALUE),
    histogram: {
      negative: addCounts(a.histogram.negative, b.histogram.negative),
      zero: a.histogram.zero + b.histogram.zero,
      positive: addCounts(a.histogram.positive, b.histogram.positive),
    },
  };
}
