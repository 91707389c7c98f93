import type { Key } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { type DisplaySettings, type Line, MAX_TRACES } from './displaySettings';
import { columnsOfLine, findLine, type FoundLine, GAP } from './lines';
import { byOffset, wholeLine } from './matchLines';
import type { SectionFile } from './SectionFile';
import { type LineSteps, stepsFrom } from './stepLine';

export type TraceSelection = Pick<
  DisplaySettings,
  'line' | 'matchedBy' | 'firstTrace' | 'traceWindow' | 'everyNth'
>;

export interface SelectedTraces {
  line: Line | null;
  /** The key that changes along the line. A gather has none, nor has file order. */
  along: Key | null;
  steps: LineSteps | null;
  /** How many traces the line was looked for among, if the file has more. */
  scannedOnly: number | null;
  /** The trace in each column, or `GAP`. */
  traces: number[];
  /** The first column's place among the `totalColumns` of the file or the line, and the places to each next one. */
  firstColumn: number;
  columnStep: number;
  totalColumns: number;
}

/** Whether too long a run of traces is shown whole. Unless chosen, stacked lines are, since leaving traces out spoils a gather. */
export function isThinned(files: SectionFile[], selection: TraceSelection): boolean {
  const { line, firstTrace, traceWindow, everyNth } = selection;
  if (firstTrace > 0 || traceWindow < MAX_TRACES) return false;
  return everyNth ?? files.every(({ analysis }) => analysis.survey.kind === (line ? 'volume' : 'line'));
}

/** The line that is asked for, in each file. There is none in file order. */
async function findLines(files: SectionFile[], { line, matchedBy }: TraceSelection, job: Job) {
  const lines: (FoundLine | null)[] = [];
  for (const [side, file] of files.entries()) {
    if (line) lines.push(await findLine(file, line, job));
    else if (matchedBy?.length === files.length) lines.push(await wholeLine(file, matchedBy[side], job));
  }
  return byOffset(files, lines);
}

/** Of `step` places, the first that every file fills. Every Nth place could miss all the traces of the coarser file. */
function bestPlace(columns: number[][], from: number, step: number): number {
  for (let place = from; place < from + step; place++)
    if (columns.every((traces) => (traces[place] ?? GAP) !== GAP)) return place;
  return from;
}

export async function selectTraces(
  file: SectionFile,
  selection: TraceSelection,
  linked: SectionFile[],
  job: Job,
): Promise<SelectedTraces> {
  const { line, firstTrace, traceWindow } = selection;
  const lines = await findLines(linked, selection, job);
  const side = linked.indexOf(file);
  const columns = lines.map((each) => columnsOfLine(each, lines));
  const all: number[] | undefined = columns[side];
  const totalColumns = all ? all.length : file.segy.layout.traceCount;

  const longest = all ? all.length : Math.max(...linked.map(({ segy }) => segy.layout.traceCount));
  const columnStep = isThinned(linked, selection) ? Math.max(1, Math.ceil(longest / traceWindow)) : 1;
  // First trace is kept from gather to gather, and may lie past the end of a short one.
  const firstColumn =
    all && firstTrace >= totalColumns ? Math.max(0, totalColumns - traceWindow) : firstTrace;
  const length = Math.max(0, Math.min(traceWindow, Math.ceil((totalColumns - firstColumn) / columnStep)));
  const places = Array.from({ length }, (_, column) => firstColumn + column * columnStep);
  return {
    line,
    along: lines[side]?.along.key ?? null,
    steps: line && (await stepsFrom(linked, line, job)),
    scannedOnly: line && file.analysis.survey.isPartial ? file.inventory.count : null,
    traces: all
      ? places.map((place) => all[columns.length > 1 ? bestPlace(columns, place, columnStep) : place])
      : places,
    firstColumn,
    columnStep,
    totalColumns,
  };
}
