import { decodeSamples, locationAt } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

import type { Section } from './openSection';
import { readSamples } from './readRuns';
import { rowAt } from './viewport';

export interface ProbedSample {
  /** Counted from 0 in its trace. */
  index: number;
  time: number;
  /** As stored: before any gain, and perhaps not a number. */
  amplitude: number;
}

/** A difference's nearest value, with no filter or gain. Its index is that of A's nearest sample. */
async function probeDifference(section: Section, column: number, time: number): Promise<ProbedSample | null> {
  const { startRows, rowsPerSample, topTime, interval } = section;
  const own = Math.round(rowAt(section, time) - startRows[column]);
  const fromRow = own + Math.round(startRows[column]);
  if (fromRow < 0 || fromRow >= section.rows) return null;
  const region = {
    fromColumn: column,
    toColumn: column + 1,
    columnStep: 1,
    fromRow,
    toRow: fromRow + 1,
    rowStep: 1,
  };
  const [values] = await readSamples({ section, agcWindowMs: null }, region, createJob());
  if (!values) return null;
  return {
    index: Math.round(section.overlaps![column].firstSample + own / rowsPerSample[column]),
    time: topTime + (startRows[column] + own) * interval,
    amplitude: values[0],
  };
}

/** The sample of a column's trace that is nearest to a time, or null beyond the trace's ends. */
export async function probeSample(
  section: Section,
  column: number,
  time: number,
): Promise<ProbedSample | null> {
  if (section.minus) return probeDifference(section, column, time);
  const { segy, locations, startRows, rowsPerSample, topTime, interval } = section;
  const { samplesStart, sampleCount } = locationAt(locations, column);
  const index = Math.floor((rowAt(section, time) - startRows[column]) / rowsPerSample[column] + 0.5);
  if (index < 0 || index >= sampleCount) return null;

  const size = segy.layout.bytesPerSample;
  const value = new Float64Array(1);
  decodeSamples(viewOf(await segy.source.read(samplesStart + index * size, size)), 0, 1, segy.layout, value);
  return {
    index,
    time: topTime + (startRows[column] + index * rowsPerSample[column]) * interval,
    amplitude: value[0],
  };
}
