import {
  type ByteMapping,
  type FieldMapping,
  isSameField,
  isShotKey,
  SHOT_KEY,
  signedAt,
  TRACE_FIELDS,
} from '@/src/libs/segy';
import { isConstant } from '@/src/utils/isConstant';
import type { Job } from '@/src/utils/job';

import { type Bins, binTraces, cellCount, type LineNumbers } from '../binTraces';
import { areGathers, findDuplicates } from '../duplicates';
import { lineRange } from '../lineRange';
import type { NamedBytes } from './namedBytes';
import type { HeaderSample } from './sampleHeaders';

export interface LineChoice {
  inline: FieldMapping;
  crossline: FieldMapping;
  numbers: LineNumbers;
  bins: Bins;
  /** How likely these bytes are before the coordinates are asked. */
  merit: number;
}

export const CDP = signedAt(TRACE_FIELDS.cdp.start);

// Where writers are known to put them, commonest first.
const INLINE_BYTES = [189, 9, 5, 221, 17];
const CROSSLINE_BYTES = [193, 21, 13, 17];
const OTHER_BYTES = [1, 25, 181, 185, 197, 201, 205, 209, 213, 217, 225, 229, 233, 237];
const LEAST_FILL = 0.05;
const MOST_FIELDS_PAIRED = 10;

/** The share of changes from one trace to the next that are by a single step. */
function steadiness(numbers: Float64Array, step: number): { steady: number; changes: number } {
  let changes = 0;
  let single = 0;
  for (let at = 1; at < numbers.length; at++) {
    const change = numbers[at] - numbers[at - 1];
    if (change !== 0) changes++;
    if (change === step || change === -step) single++;
  }
  return { steady: changes && single / changes, changes };
}

function familiarity(field: FieldMapping, usual: number[], named: FieldMapping[]): number {
  const rank = usual.indexOf(field.startByte);
  return (named.some((other) => isSameField(other, field)) ? 3 : 0) + (rank < 0 ? 0 : 1 - rank / 20);
}

/** Null unless the pair gives most traces a bin of their own, or a place in a gather, on a reasonably full grid. */
export async function tryLines(
  sample: HeaderSample,
  [inline, crossline]: FieldMapping[],
  named: NamedBytes,
  job: Job,
): Promise<LineChoice | null> {
  const numbers = { inline: sample.column(inline), crossline: sample.column(crossline) };
  const traces = { ...sample.traces, ...numbers };
  const bins = await binTraces(numbers, job);
  const binsInFile = bins.count * sample.weight;
  const fill = binsInFile / cellCount(bins);
  if (bins.count < 2 || fill < LEAST_FILL) return null;

  // A running trace counter has a number for every bin, so beside another changing field it is no line number.
  const lineCounts = [bins.inlines.count, bins.crosslines.count];
  if (Math.min(...lineCounts) > 1 && Math.max(...lineCounts) > 0.75 * binsInFile) return null;
  // More traces than cells and offsets to tell them apart must be duplicates, even if none was sampled.
  if (traces.count * sample.weight > 1.5 * cellCount(bins) * sample.possibleOffsets) return null;
  const duplicates = await findDuplicates(
    traces,
    bins,
    await areGathers(traces, bins, sample.weight > 1, job),
    job,
  );
  if (duplicates.length > traces.count / 2) return null;

  const slow = steadiness(numbers.inline, bins.inlines.step);
  const fast = steadiness(numbers.crossline, bins.crosslines.step);
  const merit =
    familiarity(inline, INLINE_BYTES, named.inline) +
    familiarity(crossline, CROSSLINE_BYTES, named.crossline) +
    (isShotKey({ inline, crossline }) ? 0.1 : 0) +
    Math.min(1, fill) +
    (slow.changes <= fast.changes ? fast.steady + 0.25 : slow.steady);
  return { inline, crossline, numbers, bins, merit };
}

/** The pairs of changing fields that could number a grid, likeliest first. */
export async function gridChoices(
  sample: HeaderSample,
  mapping: ByteMapping,
  named: NamedBytes,
  job: Job,
): Promise<LineChoice[]> {
  const usual = [...INLINE_BYTES, ...CROSSLINE_BYTES, ...OTHER_BYTES].map((start) => signedAt(start));
  const fields: FieldMapping[] = [];
  for (const field of [mapping.inline, mapping.crossline, ...named.inline, ...named.crossline, ...usual]) {
    if (fields.length === MOST_FIELDS_PAIRED || fields.some((other) => isSameField(other, field))) continue;
    const { count } = await lineRange(sample.column(field), job);
    if (count > 1 && count <= 0.75 * sample.traces.count * sample.weight) fields.push(field);
  }

  const choices: LineChoice[] = [];
  for (const inline of fields) {
    for (const crossline of fields.filter((field) => field !== inline)) {
      const choice = await tryLines(sample, [inline, crossline], named, job);
      if (choice) choices.push(choice);
    }
  }
  return choices.sort((a, b) => b.merit - a.merit);
}

/** The first key that holds of those that need no grid: the named bytes, shots, or the CDP number of a 2D line. */
export async function gridlessChoice(
  sample: HeaderSample,
  mapping: ByteMapping,
  named: NamedBytes,
  job: Job,
): Promise<LineChoice | null> {
  const { sourceX, sourceY, receiverX, receiverY, offset } = sample.traces;
  const shots = [SHOT_KEY.inline, SHOT_KEY.crossline];
  const [records, channels, cdps] = [...shots, CDP].map(
    (field) => steadiness(sample.column(field), 1).changes,
  );
  const isOneShot =
    isConstant(sourceX) && isConstant(sourceY) && ![offset, receiverX, receiverY].every(isConstant);
  const isInShotOrder =
    isOneShot || (records > 0 && records < channels && records < cdps && !isConstant(offset));
  // Where the current inline bytes hold a vendor's changing values, any field that stays put will do instead.
  const inlines = [mapping.inline, ...[...INLINE_BYTES, ...OTHER_BYTES].map((start) => signedAt(start))];
  const steadyInline = inlines.find((field) => isConstant(sample.column(field))) ?? mapping.inline;
  const pairs = [
    ...named.inline.flatMap((inline) => named.crossline.map((crossline) => [inline, crossline])),
    ...(isInShotOrder ? [shots, [steadyInline, CDP]] : [[steadyInline, CDP], shots]),
  ];
  for (const pair of pairs) {
    const choice = await tryLines(sample, pair, named, job);
    if (choice) return choice;
  }
  return null;
}
