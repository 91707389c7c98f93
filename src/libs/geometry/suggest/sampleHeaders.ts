import {
  type ByteMapping,
  createInventory,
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

import { isAuxiliary, isDead } from '../dataTraces';
import { lineRange } from '../lineRange';

/** Runs of neighbouring trace headers from all through the file, without the dead and auxiliary traces. */
export interface HeaderSample {
  traces: Inventory;
  /** How many of the scanned traces each sampled one stands for. */
  weight: number;
  /** The offsets from the least to the greatest at their own step, sampled or not. */
  possibleOffsets: number;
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

  const inventory = readInventory(block, mapping);
  // Dead traces often have blank headers, which would spoil every candidate alike.
  const isBlank = (trace: number): boolean =>
    !block.bytes.subarray(trace * TRACE_HEADER_BYTES, (trace + 1) * TRACE_HEADER_BYTES).some(Boolean);
  const all = spreadIndexes(count, count);
  const live = all.filter((trace) => {
    const traceId = inventory.traceId[trace];
    return traceId === 0 ? !isBlank(trace) : !isDead(traceId) && !isAuxiliary(traceId);
  });
  const kept = live.length > 0 ? live : all;
  const keep = (values: Float64Array): Float64Array =>
    kept.length === count ? values : Float64Array.from(kept, (trace) => values[trace]);
  const traces = createInventory(kept.length, (name) => keep(inventory[name]));
  return {
    traces,
    weight: scannedCount(segy) / count,
    possibleOffsets: (await lineRange(traces.offset, job)).count,
    column(field) {
      const values = new Float64Array(count);
      readColumn(block, positionOf(field), values);
      return keep(values);
    },
  };
}
