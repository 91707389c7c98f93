import { max, min } from 'd3-array';

import {
  type HeaderBlock,
  intervalOfTraces,
  locateTraces,
  type Locations,
  readHeaders,
  recordingDelayMs,
  type Segy,
  statedInterval,
  type VerticalUnit,
  verticalUnitOf,
} from '@/src/libs/segy';
import { viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { type DisplaySettings, MAX_SAMPLES } from './displaySettings';
import { labelColumns, type ColumnLabels } from './labelColumns';
import { GAP } from './lines';
import type { SectionFile } from './SectionFile';
import { type SelectedTraces, selectTraces, type TraceSelection } from './selectTraces';
import { type TimeSpan, usualSpan } from './timeSpan';

export type Selection = TraceSelection & Pick<DisplaySettings, 'firstTime'>;

/** The part of a file that is drawn at once: a column for each trace, and a row for each step in time. */
export interface Section extends SelectedTraces, ColumnLabels {
  segy: Segy;
  /** Where each column's trace lies in the file. */
  locations: Locations;
  /** The row of each trace's first sample. It is fractional where delays differ by part of a sample. */
  startRows: number[];
  /** The rows from one of a trace's samples to its next: 1 unless it has an interval of its own. */
  rowsPerSample: number[];
  rows: number;
  /** The first row's place among the `totalRows` that these traces reach. */
  firstRow: number;
  totalRows: number;
  /** The times that hold all the traces but the strays. */
  usualTimes: TimeSpan;
  /** A file with no sample interval is drawn against sample number, which then stands for time throughout. */
  timeUnit: VerticalUnit | 'sample';
  topTime: number;
  interval: number;
  /** In a difference: the rows that each trace shares with its partner, and the place among its samples of the first. */
  overlaps?: { firstSample: number; rows: number }[];
  /** What is subtracted from it. That has the same rows and the same gaps. */
  minus?: Section;
}

/** What most traces state is not a trace's own: the file's interval, which the user can set, stands for it. */
async function stretchesOf(segy: Segy, { bytes, stride, count }: HeaderBlock): Promise<number[]> {
  const { layout } = segy;
  const view = viewOf(bytes);
  const stated = Array.from({ length: count }, (_, column) => statedInterval(view, column * stride, layout));
  const differs = (interval: number): boolean =>
    interval > 0 && layout.sampleIntervalUs > 0 && interval !== layout.sampleIntervalUs;
  const usual = stated.some(differs) ? await intervalOfTraces(segy) : 0;
  return stated.map((own) => (differs(own) && own !== usual ? own / layout.sampleIntervalUs : 1));
}

/** Chooses the traces and reads their headers, but no sample. Along a line, `linked` files share columns. */
export async function openSection(
  file: SectionFile,
  selection: Selection,
  job: Job,
  linked = [file],
): Promise<Section> {
  const { segy } = file;
  const selected = await selectTraces(file, selection, linked, job);
  const { traces } = selected;
  await job.checkpoint();
  const headers = await readHeaders(segy, traces, job);
  const locations = await locateTraces(segy, traces);
  const rowsPerSample = await stretchesOf(segy, headers);
  const view = viewOf(headers.bytes);

  const isTimed = segy.layout.sampleIntervalUs > 0;
  const interval = isTimed ? segy.layout.sampleIntervalUs / 1000 : 1;
  const delays = traces.map((_, column) =>
    isTimed ? recordingDelayMs(view, column * headers.stride, segy.layout) : 1,
  );
  const spans = delays.flatMap((top, column) => {
    const length = rowsOfTrace(locations.sampleCount[column], rowsPerSample[column]);
    return traces[column] === GAP ? [] : { top, bottom: top + length * interval };
  });
  const earliest = min(spans, ({ top }) => top) ?? 0;
  const latest = max(spans, ({ bottom }) => bottom) ?? 0;
  const usualTimes = usualSpan(spans);

  const totalRows = Math.round((latest - earliest) / interval);
  const rows = Math.min(totalRows, MAX_SAMPLES);
  const wantedRow = Math.round(((selection.firstTime ?? usualTimes.top) - earliest) / interval);
  const firstRow = Math.max(0, Math.min(wantedRow, totalRows - rows));
  return {
    ...selected,
    ...labelColumns(headers, traces, file.options.mapping, selected.along),
    segy,
    locations,
    startRows: delays.map((delay) => (delay - earliest) / interval - firstRow),
    rowsPerSample,
    rows,
    firstRow,
    totalRows,
    usualTimes,
    timeUnit: isTimed ? verticalUnitOf(segy.layout) : 'sample',
    topTime: earliest + firstRow * interval,
    interval,
  };
}

export function rowsOfTrace(sampleCount: number, rowsPerSample: number): number {
  return sampleCount && Math.floor((sampleCount - 1) * rowsPerSample + 1e-6) + 1;
}
