import { decodeSamples, locationAt } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { forEachListedRange } from '@/src/utils/readBlocks';

import { applyAgc } from './applyAgc';
import type { Section } from './openSection';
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

/** A section and the one setting that changes its samples. */
export interface GainedSection {
  section: Section;
  agcWindowMs: number | null;
}

/** Samples that need no work are handed on as they are stored. */
export function runFormat({ section, agcWindowMs }: GainedSection, rowStep: number): SampleFormat {
  const { layout } = section.segy;
  return agcWindowMs === null && rowStep === 1 && hasCodes(layout) ? layout : NATIVE_FLOAT;
}

/** Visits each trace's samples in a region, after AGC, with the trace's place in the region and their first row. */
export async function readRuns(
  gained: GainedSection,
  { fromColumn, toColumn, columnStep, fromRow, toRow, rowStep }: Region,
  job: Job,
  visit: (place: number, run: SampleRun, firstRow: number) => void,
): Promise<void> {
  const { section, agcWindowMs } = gained;
  const { segy, locations, startRows, interval } = section;
  const size = segy.layout.bytesPerSample;
  const format = runFormat(gained, rowStep);
  const half = agcWindowMs === null ? 0 : Math.max(1, Math.round(agcWindowMs / interval / rowStep / 2));

  function pieceOf(column: number) {
    const { samplesStart, sampleCount } = locationAt(locations, column);
    const shift = Math.round(startRows[column]);
    const from = Math.max(0, fromRow - shift);
    const count = Math.ceil((Math.min(sampleCount, toRow - shift) - from) / rowStep);
    // AGC looks beyond the region, so that a sample has the same value wherever the trace is cut.
    const before = Math.min(half, Math.floor(from / rowStep));
    const total = before + Math.min(count + half, Math.ceil((sampleCount - from) / rowStep));
    const start = samplesStart + (from - before * rowStep) * size;
    const end = count > 0 ? start + ((total - 1) * rowStep + 1) * size : start;
    return { start, end, before, count, total, firstRow: startRows[column] + from };
  }
  const length = Math.ceil((toColumn - fromColumn) / columnStep);
  const pieces = Array.from({ length }, (_, place) => pieceOf(fromColumn + place * columnStep));

  await forEachListedRange(segy.source, pieces, job, (place, block, at) => {
    const { before, count, total, firstRow } = pieces[place];
    if (format !== NATIVE_FLOAT)
      return visit(place, { bytes: block.subarray(at, at + count * size), format }, firstRow);
    const samples = new Float32Array(total);
    decodeSamples(viewOf(block), at, total, segy.layout, samples, rowStep);
    const { buffer } = half > 0 ? applyAgc(samples, half) : samples;
    visit(place, { bytes: new Uint8Array(buffer, 4 * before, 4 * count), format }, firstRow);
  });
}
