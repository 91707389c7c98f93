import { countOf, formatCount, formatValue } from '@/src/utils/formatNumber';
import { toHex } from '@/src/utils/toHex';

import { BINARY_FIELDS, type BinaryFieldKey } from './fields/binaryFields';
import { byteRange, codeMeaning, type HeaderField } from './fields/HeaderField';
import { intervalOfTraces } from './intervalOfTraces';
import type { Layout } from './layout/Layout';
import { BYTE_ORDER_CONSTANT, type FileHeader, fileHeaderOf } from './layout/readFileHeader';
import { revisionLabel } from './revision';
import { SAMPLE_FORMATS } from './sampleFormats';
import type { Segy } from './Segy';
import { FILE_HEADER_BYTES } from './sizes';
import { restateInterval, verticalUnitOf } from './verticalUnit';

export interface BinaryHeaderRow {
  key: BinaryFieldKey;
  bytes: string;
  name: string;
  raw: string;
  /** Empty where the raw value says it all. */
  meaning: string;
  /** Why the value is out of range, or null. */
  problem: string | null;
}

type Reading = Partial<Pick<BinaryHeaderRow, 'raw' | 'meaning' | 'problem'>>;
type Reader = (value: number, layout: Layout, header: FileHeader, tracesInterval: number) => Reading;

// Revision 0 does not define these, but they decide how any file is read.
const ALWAYS_SHOWN: BinaryFieldKey[] = ['revision', 'fixedLength', 'extTextHeaders'];

function unlessFitting(stated: number, inUse: number): Reading {
  return stated === inUse ? {} : { problem: `Does not fit the file, which has ${formatCount(inUse)}.` };
}

const unlessOpenOrFitting = (stated: number, inUse: number): Reading =>
  stated === -1
    ? { meaning: `Number left open; ${inUse} found` }
    : { meaning: '', ...unlessFitting(stated, inUse) };

const extraHeaders: Reader = (value, layout) => ({
  meaning: '',
  ...unlessFitting(value, layout.extraHeaders),
});

function intervalProblem(interval: number, tracesInterval: number): Reading {
  // Bytes 117-118 hold whole microseconds, and only 16 bits of them.
  const differs = tracesInterval > 0 && interval <= 0xffff && Math.abs(interval - tracesInterval) >= 1;
  return differs ? { problem: `The traces state ${formatValue(tracesInterval)} µs.` } : {};
}

/** Fields whose meaning or range depends on how the file was read. */
const READERS: Partial<Record<BinaryFieldKey, Reader>> = {
  sampleInterval: (value, { declared, revision, verticalUnit }, _, tracesInterval) => {
    if (declared.sampleIntervalUs === 0) return { problem: 'The sample interval is required.' };
    if (value !== declared.sampleIntervalUs) return { meaning: 'Replaced by bytes 3273–3280' };
    const overflows = revision < 2 && value > 0x7fff;
    return {
      meaning: `${value / 1000} ${verticalUnitOf({ verticalUnit })}`,
      problem: overflows ? `Revision ${revision} stores it signed, which makes it ${value - 0x10000}.` : null,
      ...intervalProblem(value, tracesInterval),
    };
  },
  extendedInterval: (value, _layout, _header, tracesInterval) =>
    value > 0 ? intervalProblem(value, tracesInterval) : {},
  samplesPerTrace: (value, { declared, variableLength, samplesPerTrace }) => {
    if (value !== declared.samplesPerTrace) return { meaning: 'Replaced by bytes 3269–3272' };
    return variableLength ? { meaning: 'Each trace states its own' } : unlessFitting(value, samplesPerTrace);
  },
  extendedSamples: (value, layout) =>
    value > 0 && !layout.variableLength ? unlessFitting(value, layout.samplesPerTrace) : {},
  formatCode: (value, { formatCode, bytesPerSample }) => {
    if (value === 0) return { problem: 'The sample format is required.' };
    const size = SAMPLE_FORMATS[value]?.bytes ?? bytesPerSample;
    if (size !== bytesPerSample)
      return {
        problem: `It takes ${countOf(size, 'byte')} a sample, but the file has ${countOf(bytesPerSample, 'byte')}.`,
      };
    return value === formatCode ? {} : { problem: `The samples are read as format ${formatCode}.` };
  },
  byteOrderConstant: (value, { byteOrder }) => {
    if (value === BYTE_ORDER_CONSTANT)
      return { meaning: byteOrder === 'big' ? 'Big-endian' : 'Little-endian' };
    return value === 0 ? {} : { problem: `Should be ${BYTE_ORDER_CONSTANT}.` };
  },
  revision: (_, layout, { bytes, spelling }) => ({
    raw: toHex(bytes.subarray(BINARY_FIELDS.revision.start - 1, BINARY_FIELDS.revision.start + 1)),
    meaning: `Revision ${revisionLabel(layout)}`,
    problem: spelling === 'standard' ? null : 'The standard writes 00 00, 01 00, 02 00 or 02 01.',
  }),
  fixedLength: (value, { variableLength }) =>
    value === 1 && variableLength ? { problem: 'The traces differ in length.' } : {},
  extTextHeaders: (value, layout) => unlessOpenOrFitting(value, layout.extTextHeaders),
  extraHeaders20: extraHeaders,
  extraHeaders21: extraHeaders,
  traceCount: (value, layout) =>
    value > 0 && !layout.traceCountIsLowerBound ? unlessFitting(value, layout.traceCount) : {},
  firstTraceOffset: (value, layout) => (value > 0 ? unlessFitting(value, layout.firstTraceOffset) : {}),
  trailerRecords: (value, layout) => unlessOpenOrFitting(value, layout.trailerRecords),
};

function plainReading(field: HeaderField, value: number): Required<Reading> {
  const { codes, unit, isCount } = field;
  const reading = { raw: formatValue(value), meaning: '', problem: null };
  const coded = codeMeaning(field, value);
  if (coded) return { ...reading, meaning: coded };
  if (value === 0) return { ...reading, meaning: 'Not set' };
  if (codes) return { ...reading, problem: 'The standard has no such code.' };
  if (isCount && !(value > 0))
    return { ...reading, problem: 'Cannot be negative. The writer may have overflowed it.' };
  return { ...reading, meaning: unit ? `${reading.raw} ${unit}` : '' };
}

/** The rows of `describeBinaryHeader`, for a caller that has no traces at hand. */
export async function binaryHeaderRows(
  { source, layout }: Omit<Segy, 'traces'>,
  tracesInterval: number = 0,
): Promise<BinaryHeaderRow[]> {
  const bytes = await source.read(layout.textOffset, FILE_HEADER_BYTES);
  const header = fileHeaderOf(bytes, layout.textOffset, layout.byteOrder);
  const version = Number(revisionLabel(layout));

  return (Object.keys(BINARY_FIELDS) as BinaryFieldKey[]).flatMap((key) => {
    const field = BINARY_FIELDS[key];
    const isDefined = (field.since ?? 0) <= version && version <= (field.until ?? Infinity);
    if (!isDefined && !ALWAYS_SHOWN.includes(key)) return [];
    const value = header.value(key);
    const reading = {
      ...plainReading(field, value),
      ...READERS[key]?.(value, layout, header, tracesInterval),
    };
    reading.meaning = restateInterval(reading.meaning, verticalUnitOf(layout));
    reading.problem &&= restateInterval(reading.problem, verticalUnitOf(layout));
    const undefinedHere =
      isDefined || key === 'revision' ? {} : { meaning: 'Not in revision 0', problem: null };
    return { key, bytes: byteRange(field), name: field.name, ...reading, ...undefinedHere };
  });
}

/** Every binary header field of the file's revision, with what its value means and whether the file bears it out. */
export async function describeBinaryHeader(segy: Segy): Promise<BinaryHeaderRow[]> {
  return binaryHeaderRows(segy, await intervalOfTraces(segy));
}
