import { decodeSamples, locationAt } from '@/src/libs/segy';
import {
  balance,
  type Band,
  bandPass,
  interpolate,
  resample,
  settlingSamples,
  SINC_REACH,
} from '@/src/libs/signal';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { type ByteRange, forEachListedRange } from '@/src/utils/readBlocks';

import { applyAgc } from './applyAgc';
import { MAX_SAMPLES } from './displaySettings';
import { rowsOfTrace, type Section } from './openSection';
import { hasCodes, NATIVE_FLOAT, type SampleFormat, type SampleRun } from './sampleCodes';

/** Every `columnStep`th column and `rowStep`th row of a rectangle of a section, the ends left out. */
export interface Region {
  fromColumn: number;
  toColumn: number;
  columnStep: number;
  fromRow: number;
  toRow: number;
  rowStep: number;
}

/** The settings that change a section's samples, in the order in which they apply. */
export interface Processing {
  bandPass?: Band | null;
  balanced?: boolean;
  agcWindowMs: number | null;
}

export interface GainedSection extends Processing {
  section: Section;
}

/** Samples that need no work are handed on as they are stored, if the reader `takes` that format. */
export function runFormat(gained: GainedSection, rowStep: number, takes = hasCodes): SampleFormat {
  const { segy, rowsPerSample, overlaps } = gained.section;
  const needsWork =
    gained.agcWindowMs !== null || gained.bandPass || gained.balanced || rowStep > 1 || overlaps;
  const isStored = !needsWork && takes(segy.layout) && rowsPerSample.every((rows) => rows === 1);
  return isStored ? segy.layout : NATIVE_FLOAT;
}

/** The bytes to read for some rows of a trace, and the way from them to those rows' values. */
interface Reading extends ByteRange {
  decode(view: DataView, at: number): Float32Array;
}

/** `count` rows of a column's trace, `step` apart from its own row `first`. */
function plainReading(
  { section }: GainedSection,
  column: number,
  first: number,
  count: number,
  step: number,
): Reading {
  const { layout } = section.segy;
  const start = section.locations.samplesStart[column] + first * layout.bytesPerSample;
  return {
    start,
    end: start + ((count - 1) * step + 1) * layout.bytesPerSample,
    decode(view, at) {
      const samples = new Float32Array(count);
      decodeSamples(view, at, count, layout, samples, step);
      return samples;
    },
  };
}

/**
 * The same, filtered, balanced and brought to the section's interval. That is done to all of the trace that the section
 * holds, whatever rows are asked for, so that a sample has the same value in every tile.
 */
function processedReading(
  gained: GainedSection,
  column: number,
  first: number,
  count: number,
  step: number,
): Reading {
  const { section, bandPass: band, balanced, agcWindowMs } = gained;
  const stretch = section.rowsPerSample[column];
  const overlap = section.overlaps?.[column];
  const firstSample = overlap?.firstSample ?? 0;
  const interval = section.interval * stretch;
  const reach = Math.min(MAX_SAMPLES, band ? settlingSamples(band, interval) : 0) + SINC_REACH;
  // AGC's rows beyond the section's ends are asked for too.
  const agcRows =
    agcWindowMs === null ? 0 : agcWindowMs / section.interval + 2 * Math.ceil(section.rows / 500);
  const top = -section.startRows[column];
  // An unfiltered difference needs no more than the rows that are asked for.
  const [fromRow, toRow] =
    overlap && !band && !balanced
      ? [first, first + count * step]
      : [top - agcRows, top + section.rows + agcRows];
  const from = Math.max(0, Math.floor(firstSample + fromRow / stretch) - reach);
  const to = Math.ceil(firstSample + toRow / stretch) + reach;
  const length = Math.min(section.locations.sampleCount[column], to) - from;
  const stored = plainReading(gained, column, from, length, 1);
  return {
    ...stored,
    decode(view, at) {
      const samples = stored.decode(view, at);
      for (let index = 0; index < length; index++) if (samples[index] * 0 !== 0) samples[index] = 0;
      if (band) bandPass(samples, band, interval);
      if (balanced) balance(samples);
      if (overlap) return interpolate(samples, firstSample + first / stretch - from, step / stretch, count);
      if (stretch !== 1) return resample(samples, first / stretch - from, step / stretch, count);
      if (step === 1) return samples.subarray(first - from, first - from + count);
      const picked = new Float32Array(count);
      for (let index = 0; index < count; index++) picked[index] = samples[first - from + index * step];
      return picked;
    },
  };
}

/** How many of every `rowStep`th row AGC takes on either side of a sample: none if it is off. */
export function agcHalfOf({ section, agcWindowMs }: GainedSection, rowStep: number): number {
  return agcWindowMs === null ? 0 : Math.max(1, Math.round(agcWindowMs / section.interval / rowStep / 2));
}

/** Visits each trace's processed samples in a region, with the trace's place in the region and their first row. */
export async function readRuns(
  gained: GainedSection,
  region: Region,
  job: Job,
  visit: (place: number, run: SampleRun, firstRow: number) => void,
  format: SampleFormat = runFormat(gained, region.rowStep),
): Promise<void> {
  const { section } = gained;
  const { fromColumn, toColumn, columnStep, fromRow, toRow, rowStep } = region;
  const { segy, locations, startRows, rowsPerSample, overlaps, minus } = section;
  const subtracted = minus && (await readSamples({ ...gained, section: minus }, region, job));
  const half = agcHalfOf(gained, rowStep);

  function pieceOf(column: number) {
    const rows =
      overlaps?.[column].rows ??
      rowsOfTrace(locationAt(locations, column).sampleCount, rowsPerSample[column]);
    const shift = Math.round(startRows[column]);
    const from = Math.max(0, fromRow - shift);
    const count = Math.ceil((Math.min(rows, toRow - shift) - from) / rowStep);
    // AGC looks beyond the region, so that a sample has the same value wherever the trace is cut.
    const before = Math.min(half, Math.floor(from / rowStep));
    const total = before + Math.min(count + half, Math.ceil((rows - from) / rowStep));
    const isPlain = !gained.bandPass && !gained.balanced && !overlaps && rowsPerSample[column] === 1;
    const read = isPlain ? plainReading : processedReading;
    const { start, end, decode } = read(gained, column, from - before * rowStep, total, rowStep);
    return { start, end: count > 0 ? end : start, decode, before, count, firstRow: startRows[column] + from };
  }
  const length = Math.ceil((toColumn - fromColumn) / columnStep);
  const pieces = Array.from({ length }, (_, place) => pieceOf(fromColumn + place * columnStep));

  await forEachListedRange(segy.source, pieces, job, (place, block, at) => {
    const { decode, before, count, firstRow } = pieces[place];
    if (format !== NATIVE_FLOAT)
      return visit(
        place,
        { bytes: block.subarray(at, at + count * format.bytesPerSample), format },
        firstRow,
      );
    const samples = decode(viewOf(block), at);
    const values = half > 0 ? applyAgc(samples, half) : samples;
    if (subtracted)
      for (let row = 0, other = subtracted[place]; row < count; row++) values[before + row] -= other[row];
    const { buffer, byteOffset } = values;
    visit(place, { bytes: new Uint8Array(buffer, byteOffset + 4 * before, 4 * count), format }, firstRow);
  });
}

/** The processed samples of each trace that has any in a region, by the trace's place in it. */
export async function readSamples(gained: GainedSection, region: Region, job: Job): Promise<Float32Array[]> {
  const traces: Float32Array[] = [];
  await readRuns(gained, region, job, (place, { bytes, format }) => {
    traces[place] = new Float32Array(bytes.length / format.bytesPerSample);
    decodeSamples(viewOf(bytes), 0, traces[place].length, format, traces[place]);
  });
  return traces;
}
