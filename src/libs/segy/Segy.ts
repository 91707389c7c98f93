import type { ByteSource } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { chooseArrangement } from './layout/chooseArrangement';
import { completeLayout } from './layout/completeLayout';
import { findTraces } from './layout/findTraces';
import { fixedTraceStart, knownHeaderBytes, type Layout } from './layout/Layout';
import type { LayoutOverrides } from './layout/LayoutOverrides';
import type { TraceTable } from './layout/walkTraces';

/** A SEG-Y file whose traces can be found. */
export interface Segy {
  source: ByteSource;
  layout: Layout;
  /** Null when every trace has the same length. */
  traces: TraceTable | null;
}

export interface TraceLocation {
  /** Byte offsets of the trace header and of the first sample. */
  start: number;
  samplesStart: number;
  sampleCount: number;
}

/** Throws `NotSegyError` after a few small reads if the file is to be refused. */
export async function refuseUnlessSegy(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
): Promise<void> {
  await chooseArrangement(source, overrides, job);
}

/** Works out the file's layout, or throws `NotSegyError`. */
export async function openSegy(
  source: ByteSource,
  overrides: LayoutOverrides,
  job: Job,
  lengthsVary?: boolean,
): Promise<Segy> {
  const found = await findTraces(source, await chooseArrangement(source, overrides, job), job, lengthsVary);
  return { source, layout: await completeLayout(source, found), traces: found.traces };
}

export function traceStart({ layout, traces }: Omit<Segy, 'source'>, index: number): number {
  return traces ? traces.starts[index] : fixedTraceStart(layout, index);
}

export function locateTrace(segy: Omit<Segy, 'source'>, index: number): TraceLocation {
  const sampleCount = segy.traces ? segy.traces.sampleCounts[index] : segy.layout.samplesPerTrace;
  const samplesStart = traceStart(segy, index + 1) - sampleCount * segy.layout.bytesPerSample;
  return { start: traceStart(segy, index), samplesStart, sampleCount };
}

/** The trace's 240-byte header, followed by extension 1 where the file has it. */
export function readTraceHeader(segy: Segy, index: number): Promise<Uint8Array> {
  return segy.source.read(traceStart(segy, index), knownHeaderBytes(segy.layout));
}
