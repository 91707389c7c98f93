import { KINDS } from '@/src/libs/geometry';
import {
  DEFAULT_MAPPING,
  isSameField,
  type LayoutOverrides,
  MAPPED_FIELD_NAMES,
  MAPPED_FIELDS,
  SAMPLE_FORMATS,
  sampleFormatName,
  spellMapping,
  VERTICAL_UNITS,
  type VerticalUnit,
  verticalUnitOf,
} from '@/src/libs/segy';
import { formatCount, formatMeasure } from '@/src/utils/formatNumber';

import type { AnalysedFile } from './Analysis';

export interface OptionRow {
  label: string;
  value: string;
}

function overrideRows(overrides: LayoutOverrides, unit: VerticalUnit): [string, string | 0 | undefined][] {
  const { formatCode, byteOrder, samplesPerTrace, sampleIntervalUs, firstTraceOffset } = overrides;
  return [
    ['Format read as', formatCode && `${formatCode}, ${sampleFormatName(formatCode)}`],
    ['Byte order read as', byteOrder && `${byteOrder}-endian`],
    ['Samples per trace read as', samplesPerTrace && formatCount(samplesPerTrace)],
    [
      'Interval read as',
      sampleIntervalUs && `${formatMeasure(sampleIntervalUs, 4)} ${VERTICAL_UNITS[unit].thousandth}`,
    ],
    ['Traces start after', firstTraceOffset && `${formatCount(firstTraceOffset)} bytes`],
  ];
}

/** A row for each read option that differs from the default. No two rows have the same label. */
export function describeReadOptions({ options, segy }: Pick<AnalysedFile, 'options' | 'segy'>): OptionRow[] {
  const { mapping, overrides, decode, kind, wholeFile } = options;
  const unit = verticalUnitOf(options);
  const { sampleFormat, decodedAs } = segy.layout;
  // "Always do this" asks it of every file, also of those where it changes nothing.
  const wasAsked = decode && decodedAs !== null && !SAMPLE_FORMATS[sampleFormat]?.isDecodedOnImport;
  const rows: [string, string | false | 0 | null | undefined][] = [
    ['Samples', wasAsked && 'decoded on request'],
    ...overrideRows(overrides, unit),
    ['Vertical unit', unit !== 'ms' && VERTICAL_UNITS[unit].name],
    ['Kind read as', kind && KINDS[kind].name],
    ...MAPPED_FIELDS.map((name): [string, string | false] => [
      `${MAPPED_FIELD_NAMES[name]} read from`,
      !isSameField(mapping[name], DEFAULT_MAPPING[name]) && spellMapping(mapping[name]),
    ]),
    ['Checks cover', wholeFile && 'the whole file'],
  ];
  return rows.flatMap(([label, value]) => (value ? { label, value } : []));
}
