import type { Column } from '@/components';
import type { AnalysedFile } from '@/src/libs/analysis';
import { type Columns, rowsAt } from '@/src/libs/columns';
import {
  isGrid,
  type Key,
  keyColumns,
  KEYS,
  LAYER_COLUMNS,
  listKeys,
  type Survey,
} from '@/src/libs/geometry';
import { columnTexts } from '@/src/libs/inventory';
import { COLUMN_TITLES, findCheck, type Finding, measuredTraces, type TraceColumn } from '@/src/libs/qc';
import { formatCount, formatValue } from '@/src/utils/formatNumber';

export type FilledColumn = Column & { texts: string[] };

function filled(column: Omit<Column, 'chars'>, texts: string[]): FilledColumn {
  return { ...column, texts, chars: Math.max(...texts.map((text) => text.length)) };
}

const titlesOf = (key: Key) => ({ title: KEYS[key].title, shortTitle: KEYS[key].short });

const isPosition = (first: TraceColumn, second: TraceColumn): boolean =>
  Object.values(LAYER_COLUMNS).some(([x, y]) => x === first && y === second);

function cellColumns({ cells }: Finding, { kind, numbering }: Survey): FilledColumn[] {
  const holes = numbering?.missing?.holes ?? 0;
  const what = cells.map((_, index) => (index < holes ? 'Hole' : 'Outside the outline'));
  return [
    // Only an area has holes and an outline.
    ...(kind !== 'shots' && numbering && isGrid(numbering)
      ? [filled({ title: 'Cell', words: true }, what)]
      : []),
    ...[numbering?.rows.key, numbering?.columns.key].flatMap((key, axis) =>
      key
        ? filled(
            titlesOf(key),
            cells.map((cell) => formatValue(cell[axis])),
          )
        : [],
    ),
  ];
}

/** The table of a finding's traces, with the values that its check judged, or of its missing cells. */
export async function affectedColumns(
  finding: Finding,
  { inventory, samples, analysis }: AnalysedFile,
): Promise<FilledColumn[]> {
  const { survey } = analysis;
  const { cells, traceIndexes, measures } = finding;
  if (cells.length > 0) return cellColumns(finding, survey);

  const { reads, evidence, measure } = findCheck(finding.check)!;
  const numbers: TraceColumn[] = keyColumns(survey.keys);
  const judged = (evidence?.(survey) ?? []).filter((name) => !numbers.includes(name));
  const traces =
    reads === 'samples' && samples ? measuredTraces(inventory, samples) : (inventory as Columns<TraceColumn>);
  const rows = await rowsAt(traces, [...numbers, ...judged], traceIndexes);
  const textsOf = (name: TraceColumn): string[] => columnTexts(name, rows[name]);
  return [
    filled(
      { title: 'Trace' },
      traceIndexes.map((trace) => formatCount(trace + 1)),
    ),
    ...listKeys(survey.keys).map((key) => filled(titlesOf(key), textsOf(KEYS[key].column))),
    ...(measure && measures.length > 0
      ? [
          filled(
            { title: measure.title },
            measures.map((value) => (value > 0 ? measure.format(value, survey) : '–')),
          ),
        ]
      : []),
    ...judged.map((name, at) =>
      filled({ title: COLUMN_TITLES[name], stacks: isPosition(judged[at - 1], name) }, textsOf(name)),
    ),
  ];
}
