import { ascending } from 'd3-array';

import { ASTRAY, type Axis, formatRange, KEYS, placeTraces, type Survey } from '@/src/libs/geometry';
import { type ByteMapping, readHeaders, readInventory, type Segy } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

export interface ProbableRanges {
  /** How many headers past the scan were looked at. */
  looked: number;
  ranges: { label: string; value: string }[];
}

const SPREAD = 200;
/** A number is misnumbered if it lies further from the rest than this share of their span. */
const WIDEST_LEAP = 0.25;

/** The scanned range, widened by those numbers that go on from it. */
function widened({ first, last, step }: Axis, numbers: number[]): string {
  const sorted = [first, last, ...numbers].sort(ascending);
  const few = Math.ceil(sorted.length / 20);
  let [low, high] = [Math.min(first, sorted[few]), Math.max(last, sorted[sorted.length - 1 - few])];
  const leap = Math.max(step, WIDEST_LEAP * (high - low));
  const onStep = sorted.filter((number) => (number - first) % step === 0);
  const isOnStep = onStep.length >= sorted.length - few;
  const kept = isOnStep ? onStep : sorted;
  for (const number of kept) if (number > high && number - high <= leap) high = number;
  for (const number of kept.reverse()) if (number < low && low - number <= leap) low = number;
  return formatRange({ first: low, last: high, step: isOnStep ? step : 1 });
}

/**
 * The ranges that a partly scanned file probably has, from its last trace and a spread of others. Null if it has no
 * numbers, or if its traces differ in length, so that those past the scan cannot be reached.
 */
export async function probableRanges(
  segy: Segy,
  mapping: ByteMapping,
  survey: Survey,
  job: Job,
): Promise<ProbableRanges | null> {
  const { numbering, traces } = survey;
  const { traceCount, traceCountIsLowerBound } = segy.layout;
  if (!numbering || traceCountIsLowerBound || traces >= traceCount) return null;
  const indexes = [
    ...spreadIndexes(traceCount - traces - 1, SPREAD).map((at) => traces + at),
    traceCount - 1,
  ];
  const rows = readInventory(await readHeaders(segy, indexes, job), mapping);
  const cells = placeTraces(rows, survey);
  const isNumbered = (_: number, row: number): boolean => cells[row] >= 0 || cells[row] === ASTRAY;
  return {
    looked: indexes.length,
    ranges: [numbering.rows, numbering.columns].flatMap((axis) => {
      if (!axis.key) return [];
      const { title, column } = KEYS[axis.key];
      return { label: `${title}s`, value: widened(axis, Array.from(rows[column]).filter(isNumbered)) };
    }),
  };
}
