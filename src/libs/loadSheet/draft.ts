import { SAMPLE_FORMATS, TRACE_HEADER_BYTES, type VerticalUnit, verticalUnitOf } from '@/src/libs/segy';
import { formatValue } from '@/src/utils/formatNumber';
import { type NumberRule, readNumber } from '@/src/utils/readNumber';

import type { Corner, Expected, Subject } from './LoadSheet';

export const MOST_CORNERS = 4;

type CornerEntry = `corner${number}${'Position' | 'Cell'}`;
/** A value of the form. It is one number, or a pair that is given whole or not at all. */
export type Entry = Subject | 'cornerTolerance' | CornerEntry;

/** A load sheet's values as they are typed. */
export interface Draft {
  texts: Partial<Record<Entry, string[]>>;
  verticalUnit: VerticalUnit;
}

export interface EntryForm {
  /** One for each of its numbers. */
  labels: string[];
  rule: NumberRule;
  /** It is in the sheet's vertical unit. */
  isVertical?: boolean;
  /** How many of what is stored make one of what is typed. */
  scale?: number;
}

const form = (labels: string[], rule: NumberRule, rest: Partial<EntryForm> = {}): EntryForm => ({
  labels,
  rule: { ...rule, optional: true },
  ...rest,
});
const COUNT = { min: 1 };
const SIZE = { min: 0.001, decimals: true };
const range = (noun: string): EntryForm => form([`First ${noun}`, `Last ${noun}`], {});
const byte = (title: string): EntryForm => form([`${title} byte`], { min: 1, max: TRACE_HEADER_BYTES - 1 });

export const cornerEntries = (at: number): CornerEntry[] => [`corner${at}Position`, `corner${at}Cell`];
const CORNERS = Array.from({ length: MOST_CORNERS }, (_, at) => cornerEntries(at));

const VALUE_FORMS: Record<Exclude<Entry, CornerEntry>, EntryForm> = {
  inlines: range('inline'),
  inlineStep: form(['Inline step'], COUNT),
  crosslines: range('crossline'),
  crosslineStep: form(['Crossline step'], COUNT),
  cdps: range('CDP'),
  cdpStep: form(['CDP step'], COUNT),
  records: range('record'),
  recordStep: form(['Record step'], COUNT),
  sampleIntervalUs: form(['Sample interval'], SIZE, { isVertical: true, scale: 1000 }),
  recordLengthMs: form(['Record length'], SIZE, { isVertical: true }),
  samplesPerTrace: form(['Samples per trace'], COUNT),
  traceCount: form(['Trace count'], COUNT),
  formatCode: form(['Format code'], COUNT),
  binSize: form(['Bin size', 'By'], SIZE),
  azimuthDeg: form(['Azimuth (°)'], { min: 0, max: 360, decimals: true }),
  cornerTolerance: form(['Corner tolerance'], SIZE),
  inlineByte: byte('Inline'),
  crosslineByte: byte('Crossline'),
  xByte: byte('X'),
  yByte: byte('Y'),
};

export const FORMS = {
  ...VALUE_FORMS,
  ...Object.fromEntries(
    CORNERS.flatMap(([position, cell], at) => [
      [position, form([`Corner ${at + 1} X`, `Corner ${at + 1} Y`], { decimals: true })],
      [cell, form([`Corner ${at + 1} inline`, `Corner ${at + 1} crossline`], {})],
    ]),
  ),
} as Record<Entry, EntryForm>;

const ENTRIES = Object.keys(FORMS) as Entry[];

export const isTyped = ({ texts }: Draft, entry: Entry): boolean =>
  !!texts[entry]?.some((text) => text.trim());

export function draftOf(expected: Expected): Draft {
  const values: Partial<Record<Entry, number | number[]>> = { ...(expected as object) };
  expected.corners?.forEach(({ position, cell }, at) => {
    const [positionEntry, cellEntry] = cornerEntries(at);
    [values[positionEntry], values[cellEntry]] = [position, cell];
  });
  const texts = ENTRIES.flatMap((entry) => {
    const { scale = 1, rule } = FORMS[entry];
    // A header writes the step of a descending range with a minus.
    const write = (value: number): string => formatValue((rule.min ? Math.abs(value) : value) / scale);
    return values[entry] === undefined ? [] : [[entry, [values[entry]].flat().map(write)]];
  });
  return { texts: Object.fromEntries(texts), verticalUnit: verticalUnitOf(expected) };
}

/** Takes from `source` what the draft lacks, so that nothing typed is lost. */
export function fillDraft(draft: Draft, source: Expected): { draft: Draft; filled: number } {
  const offered = draftOf(source);
  const isVertical = (entry: Entry): boolean => !!FORMS[entry].isVertical;
  const hasUnit = ENTRIES.filter(isVertical).some((entry) => isTyped(draft, entry));
  const hasCorners = CORNERS.flat().some((entry) => isTyped(draft, entry));
  const taken = ENTRIES.filter(
    (entry) =>
      isTyped(offered, entry) &&
      !isTyped(draft, entry) &&
      !(hasUnit && isVertical(entry) && offered.verticalUnit !== draft.verticalUnit) &&
      !(hasCorners && !(entry in VALUE_FORMS)),
  );
  const texts = {
    ...draft.texts,
    ...Object.fromEntries(taken.map((entry) => [entry, offered.texts[entry]])),
  };
  const { verticalUnit } = taken.some(isVertical) ? offered : draft;
  return { draft: { texts, verticalUnit }, filled: taken.filter((entry) => !entry.endsWith('Cell')).length };
}

export interface ReadDraft {
  /** Whole only while there are no problems. */
  expected: Expected;
  /** For each entry that has any, the problem with each of its numbers. */
  problems: Partial<Record<Entry, (string | undefined)[]>>;
}

export function readDraft(draft: Draft): ReadDraft {
  const values: Partial<Record<Entry, number | number[]>> = {};
  const problems: ReadDraft['problems'] = {};
  const placed = CORNERS.filter(([, cell]) => isTyped(draft, cell)).map(([position]): Entry => position);
  for (const entry of ENTRIES.filter((one) => isTyped(draft, one) || placed.includes(one))) {
    const { labels, rule, scale = 1 } = FORMS[entry];
    const readings = labels.map((_, at) => readNumber(draft.texts[entry]?.[at] ?? '', rule));
    const refusals = readings.map(({ value, problem }) => {
      if (value === undefined) return problem ?? (labels.length > 1 ? 'Enter this too.' : 'Enter a number.');
      return entry === 'formatCode' && !SAMPLE_FORMATS[value] ? 'SEG-Y has no such format.' : undefined;
    });
    const numbers = readings.map(({ value = NaN }) => Number(formatValue(value * scale)));
    if (refusals.some(Boolean)) problems[entry] = refusals;
    else values[entry] = numbers.length > 1 ? numbers : numbers[0];
  }
  const corners = CORNERS.filter(([position]) => values[position]).map(
    ([position, cell]) => ({ position: values[position], cell: values[cell] }) as Corner,
  );
  const plain = Object.fromEntries(Object.entries(values).filter(([entry]) => entry in VALUE_FORMS));
  return { expected: { ...plain, corners, verticalUnit: draft.verticalUnit }, problems };
}
