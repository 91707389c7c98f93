import { viewOf } from '@/src/utils/byteSource';
import { formatValue } from '@/src/utils/formatNumber';
import { toHex } from '@/src/utils/toHex';

import { EXTENSION_FIELDS } from './fields/extensionFields';
import { byteRange, type HeaderField, readField, sizeOf } from './fields/HeaderField';
import { TRACE_FIELDS } from './fields/traceFields';
import type { Layout } from './layout/Layout';
import { applyScalar } from './scalars';
import { TRACE_HEADER_BYTES } from './sizes';
import { timeScalarOf } from './traceTiming';

export interface TraceHeaderValue {
  field: HeaderField;
  inExtension: boolean;
  bytes: string;
  hex: string;
  raw: number;
  /** The scaled value with its unit, or the code's meaning. Empty where the raw value says it all. */
  meaning: string;
  /** The file's revision leaves these bytes free, so they may hold something else. */
  possiblyUnassigned: boolean;
}

/** Every field of a header from `readTraceHeader`. */
export function describeTraceHeader(header: Uint8Array, layout: Layout): TraceHeaderValue[] {
  const little = layout.byteOrder === 'little';
  const standard = viewOf(header);

  function meaningOf({ codes, scaledBy, unit }: HeaderField, raw: number): string {
    if (codes) return codes[raw] ?? '';
    const scalar =
      scaledBy === 'timeScalar'
        ? timeScalarOf(standard, 0, layout)
        : scaledBy && readField(standard, TRACE_FIELDS[scaledBy], little);
    const value = applyScalar(raw, scalar ?? 0);
    if (raw === 0 || (value === raw && !unit)) return '';
    return unit ? `${formatValue(value)} ${unit}` : formatValue(value);
  }

  function describe(fields: Record<string, HeaderField>, inExtension: boolean): TraceHeaderValue[] {
    const block = header.subarray(inExtension ? TRACE_HEADER_BYTES : 0);
    return Object.values(fields).map((field) => {
      const raw = readField(viewOf(block), field, little);
      return {
        field,
        inExtension,
        bytes: byteRange(field),
        hex: toHex(block.subarray(field.start - 1, field.start - 1 + sizeOf(field.type))),
        raw,
        meaning: meaningOf(field, raw),
        possiblyUnassigned: !inExtension && (field.since ?? 0) > layout.revision,
      };
    });
  }

  return [...describe(TRACE_FIELDS, false), ...(layout.hasExtension ? describe(EXTENSION_FIELDS, true) : [])];
}
