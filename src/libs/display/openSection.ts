import {
  type HeaderBlock,
  knownHeaderBytes,
  locateTrace,
  recordingDelayMs,
  type Segy,
  traceStart,
} from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { type DisplaySettings, MAX_SAMPLES } from './displaySettings';
import { labelColumns, type ColumnLabels } from './labelColumns';
import { GAP, tracesOfLine } from './lines';
import { readRanges } from './readRanges';
import type { SectionFile } from './SectionFile';

export type Selection = Pick<DisplaySettings, 'line' | 'firstTrace' | 'traceWindow' | 'firstTime'>;

/** The part of a file that is drawn at once: a column for each trace, and a row for each step in time. */
export interface Section extends ColumnLabels {
  segy: Segy;
  line: Selection['line'];
  /** The trace in each column, or `GAP`. */
  traces: number[];
  /** The first column's place among the `totalColumns` of the file or the line. */
  firstColumn: number;
  totalColumns: number;
  /** The row of each trace's first sample. It is fractional where delays differ by part of a sample. */
  startRows: number[];
  rows: number;
  /** The first row's place among the `totalRows` that these traces reach. */
  firstRow: number;
  totalRows: number;
  /** A file with no sample interval is drawn against sample number, which then stands for time throughout. */
  timeUnit: 'ms' | 'sample';
  topTime: number;
  interval: number;
}

function selectTraces(
  file: SectionFile,
  { line, firstTrace, traceWindow }: Selection,
  linked: SectionFile[],
) {
  const all = line && tracesOfLine(file, line, linked);
  const totalColumns = all ? all.length : file.segy.layout.traceCount;
  const length = Math.max(0, Math.min(traceWindow, totalColumns - firstTrace));
  const traces = Array.from({ length }, (_, column) =>
    all ? all[firstTrace + column] : firstTrace + column,
  );
  return { traces, totalColumns };
}

/** A header for each column. A gap's is all zeros. */
async function readColumnHeaders(segy: Segy, traces: number[], job: Job): Promise<HeaderBlock> {
  const { byteOrder, hasExtension } = segy.layout;
  const stride = knownHeaderBytes(segy.layout);
  const bytes = new Uint8Array(traces.length * stride);
  const ranges = traces.map((trace) => {
    const start = trace === GAP ? 0 : traceStart(segy, trace);
    return { start, end: trace === GAP ? 0 : start + stride };
  });
  await readRanges(segy.source, ranges, job, (column, block, at) =>
    bytes.set(block.subarray(at, at + stride), column * stride),
  );
  return { bytes, stride, count: traces.length, little: byteOrder === 'little', hasExtension };
}

/** Chooses the traces and reads their headers, but no sample. Along a line, `linked` files share columns. */
export async function openSection(
  file: SectionFile,
  selection: Selection,
  job: Job,
  linked = [file],
): Promise<Section> {
  const { segy } = file;
  const { traces, totalColumns } = selectTraces(file, selection, linked);
  await job.checkpoint();
  const headers = await readColumnHeaders(segy, traces, job);
  const view = viewOf(headers.bytes);

  const isTimed = segy.layout.sampleIntervalUs > 0;
  const interval = isTimed ? segy.layout.sampleIntervalUs / 1000 : 1;
  const delays = traces.map((_, column) =>
    isTimed ? recordingDelayMs(view, column * headers.stride, segy.layout) : 1,
  );
  let earliest = Infinity;
  let latest = -Infinity;
  traces.forEach((trace, column) => {
    if (trace === GAP) return;
    earliest = Math.min(earliest, delays[column]);
    latest = Math.max(latest, delays[column] + locateTrace(segy, trace).sampleCount * interval);
  });
  if (earliest > latest) earliest = latest = 0;

  const totalRows = Math.round((latest - earliest) / interval);
  const rows = Math.min(totalRows, MAX_SAMPLES);
  const wantedRow = Math.round(((selection.firstTime ?? earliest) - earliest) / interval);
  const firstRow = Math.max(0, Math.min(wantedRow, totalRows - rows));
  return {
    ...labelColumns(headers, traces, file.mapping, selection.line),
    segy,
    line: selection.line,
    traces,
    firstColumn: selection.firstTrace,
    totalColumns,
    startRows: delays.map((delay) => (delay - earliest) / interval - firstRow),
    rows,
    firstRow,
    totalRows,
    timeUnit: isTimed ? 'ms' : 'sample',
    topTime: earliest + firstRow * interval,
    interval,
  };
}
