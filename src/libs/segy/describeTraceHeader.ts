import { viewOf } from '@/src/utils/byteSource';
import { formatValue } from '@/src/utils/formatNumber';
import { createJob } from '@/src/utils/job';
import { toHex } from '@/src/utils/toHex';

import { EXTENSION_FIELDS } from './fields/extensionFields';
import { byteRange, codeMeaning, readField, sizeOf } from './fields/HeaderField';
import { TRACE_FIELDS } from './fields/traceFields';
import type { ByteMapping } from './inventory/byteMapping';
import { readHeaders } from './inventory/headerBlocks';
import { type TraceField, traceFieldsUnder } from './inventory/mappedFields';
import { readColumn } from './inventory/readColumn';
import { readInventory } from './inventory/scanInventory';
import { applyScalar } from './scalars';
import type { Segy } from './Segy';
import { TRACE_HEADER_BYTES } from './sizes';
import { timeScalarOf } from './traceTiming';
import { restateInterval, verticalUnitOf } from './verticalUnit';

export interface TraceHeaderValue {
  field: TraceField;
  inExtension: boolean;
  bytes: string;
  hex: string;
  raw: number;
  /** The scaled value with its unit, or the code's meaning. Empty where the raw value says it all. */
  meaning: string;
  /** The file's revision leaves these bytes free, so they may hold something else. */
  possiblyUnassigned: boolean;
}

/** Every field of a trace's header. What the mapping reads is read as the inventory reads it, so the two agree. */
export async function describeTraceHeader(
  segy: Segy,
  mapping: ByteMapping,
  trace: number,
): Promise<TraceHeaderValue[]> {
  const { layout } = segy;
  const block = await readHeaders(segy, [trace], createJob());
  const standard = viewOf(block.bytes);
  const row = readInventory(block, mapping);

  function scalarOf({ scaledBy }: TraceField): number {
    if (scaledBy === 'coordinateScalar') return row.scalar[0];
    if (scaledBy === 'timeScalar') return timeScalarOf(standard, 0, layout);
    return scaledBy ? readField(standard, TRACE_FIELDS[scaledBy], block.little) : 0;
  }

  function meaningOf(field: TraceField, raw: number): string {
    const { codes, mappedAs } = field;
    const vertical = verticalUnitOf(layout);
    const isDelay = field.start === TRACE_FIELDS.delay.start && field.unit === 'ms';
    const unit = isDelay ? vertical : field.unit && restateInterval(field.unit, vertical);
    if (codes) return codeMeaning(field, raw) ?? '';
    const value = mappedAs ? row[mappedAs][0] : applyScalar(raw, scalarOf(field));
    if (value === 0 || (value === raw && !unit)) return '';
    return unit ? `${formatValue(value)} ${unit}` : formatValue(value);
  }

  function mappedValue(field: TraceField): number {
    const values = new Float64Array(1);
    readColumn(block, field, values);
    return values[0];
  }

  function describe(fields: TraceField[], inExtension: boolean): TraceHeaderValue[] {
    const header = block.bytes.subarray(inExtension ? TRACE_HEADER_BYTES : 0);
    return fields.map((field) => {
      const raw = field.mappedAs ? mappedValue(field) : readField(viewOf(header), field, block.little);
      return {
        field,
        inExtension,
        bytes: byteRange(field),
        hex: toHex(header.subarray(field.start - 1, field.start - 1 + sizeOf(field.type))),
        raw,
        meaning: meaningOf(field, raw),
        possiblyUnassigned: !inExtension && (field.since ?? 0) > layout.revision,
      };
    });
  }

  return [
    ...describe(traceFieldsUnder(mapping), false),
    ...(layout.hasExtension ? describe(Object.values(EXTENSION_FIELDS), true) : []),
  ];
}
