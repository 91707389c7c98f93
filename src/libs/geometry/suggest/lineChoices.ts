import { cross, descending } from 'd3-array';

import { type ByteMapping, type FieldMapping, isSameField, signedAt } from '@/src/libs/segy';
import { extentOf } from '@/src/utils/extentOf';
import type { Job } from '@/src/utils/job';

import { bulkOf, linesSpanned, stepWithin } from '../bulk';
import type { NamedBytes } from './namedBytes';
import type { FieldSample } from './sampleFields';

/** A header field whose values could be line numbers. */
export interface LineField {
  field: FieldMapping;
  numbers: Float64Array;
  first: number;
  last: number;
  step: number;
  /** About how many lines its bulk spans. */
  lines: number;
  /** How often it changes from one trace to the next, and how often by a single step. */
  changes: number;
  singleSteps: number;
}

export interface LineChoice {
  inline: LineField;
  crossline: LineField;
}

// Where writers are known to put them, commonest first.
const INLINE_BYTES = [189, 9, 5, 221, 17];
const CROSSLINE_BYTES = [193, 21, 13, 17];
const OTHER_BYTES = [1, 25, 181, 185, 197, 201, 205, 209, 213, 217, 225, 229, 233, 237];
const LEAST_FILL = 0.05;

function lineFieldOf(field: FieldMapping, numbers: Float64Array): LineField {
  const bulk = bulkOf(numbers);
  const step = stepWithin(numbers, bulk);
  let [changes, singleSteps] = [0, 0];
  for (let at = 1; at < numbers.length && bulk.low < bulk.high; at++) {
    const change = numbers[at] - numbers[at - 1];
    if (change !== 0) changes++;
    if (change === step || change === -step) singleSteps++;
  }
  const { min: first, max: last } = extentOf(numbers);
  return {
    field,
    numbers,
    first,
    last,
    step,
    lines: (bulk.high - bulk.low) / step + 1,
    changes,
    singleSteps,
  };
}

const isAmong = ({ field }: LineField, fields: FieldMapping[]): boolean =>
  fields.some((other) => isSameField(other, field));

export function countNamed({ inline, crossline }: LineChoice, named: NamedBytes): number {
  return Number(isAmong(inline, named.inline)) + Number(isAmong(crossline, named.crossline));
}

const placeIn = (usual: number[], { field }: LineField): number => usual.indexOf(field.startByte);

/** Of two pairs, the one with more of the first quality in which they differ is the likelier. */
const QUALITIES: Record<
  string,
  (choice: LineChoice, known: { mapping: ByteMapping; named: NamedBytes }) => number | boolean
> = {
  // What the user has set is only given up for something that fits better.
  isInUse: ({ inline, crossline }, { mapping }) =>
    isSameField(inline.field, mapping.inline) && isSameField(crossline.field, mapping.crossline),
  namedInText: (choice, { named }) => countNamed(choice, named),
  atUsualBytes: ({ inline, crossline }) =>
    Number(placeIn(INLINE_BYTES, inline) >= 0) + Number(placeIn(CROSSLINE_BYTES, crossline) >= 0),
  stepsSteadily: ({ inline, crossline }) => {
    const fast = inline.changes > crossline.changes ? inline : crossline;
    return fast.singleSteps > fast.changes / 2;
  },
  sortedByInline: ({ inline, crossline }) => inline.changes <= crossline.changes,
  atCommonerBytes: ({ inline, crossline }) =>
    -placeIn(INLINE_BYTES, inline) - placeIn(CROSSLINE_BYTES, crossline),
};

/** Whether most traces have a bin of their own, or an offset of their own within it. */
export function tellsTracesApart({ inline, crossline }: LineChoice, { live }: FieldSample): boolean {
  const width = crossline.last - crossline.first + 1;
  const seen = new Set<number>();
  for (let row = 0; row < live.count; row++)
    seen.add(
      (inline.numbers[row] - inline.first) * width + crossline.numbers[row] + Math.PI * live.offset[row],
    );
  return seen.size > 0.75 * live.count;
}

/** The pairs of fields whose ranges make a grid of about the file's size, likeliest first. */
export async function lineChoices(
  sample: FieldSample,
  mapping: ByteMapping,
  named: NamedBytes,
  job: Job,
): Promise<LineChoice[]> {
  const usual = [...INLINE_BYTES, ...CROSSLINE_BYTES, ...OTHER_BYTES].map((start) => signedAt(start));
  const traces = sample.live.count * sample.weight;
  const fields: LineField[] = [];
  for (const field of [mapping.inline, mapping.crossline, ...named.inline, ...named.crossline, ...usual]) {
    if (fields.some((other) => isSameField(other.field, field))) continue;
    fields.push(lineFieldOf(field, sample.column(field)));
    await job.checkpoint();
  }
  // A running trace counter has a number for every bin, so beside another changing field it is no line number.
  const changing = fields.filter(({ lines }) => lines > 1 && lines <= 0.6 * traces);
  const offsets = linesSpanned(sample.live.offset);
  return cross(changing, changing, (inline, crossline) => ({ inline, crossline }))
    .filter(({ inline, crossline }) => {
      const cells = inline.lines * crossline.lines;
      // More traces than cells and offsets to tell them apart must be duplicates, even if none was sampled.
      return inline !== crossline && traces >= LEAST_FILL * cells && traces <= 1.8 * cells * offsets;
    })
    .map((choice) => ({
      choice,
      has: Object.values(QUALITIES).map((of) => Number(of(choice, { mapping, named }))),
    }))
    .sort((a, b) => a.has.reduce((order, own, at) => order || descending(own, b.has[at]), 0))
    .map(({ choice }) => choice);
}
