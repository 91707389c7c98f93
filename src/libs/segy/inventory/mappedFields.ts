import { afterStandardHeader, EXTENSION_FIELDS } from '../fields/extensionFields';
import { byteRange, type FieldPosition, type HeaderField, sizeOf } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import {
  type ByteMapping,
  DEFAULT_MAPPING,
  isSameField,
  MAPPED_FIELD_NAMES,
  MAPPED_FIELDS,
  type MappedField,
  positionOf,
} from './byteMapping';

export interface TraceField extends HeaderField {
  /** What the user's mapping reads from these bytes, where that is not the default. */
  mappedAs?: MappedField;
}

function covers(outer: FieldPosition, inner: FieldPosition): boolean {
  return outer.start <= inner.start && inner.start + sizeOf(inner.type) <= outer.start + sizeOf(outer.type);
}

/** The fields of the 240-byte header in byte order, with each mapped field in place of those that it covers. */
export function traceFieldsUnder(mapping: ByteMapping): TraceField[] {
  const standard = Object.values(TRACE_FIELDS);
  const mapped = MAPPED_FIELDS.filter((key) => !isSameField(mapping[key], DEFAULT_MAPPING[key])).map(
    (key) => {
      const position = positionOf(mapping[key]);
      const replaced = standard.find((field) => byteRange(field) === byteRange(position));
      return { ...position, name: replaced?.name ?? MAPPED_FIELD_NAMES[key], mappedAs: key };
    },
  );
  const kept = standard.filter((field) => !mapped.some((position) => covers(position, field)));
  return [...kept, ...mapped].sort((a, b) => a.start - b.start);
}

/** The same, followed by those of extension 1 where the file has it. */
export function traceFieldsOf(layout: { hasExtension: boolean }, mapping: ByteMapping): TraceField[] {
  const extension = Object.values(EXTENSION_FIELDS).map((field) => ({
    ...field,
    ...afterStandardHeader(field),
    name: `${field.name} (extension 1)`,
  }));
  return [...traceFieldsUnder(mapping), ...(layout.hasExtension ? extension : [])];
}
