import { analyse } from '@/src/libs/qc';
import { DEFAULT_MAPPING } from '@/src/libs/segy';
import { binHeader, surveyBins, writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

/** One trace for each bin of a grid of 6 inlines from 100 by 8 crosslines from 200. */
export const stackTraces = (grid = {}) => surveyBins(grid).map((bin) => ({ header: binHeader(bin) }));

export const stackBytes = (spec = {}) => writeSegy({ samplesPerTrace: 10, traces: stackTraces(), ...spec });

export async function analysedFile(spec = {}, mapping = DEFAULT_MAPPING) {
  const bytes = stackBytes(spec);
  const source = {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
  return { ...(await analyse(source, mapping, createJob())), mapping };
}

/** As if the file went on past the traces that were scanned. */
export function pastTheBound(file) {
  return { ...file, segy: { ...file.segy, layout: { ...file.segy.layout, traceCount: 300_000 } } };
}
