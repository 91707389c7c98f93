import { createTable, rowsAt } from '@/src/libs/columns';
import {
  createTraceMeter,
  readColumn,
  readHeaders,
  SAMPLE_COLUMNS,
  type TraceField,
  traceFieldsUnder,
} from '@/src/libs/segy';
import { extentOf } from '@/src/utils/extentOf';
import { formatValue } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';
import { median } from '@/src/utils/quantile';
import { forEachListedRange } from '@/src/utils/readBlocks';

import { formatAmplitude } from './captions';
import type { StripChoice } from './displaySettings';
import { GAP } from './lines';
import type { Section } from './openSection';
import type { SectionFile } from './SectionFile';

/** A bar above each trace of a section. */
export interface Strip {
  name: string;
  /** The least and greatest value, in words. */
  span: string;
  /** From 0 to 1 for each column. Only a gap, or a trace of zeros, has none. */
  heights: number[];
}

/** Beyond this much over the usual trace, the strongest would flatten all the rest. */
const MOST_LINEAR_RATIO = 20;
const LOWEST_BAR = 0.1;

/** Of whole traces as stored: from the sample checks where they have got so far, and otherwise measured in the same way. */
async function rmsOf({ samples }: SectionFile, section: Section, job: Job): Promise<Float64Array> {
  const { segy, traces, locations } = section;
  if (samples && traces.every((trace) => trace < samples.count))
    return (await rowsAt(samples, ['rms'], traces)).rms;

  const { samplesStart, sampleCount } = locations;
  const rows = createTable(SAMPLE_COLUMNS, traces.length);
  const { measure } = createTraceMeter(segy.layout);
  const ranges = Array.from(samplesStart, (start, column) => ({
    start,
    end: start + sampleCount[column] * segy.layout.bytesPerSample,
  }));
  await forEachListedRange(segy.source, ranges, job, (column, block, at) =>
    measure(block, at, sampleCount[column], rows, column),
  );
  return rows.rms;
}

const inGapsNaN = ({ traces }: Section, values: Float64Array): number[] =>
  traces.map((trace, column) => (trace === GAP ? NaN : values[column]));

function spanOf(values: number[], format: (value: number) => string): string {
  const { min, max } = extentOf(values);
  return format(min) === format(max) ? format(max) : `${format(min)} to ${format(max)}`;
}

/** From the least value to the greatest, so that small changes show. */
function stretched(values: number[]): number[] {
  const { min, max } = extentOf(values);
  const shareOf = (value: number): number => (max > min ? (value - min) / (max - min) : 0.5);
  return values.map((value) => (Number.isNaN(value) ? 0 : LOWEST_BAR + (1 - LOWEST_BAR) * shareOf(value)));
}

function rmsStrip(values: number[]): Strip {
  const live = values.map((rms) => rms || NaN);
  const { max } = extentOf(values);
  const isLog = max > MOST_LINEAR_RATIO * (median(live, Number) ?? Infinity);
  return {
    name: isLog ? 'Trace RMS, log' : 'Trace RMS',
    span: spanOf(values, formatAmplitude),
    heights: isLog ? stretched(live.map(Math.log)) : values.map((rms) => rms / max || 0),
  };
}

/** Each header field with its values, as stored, in a section's columns. */
async function readFields(file: SectionFile, section: Section, fields: TraceField[], job: Job) {
  const headers = await readHeaders(file.segy, section.traces, job);
  const values = new Float64Array(headers.count);
  return fields.map((field) => {
    readColumn(headers, field, values);
    return { field, values: inGapsNaN(section, values) };
  });
}

export async function readStrip(
  file: SectionFile,
  section: Section,
  choice: NonNullable<StripChoice>,
  job: Job,
): Promise<Strip> {
  // A new byte mapping may have taken the chosen field away.
  const chosen = traceFieldsUnder(file.options.mapping).find(({ start }) => start === choice);
  if (!chosen) return rmsStrip(inGapsNaN(section, await rmsOf(file, section, job)));
  const [{ values }] = await readFields(file, section, [chosen], job);
  return { name: chosen.name, span: spanOf(values, formatValue), heights: stretched(values) };
}

/** Every field that a strip can show: first those that vary in this section, then the constant, then the unset. */
export async function listStripFields(
  file: SectionFile,
  section: Section,
  job: Job,
): Promise<{ field: TraceField; span: string }[]> {
  const fields = await readFields(file, section, traceFieldsUnder(file.options.mapping), job);
  return fields
    .map(({ field, values }) => {
      const { min, max } = extentOf(values);
      return { field, span: spanOf(values, formatValue), rank: min < max ? 0 : max !== 0 ? 1 : 2 };
    })
    .sort((a, b) => a.rank - b.rank || a.field.start - b.field.start);
}
