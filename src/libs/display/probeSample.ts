import { decodeSamples, locationAt } from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';

import type { Section } from './openSection';
import { rowAt } from './viewport';

export interface ProbedSample {
  /** Counted from 0 in its trace. */
  index: number;
  time: number;
  /** As stored: before any gain, and perhaps not a number. */
  amplitude: number;
}

/** The sample of a column's trace that is nearest to a time, or null beyond the trace's ends. */
export async function probeSample(
  section: Section,
  column: number,
  time: number,
): Promise<ProbedSample | null> {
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
