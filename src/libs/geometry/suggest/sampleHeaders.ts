import {
  type ByteMapping,
  type FieldMapping,
  type HeaderBlock,
  type Inventory,
  positionOf,
  readColumn,
  readHeaderBlock,
  readInventory,
  scannedCount,
  type Segy,
  TRACE_HEADER_BYTES,
} from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { dataTraces } from '../dataTraces';

/** Runs of neighbouring trace headers from all through the file, without the auxiliary traces. */
export interface HeaderSample {
  traces: Inventory;
  /** How many of the scanned traces each sampled one stands for. */
  weight: number;
  column(field: FieldMapping): Float64Array;
}

const RUNS = 32;
const RUN_LENGTH = 48;

function runsOf(count: number): [first: number, end: number][] {
  if (count <= RUNS * RUN_LENGTH) return [[0, count]];
  const starts = spreadIndexes(Math.floor(count / RUN_LENGTH), RUNS);
  return starts.map((run) => [run * RUN_LENGTH, (run + 1) * RUN_LENGTH]);
}

export async function sampleHeaders(segy: Segy, mapping: ByteMapping, job: Job): Promise<HeaderSample> {
  const runs = runsOf(scannedCount(segy));
  const count = runs.reduce((sum, [first, end]) => sum + end - first, 0);
  const little = segy.layout.byteOrder === 'little';
  const block: HeaderBlock = {
    bytes: new Uint8Array(count * TRACE_HEADER_BYTES),
    stride: TRACE_HEADER_BYTES,
    count,
    little,
    hasExtension: false,
  };

  let filled = 0;
  for (const [start, end] of runs) {
    for (let first = start; first < end;) {
      const { bytes, stride, count: read } = await readHeaderBlock(segy, first, end);
      for (let at = 0; at < read * stride; at += stride) {
        block.bytes.set(bytes.subarray(at, at + TRACE_HEADER_BYTES), TRACE_HEADER_BYTES * filled++);
      }
      first += read;
      await job.checkpoint();
    }
  }

  const traces = await dataTraces(readInventory(block, mapping), job);
  return {
    traces,
    weight: scannedCount(segy) / count,
    column(field) {
      const values = new Float64Array(count);
      readColumn(block, positionOf(field), values);
      if (traces.count === count) return values;
      return values.map((_, index) => values[traces.traceIndexOf(index)]).subarray(0, traces.count);
    },
  };
}
