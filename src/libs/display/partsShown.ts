import { greatest } from 'd3-array';

import { KEYS } from '@/src/libs/geometry';

import { describeColumns, describeLine, describeRows } from './captions';
import { type DisplaySettings, type Line, MAX_SAMPLES } from './displaySettings';
import type { Section, Selection } from './openSection';
import type { Viewport } from './viewport';

/** One way in which what is shown is a part of the file, and the settings that give the parts beside it. */
export interface Part {
  noun: string;
  label(view?: Viewport): string;
  previous: Partial<DisplaySettings> | null;
  next: Partial<DisplaySettings> | null;
}

export function lineNoun({ axis, bin }: Line): string {
  return bin === undefined ? KEYS[axis].noun : 'gather';
}

function linePart({ steps }: Section, line: Line): Part {
  return {
    noun: lineNoun(line),
    label: () => describeLine(line),
    previous: steps?.previous ? { line: steps.previous } : null,
    next: steps?.next ? { line: steps.next } : null,
  };
}

function columnPart(section: Section, { firstTrace, traceWindow }: Selection): Part {
  const { totalColumns, columnStep } = section;
  const first = firstTrace < totalColumns ? firstTrace : section.firstColumn;
  const from = (place: number): Part['next'] => ({ firstTrace: Math.max(0, place), everyNth: false });
  return {
    noun: 'traces',
    label: (view) => describeColumns(section, view),
    previous: first > 0 ? from(first - traceWindow) : null,
    next: first + traceWindow * columnStep < totalColumns ? from(first + traceWindow) : null,
  };
}

function rowPart(section: Section, { firstTime }: Selection): Part {
  const { firstRow, rows, totalRows, topTime, interval } = section;
  const earliest = topTime - firstRow * interval;
  const lastRow = totalRows - rows;
  const asked = firstTime === null ? firstRow : Math.round((firstTime - earliest) / interval);
  const row = Math.max(0, Math.min(lastRow, asked));
  return {
    noun: 'samples',
    label: (view) => describeRows(section, view),
    previous: row > 0 ? { firstTime: earliest + (row - MAX_SAMPLES) * interval } : null,
    next: row < lastRow ? { firstTime: earliest + (row + MAX_SAMPLES) * interval } : null,
  };
}

/**
 * The line, the traces and the samples on show. Of files seen in step, the one with the most to page through leads.
 * `asked` may be ahead of the sections, and pages are counted from it, so that quick taps add up.
 */
export function partsShown(sections: Section[], asked: Selection): Part[] {
  const widest = greatest(sections, ({ totalColumns }) => totalColumns);
  const longest = greatest(sections, ({ totalRows }) => totalRows);
  if (!widest || !longest) return [];
  const parts = asked.line ? [linePart(widest, asked.line)] : [];
  if (!asked.line || widest.traces.length < widest.totalColumns) parts.push(columnPart(widest, asked));
  if (longest.rows < longest.totalRows) parts.push(rowPart(longest, asked));
  return parts;
}
