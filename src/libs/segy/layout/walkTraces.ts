import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';
import { BLOCK_BYTES, type ByteRange, readBlocks, WIDEST_GAP } from '@/src/utils/readBlocks';

import { afterStandardHeader, EXTENSION_FIELDS } from '../fields/extensionFields';
import { TRACE_FIELDS } from '../fields/traceFields';
import { INVENTORY_BOUND, TRACE_HEADER_BYTES } from '../sizes';
import { statedSamples } from '../traceTiming';
import { type TraceArrangement, knownHeaderBytes } from './Layout';

/** Where each trace lies in a file whose traces differ in length. */
export interface TraceTable {
  /** One more than there are traces: the last entry is where the last trace ends. */
  starts: Float64Array;
  sampleCounts: Float64Array;
}

const TRACES_PER_STEP = 4096;
const SAMPLES = TRACE_FIELDS.samples.start - 1;
const OWN_EXTRA_HEADERS = afterStandardHeader(EXTENSION_FIELDS.extraHeaders).start - 1;

/** Steps from trace to trace by the length that each states, up to `most` whole traces. */
export async function walkTraces(
  source: ByteSource,
  framing: TraceArrangement,
  job: Job,
  most: number = INVENTORY_BOUND,
): Promise<TraceTable> {
  const { dataEnd, hasExtension, bytesPerSample } = framing;
  const little = framing.byteOrder === 'little';
  const headerBytes = knownHeaderBytes(framing);
  const capacity = Math.min(most, Math.floor((dataEnd - framing.firstTraceOffset) / TRACE_HEADER_BYTES));
  const starts = new Float64Array(capacity + 1);
  const sampleCounts = new Float64Array(capacity);
  let count = 0;
  let position = framing.firstTraceOffset;
  let length = Infinity;
  let end = dataEnd;

  function* plan(): Generator<ByteRange> {
    while (count < capacity && position + headerBytes <= end)
      yield {
        start: position,
        end: Math.min(
          end,
          position + (length < WIDEST_GAP ? Math.min(BLOCK_BYTES, TRACES_PER_STEP * length) : headerBytes),
        ),
      };
  }

  async function stepThrough(block: Uint8Array, { start: blockStart }: ByteRange): Promise<void> {
    const view = viewOf(block);
    const lastHeaderAt = Math.min(view.byteLength, end - blockStart) - headerBytes;
    for (let at = 0; at <= lastHeaderAt && count < capacity; at = position - blockStart) {
      const stated = hasExtension ? statedSamples(view, at, framing) : view.getUint16(at + SAMPLES, little);
      const samples = stated || framing.samplesPerTrace;
      const extraHeaders =
        (hasExtension && view.getUint16(at + OWN_EXTRA_HEADERS, little)) || framing.extraHeaders;
      length = TRACE_HEADER_BYTES * (1 + extraHeaders) + samples * bytesPerSample;
      if (position + length > end) {
        end = position;
        break;
      }
      starts[count] = position;
      sampleCounts[count++] = samples;
      position += length;
    }
    await job.checkpoint(Math.max(count / most, position / dataEnd));
  }
  await readBlocks(source, plan(), job, stepThrough, 1);
  starts[count] = position;
  return firstTraces({ starts, sampleCounts }, count);
}

export function firstTraces({ starts, sampleCounts }: TraceTable, count: number): TraceTable {
  return { starts: starts.slice(0, count + 1), sampleCounts: sampleCounts.slice(0, count) };
}
