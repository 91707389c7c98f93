import { greatest } from 'd3-array';

import { KEYS } from '@/src/libs/geometry';

import { describeColumns, describeLine, describeRows } from './captions';
import { type DisplaySettings, MAX_SAMPLES } from './displaySettings';
import type { Section, Selection } from './openSection';

/** One way in which what is shown is a part of the file, and the settings that give the parts beside it. */
export interface Part {
  label: string;
  noun: string;
  previous: Partial<DisplaySettings> | null;
  next: Partial<DisplaySettings> | null;
}

function linePart(sections: Section[], line: NonNullable<Selection['line']>): Part {
  function step(direction: 1 | -1): Part['next'] {
    const numbers = sections.flatMap(({ neighbours }) => neighbours[direction > 0 ? 1 : 0] ?? []);
    const number = greatest(numbers, (found) => -direction * found);
    return number === undefined ? null : { line: { ...line, number }, firstTrace: 0 };
  }
  return { label: describeLine(line), noun: KEYS[line.axis].noun, previous: step(-1), next: step(1) };
}

function columnPart(section: Section, traceWindow: number): Part {
  const { firstColumn, totalColumns } = section;
  return {
    label: describeColumns(section),
    noun: 'traces',
    previous: firstColumn > 0 ? { firstTrace: Math.max(0, firstColumn - traceWindow) } : null,
    next: firstColumn + traceWindow < totalColumns ? { firstTrace: firstColumn + traceWindow } : null,
  };
}

function rowPart(section: Section): Part {
  const { firstRow, rows, totalRows, topTime, interval } = section;
  const page = MAX_SAMPLES * interval;
  return {
    label: describeRows(section),
    noun: 'samples',
    previous: firstRow > 0 ? { firstTime: topTime - page } : null,
    next: firstRow + rows < totalRows ? { firstTime: topTime + page } : null,
  };
}

/** The line, the traces and the samples on show. Of files seen in step, the one with the most to page through leads. */
export function partsShown(sections: Section[], { line, traceWindow }: Selection): Part[] {
  const widest = greatest(sections, ({ totalColumns }) => totalColumns);
  const longest = greatest(sections, ({ totalRows }) => totalRows);
  const parts = line ? [linePart(sections, line)] : [];
  if (widest && (!line || widest.traces.length < widest.totalColumns))
    parts.push(columnPart(widest, traceWindow));
  if (longest && longest.rows < longest.totalRows) parts.push(rowPart(longest));
  return parts;
}
