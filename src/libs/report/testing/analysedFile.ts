import { analyse } from '@/src/libs/qc';
import { DEFAULT_MAPPING } from '@/src/libs/segy';
import { stackBytes } from '@/src/libs/segy/testing';
import { memorySource } from '@/src/utils/byteSource';
import { createJob } from '@/src/utils/job';

export async function analysedFile(spec = {}, mapping = DEFAULT_MAPPING) {
  return { ...(await analyse(memorySource(stackBytes(spec)), mapping, createJob())), mapping };
}

/** As if the file went on past the traces that were scanned. */
export function pastTheBound(file) {
  return { ...file, segy: { ...file.segy, layout: { ...file.segy.layout, traceCount: 300_000 } } };
}
