import { KEYS } from '@/src/libs/geometry';
import { formatCount, formatValue } from '@/src/utils/formatNumber';

import { type DisplaySettings, type Line, MODE_NAMES } from './displaySettings';
import { GAP } from './lines';
import type { Section } from './openSection';
import { rowAt, type Viewport } from './viewport';

export const ALL_ZERO = 'Every sample here is zero';

/** Three significant figures, at any size. */
export function formatAmplitude(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const isPlain = rounded === 0 || (Math.abs(rounded) >= 0.001 && Math.abs(rounded) < 1e6);
  return isPlain ? String(rounded) : rounded.toExponential().replace('e+', 'e');
}

function partOf(name: string, first: number, count: number, total: string): string {
  if (count === 1) return `${name} ${formatCount(first + 1)} of ${total}`;
  return `${name}s ${formatCount(first + 1)}–${formatCount(first + count)} of ${total}`;
}

/** "Traces 1–2,000 of 250,000". Along a line, empty bins are counted too. */
export function describeColumns({ segy, line, traces, firstColumn, totalColumns }: Section): string {
  const total = `${!line && segy.layout.traceCountIsLowerBound ? 'at least ' : ''}${formatCount(totalColumns)}`;
  return partOf(line ? 'Position' : 'Trace', firstColumn, traces.length, total);
}

export function describeRows({ firstRow, rows, totalRows }: Section): string {
  return partOf('Sample', firstRow, rows, formatCount(totalRows));
}

export function describeLine({ axis, number }: Line): string {
  return `${KEYS[axis].title} ${formatValue(number)}`;
}

/** The part of a section whose traces and samples lie in view. It serves only to be described. */
function crop(section: Section, view: Viewport): Section {
  const fromColumn = Math.max(0, Math.ceil(view.left));
  const cut = (values: number[]): number[] => values.slice(fromColumn, Math.floor(view.right) + 1);
  const fromRow = Math.max(0, Math.ceil(rowAt(section, view.top)));
  return {
    ...section,
    traces: cut(section.traces),
    labels: section.labels.map((row) => ({ ...row, values: cut(row.values) })),
    firstColumn: section.firstColumn + fromColumn,
    firstRow: section.firstRow + fromRow,
    rows: Math.min(section.rows, Math.floor(rowAt(section, view.bottom)) + 1) - fromRow,
  };
}

/** Which traces and samples a section holds, or shows in a view, naming every cut. */
export function describeSection(whole: Section, view?: Viewport): string {
  const section = view ? crop(whole, view) : whole;
  const { line, along, traces, labels, totalColumns, rows, totalRows } = section;
  const parts: string[] = [];
  if (line) {
    const numbers = labels[0].values.filter((_, column) => traces[column] !== GAP);
    const span = `${along && KEYS[along].noun}s ${numbers[0]} to ${numbers[numbers.length - 1]}`;
    parts.push(`${describeLine(line)}, ${numbers.length > 0 ? span : 'no traces'}`);
  }
  if (!line || whole.traces.length < totalColumns) parts.push(describeColumns(section));
  if (rows < totalRows) parts.push(describeRows(section));
  return parts.join(' · ');
}

export function describeSettings(settings: DisplaySettings, clipPct: number): string {
  const gains = {
    none: 'No gain',
    constant: `Gain ×${formatValue(settings.gainValue)}`,
    agc: `AGC ${formatCount(settings.agcWindowMs)} ms`,
  };
  return [
    MODE_NAMES[settings.mode],
    gains[settings.gainType],
    `Clip ${formatValue(clipPct)}%`,
    `${settings.reversed ? 'Reversed' : 'Normal'} polarity`,
  ].join(' · ');
}
