import {
  type Layout,
  sampleFormatName,
  VERTICAL_UNITS,
  type VerticalUnit,
  verticalUnitOf,
} from '@/src/libs/segy';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';

import { type Judged, judged, ONLY_PART, unchecked } from '../Held';
import type { Rule } from './Rule';

const writeVertical = (value: number, unit: VerticalUnit): string => `${formatMeasure(value, 5)} ${unit}`;
const writeInterval = (thousandths: number, unit: VerticalUnit): string =>
  writeVertical(thousandths / 1000, unit);

const lengthOf = ({ maxSamples, sampleIntervalUs }: Layout): number =>
  ((maxSamples - 1) * sampleIntervalUs) / 1000;

/** Why a time or a depth in `unit` cannot be held against the file, if it cannot. */
function incomparable(layout: Layout, unit: VerticalUnit, found: string): Judged | null {
  if (layout.sampleIntervalUs === 0) return unchecked('The file gives no sample interval.');
  const own = verticalUnitOf(layout);
  return own === unit ? null : unchecked(`The file is read in ${VERTICAL_UNITS[own].name}.`, found);
}

/** Of traces that differ in length only the longest is known, so it can refute a length but not confirm one. */
function judgeLength(layout: Layout, agrees: boolean, found: string): Judged {
  if (!layout.variableLength) return judged(agrees, found);
  return agrees || layout.traceCountIsLowerBound
    ? unchecked('The traces differ in length.', `up to ${found}`)
    : judged(false, `up to ${found}`);
}

export const intervalRule: Rule<number> = {
  label: 'Sample interval',
  write: writeInterval,
  read: ({ layout }) => layout.sampleIntervalUs || undefined,
  judge(interval, { layout }, unit) {
    const found = writeInterval(layout.sampleIntervalUs, verticalUnitOf(layout));
    // Headers hold whole microseconds, so 48 kHz is stored as 20 or 21.
    return (
      incomparable(layout, unit, found) ?? judged(Math.abs(interval - layout.sampleIntervalUs) < 1, found)
    );
  },
};

export const samplesRule: Rule<number> = {
  label: 'Samples per trace',
  write: (count) => formatCount(count),
  read: ({ layout }) => (layout.variableLength ? undefined : layout.maxSamples),
  judge: (count, { layout }) =>
    judgeLength(layout, count === layout.maxSamples, formatCount(layout.maxSamples)),
};

export const recordLengthRule: Rule<number> = {
  label: 'Record length',
  write: writeVertical,
  read: ({ layout }) => (layout.variableLength ? undefined : lengthOf(layout) || undefined),
  judge(length, { layout }, unit) {
    const found = writeVertical(lengthOf(layout), verticalUnitOf(layout));
    // People count n samples as n - 1 intervals, or as n.
    const intervals = Number(((length * 1000) / layout.sampleIntervalUs).toFixed(3));
    const agrees = intervals >= layout.maxSamples - 1 && intervals <= layout.maxSamples;
    return incomparable(layout, unit, found) ?? judgeLength(layout, agrees, found);
  },
};

const writeFormat = (code: number): string => `${code}, ${sampleFormatName(code)}`;
const formatOf = (layout: Layout): number => layout.decodedAs ?? layout.evidentFormat ?? layout.sampleFormat;

export const formatRule: Rule<number> = {
  label: 'Sample format',
  write: writeFormat,
  read: ({ layout }) => formatOf(layout),
  judge(code, { layout }) {
    const found = formatOf(layout);
    const note =
      found === layout.formatCode ? undefined : `The header says ${writeFormat(layout.formatCode)}.`;
    return judged(code === found, writeFormat(found), note);
  },
};

export const traceCountRule: Rule<number> = {
  label: 'Trace count',
  write: (count) => formatCount(count),
  read: ({ layout }) => (layout.traceCountIsLowerBound ? undefined : layout.traceCount),
  judge(count, { layout: { traceCount, traceCountIsLowerBound } }) {
    if (!traceCountIsLowerBound) return judged(count === traceCount, formatCount(traceCount));
    const found = `at least ${formatCount(traceCount)}`;
    return traceCount > count ? judged(false, found) : unchecked(ONLY_PART, found);
  },
};
