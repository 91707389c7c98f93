import { KEYS, span } from '@/src/libs/geometry';
import { VERTICAL_UNITS } from '@/src/libs/segy';
import { countOf, formatCount, formatMeasure, formatValue } from '@/src/utils/formatNumber';

import { type DisplaySettings, type Line, MODE_NAMES } from './displaySettings';
import { binKeyOf } from './lines';
import type { Section } from './openSection';
import { cellsInView, type Viewport } from './viewport';

/** Three significant figures, at any size. */
export function formatAmplitude(value: number): string {
  const rounded = Number(value.toPrecision(3));
  const isPlain = rounded === 0 || (Math.abs(rounded) >= 0.001 && Math.abs(rounded) < 1e6);
  return isPlain ? String(rounded) : rounded.toExponential().replace('e+', 'e');
}

/** "500× weaker", of a ratio of amplitudes. */
export function formatTimes(ratio: number): string {
  const times = formatMeasure(Number(Math.max(ratio, 1 / ratio).toPrecision(2)));
  return `${times}× ${ratio > 1 ? 'stronger' : 'weaker'}`;
}

function partOf(name: string, first: number, last: number, total: string): string {
  if (first >= last) return `${name} ${formatCount(first + 1)} of ${total}`;
  return `${name}s ${formatCount(first + 1)}–${formatCount(last + 1)} of ${total}`;
}

/** "Traces 1–2,000 of 250,000", of those in view if one is given. Along a line, empty bins are counted too. */
export function describeColumns(section: Section, view?: Viewport): string {
  const { segy, line, along, firstColumn, columnStep, totalColumns } = section;
  const { fromColumn, toColumn } = cellsInView(section, view);
  const total = `${!line && segy.layout.traceCountIsLowerBound ? 'at least ' : ''}${formatCount(totalColumns)}`;
  const [first, last] = [fromColumn, toColumn - 1].map((column) => firstColumn + column * columnStep);
  const thinning = columnStep > 1 ? `, 1 in ${formatCount(columnStep)}` : '';
  return partOf(line || along ? 'Position' : 'Trace', first, last, total) + thinning;
}

/** "512 to 856 ms of 0 to 1,376". Rows are not samples where delays differ, so it gives times. */
export function describeRows(section: Section, view?: Viewport): string {
  const { firstRow, totalRows, topTime, interval, timeUnit } = section;
  const { fromRow, toRow } = cellsInView(section, view);
  if (timeUnit === 'sample')
    return partOf('Sample', firstRow + fromRow, firstRow + toRow - 1, formatCount(totalRows));
  const times = (from: number, to: number): string =>
    [from, to - 1].map((row) => formatMeasure(topTime + row * interval, 3)).join(' to ');
  return `${times(fromRow, toRow)} ${timeUnit} of ${times(-firstRow, totalRows - firstRow)}`;
}

export function describeLine({ axis, number, bin }: Line): string {
  const line = `${KEYS[axis].title} ${formatValue(number)}`;
  return bin === undefined ? line : `${line}, ${KEYS[binKeyOf(axis)].noun} ${formatValue(bin)}`;
}

/** How two sections that are not on a chosen line have their traces side by side. */
export function describePairing(sections: Section[]): string[] {
  if (sections.length < 2 || sections[0].line) return [];
  const nouns = new Set(sections.flatMap(({ along }) => (along ? KEYS[along].noun : [])));
  return [nouns.size > 0 ? `Matched by ${[...nouns].join(' and ')}` : 'Paired in file order'];
}

export function describeScan({ scannedOnly }: Section): string {
  return `From the first ${countOf(scannedOnly ?? 0, 'trace')} only`;
}

/** Which traces and samples a section holds, or shows in a view, naming every cut. */
export function describeSection(section: Section, view?: Viewport): string {
  const { line, along, traces, labels, totalColumns, totalRows, scannedOnly } = section;
  const { fromColumn, toColumn, fromRow, toRow } = cellsInView(section, view);
  const parts: string[] = [];
  if (line) {
    const numbers = labels[0].values.slice(fromColumn, toColumn).filter((value) => !Number.isNaN(value));
    const extent =
      along && numbers.length > 0
        ? span(KEYS[along].noun, numbers[0], numbers.at(-1)!)
        : countOf(numbers.length, 'trace');
    parts.push(`${describeLine(line)}, ${extent}`);
  }
  const isCut = (along ? traces.length : toColumn - fromColumn) < totalColumns;
  if (!line || isCut) parts.push(describeColumns(section, view));
  if (toRow - fromRow < totalRows) parts.push(describeRows(section, view));
  if (scannedOnly) parts.push(describeScan(section));
  return parts.join(' · ');
}

/** What changes the samples besides gain, such as "Band-pass 10–60 Hz". */
export function describeFilters(
  { bandPass, balanced }: DisplaySettings,
  timeUnit: Section['timeUnit'],
): string[] {
  const band = bandPass?.map((corner) => formatMeasure(corner, 3)).join('–');
  return [band && `Band-pass ${band} ${frequencyUnitOf(timeUnit)}`, balanced && 'Trace balance'].filter(
    (name): name is string => !!name,
  );
}

export function frequencyUnitOf(timeUnit: Section['timeUnit']): string {
  return timeUnit === 'sample' ? 'per 1,000 samples' : VERTICAL_UNITS[timeUnit].frequency;
}

export function describeSettings(
  settings: DisplaySettings,
  scale: string,
  timeUnit: Section['timeUnit'],
): string {
  const gains = {
    none: 'No gain',
    constant: `Gain ×${formatValue(settings.gainValue)}`,
    agc: `AGC ${formatCount(settings.agcWindowMs)} ${timeUnit === 'sample' ? 'samples' : timeUnit}`,
  };
  return [
    MODE_NAMES[settings.mode],
    ...describeFilters(settings, timeUnit),
    gains[settings.gainType],
    scale,
    `${settings.reversed ? 'Reversed' : 'Normal'} polarity`,
  ].join(' · ');
}
