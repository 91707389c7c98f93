import { type Key } from '@/src/libs/geometry';
import {
  locateTraces,
  type Locations,
  readHeaders,
  recordingDelayMs,
  type Segy,
  type VerticalUnit,
  verticalUnitOf,
} from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { type DisplaySettings, MAX_SAMPLES } from './displaySettings';
import { labelColumns, type ColumnLabels } from './labelColumns';
import { columnsOfLine, findLine, type FoundLine, GAP } from './lines';
import type { SectionFile } from './SectionFile';

export type Selection = Pick<DisplaySettings, 'line' | 'firstTrace' | 'traceWindow' | 'firstTime'>;

/** The part of a file that is drawn at once: a column for each trace, and a row for each step in time. */
export interface Section extends ColumnLabels {
  segy: Segy;
  line: Selection['line'];
  /** The key that changes along the line, and the nearest lines below and above it. */
  along: Key | null;
  neighbours: FoundLine['neighbours'];
  /** The trace in each column, or `GAP`, and where it lies in the file. */
  traces: number[];
  locations: Locations;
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
  timeUnit: VerticalUnit | 'sample';
  topTime: number;
  interval: number;
}

async function selectTraces(
  file: SectionFile,
  { line, firstTrace, traceWindow }: Selection,
  linked: SectionFile[],
  job: Job,
) {
  const lines: (FoundLine | null)[] = [];
  for (const each of line ? linked : []) lines.push(await findLine(each, line!, job));
  const own = lines[linked.indexOf(file)] ?? null;
  const all = line && columnsOfLine(own, lines);
  const totalColumns = all ? all.length : file.segy.layout.traceCount;
  const length = Math.max(0, Math.min(traceWindow, totalColumns - firstTrace));
  const traces = Array.from({ length }, (_, column) =>
    all ? all[firstTrace + column] : firstTrace + column,
  );
  return { traces, totalColumns, along: own?.along.key ?? null, neighbours: own?.neighbours ?? [null, null] };
}

/** Chooses the traces and reads their headers, but no sample. Along a line, `linked` files share columns. */
export async function openSection(
  file: SectionFile,
  selection: Selection,
  job: Job,
  linked = [file],
): Promise<Section> {
  const { segy } = file;
  const { traces, totalColumns, along, neighbours } = await selectTraces(file, selection, linked, job);
  await job.checkpoint();
  const headers = await readHeaders(segy, traces, job);
  const locations = await locateTraces(segy, traces);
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
    latest = Math.max(latest, delays[column] + locations.sampleCount[column] * interval);
  });
  if (earliest > latest) earliest = latest = 0;

  const totalRows = Math.round((latest - earliest) / interval);
  const rows = Math.min(totalRows, MAX_SAMPLES);
  const wantedRow = Math.round(((selection.firstTime ?? earliest) - earliest) / interval);
  const firstRow = Math.max(0, Math.min(wantedRow, totalRows - rows));
  return {
    ...labelColumns(headers, traces, file.options.mapping, along),
    segy,
    line: selection.line,
    along,
    neighbours,
    traces,
    locations,
    firstColumn: selection.firstTrace,
    totalColumns,
    startRows: delays.map((delay) => (delay - earliest) / interval - firstRow),
    rows,
    firstRow,
    totalRows,
    timeUnit: isTimed ? verticalUnitOf(segy.layout) : 'sample',
    topTime: earliest + firstRow * interval,
    interval,
  };
}
