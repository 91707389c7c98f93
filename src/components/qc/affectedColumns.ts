import type { Column } from '@/components';
import type { Analysis, CheckId, Finding } from '@/src/libs/qc';
import type { Inventory, InventoryColumn } from '@/src/libs/segy';
import { formatCount, formatMeasure, formatValue } from '@/src/utils/formatNumber';

export type FilledColumn = Column & { texts: string[] };
type Field = [title: string, text: (inventory: Inventory, trace: number) => string];

function stored(title: string, name: InventoryColumn): Field {
  return [title, (inventory, trace) => formatValue(inventory[name][trace])];
}

const TRACE: Field = ['Trace', (_, trace) => formatCount(trace + 1)];
const LINES = [stored('Inline', 'inline'), stored('Crossline', 'crossline')];
const POSITION = [stored('CDP X', 'x'), stored('CDP Y', 'y')];
const OFFSET = stored('Offset', 'offset');
const DISTANCE: Field = [
  'Distance',
  ({ sourceX, sourceY, receiverX, receiverY }, trace) =>
    formatMeasure(Math.hypot(receiverX[trace] - sourceX[trace], receiverY[trace] - sourceY[trace]), 1),
];

/** The header values that each check judged. */
const EVIDENCE: Partial<Record<CheckId, Field[]>> = {
  sampleInterval: [stored('Interval µs', 'statedInterval')],
  sampleCount: [stored('Samples', 'statedSamples')],
  duplicateIlXl: [OFFSET],
  foldSpread: [OFFSET],
  coordZero: POSITION,
  coordScalar: [stored('Scalar', 'scalar')],
  gridFit: POSITION,
  offsets: [OFFSET, DISTANCE],
  deadTraces: [stored('Code', 'traceId')],
};

const SHORT_TITLES: Record<string, string> = { Inline: 'IL', Crossline: 'XL' };

function filled(title: string, texts: string[], words?: boolean): FilledColumn {
  const chars = Math.max(...texts.map((text) => text.length));
  return { title, shortTitle: SHORT_TITLES[title], texts, words, chars };
}

/** The table of a finding's traces, or of its missing cells. */
export function affectedColumns(
  finding: Finding,
  inventory: Inventory,
  { survey }: Analysis,
): FilledColumn[] {
  const { check, cells, traceIndexes } = finding;
  if (cells.length > 0) {
    const holes = survey.numbering?.missing?.holes ?? 0;
    return [
      filled(
        'Cell',
        cells.map((_, index) => (index < holes ? 'Hole' : 'Outside the outline')),
        true,
      ),
      ...LINES.map(([title], axis) =>
        filled(
          title,
          cells.map((cell) => formatValue(cell[axis])),
        ),
      ),
    ];
  }
  const lines = survey.numbering || check === 'lineNumbers' ? LINES : [];
  return [TRACE, ...lines, ...(EVIDENCE[check] ?? [])].map(([title, text]) =>
    filled(
      title,
      traceIndexes.map((trace) => text(inventory, trace)),
    ),
  );
}
