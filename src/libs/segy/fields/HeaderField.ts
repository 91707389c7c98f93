import { ibmValue } from '../samples/ibmFloat';

/** Signed, unsigned, IEEE float or IBM's hexadecimal float, and the size in bytes. */
export type ValueType = 'i2' | 'i4' | 'i8' | 'u1' | 'u2' | 'u4' | 'u8' | 'f4' | 'f8' | 'h4';

export interface FieldPosition {
  /** Counted from 1, as the standard does: from the file's start for the binary header, else from the header's. */
  start: number;
  type: ValueType;
}

/** A run of codes that share one meaning. */
export interface CodeSpan {
  from: number;
  to: number;
  meaning: string;
}

export interface HeaderField extends FieldPosition {
  name: string;
  /** The first revision that defines the field, where that is not 0. */
  since?: 1 | 2 | 2.1;
  /** The last revision that defines it, where a later one reuses its bytes. */
  until?: 2;
  unit?: string;
  codes?: Readonly<Record<number, string | undefined>>;
  codeSpans?: readonly CodeSpan[];
  /** A negative value is out of range. */
  isCount?: boolean;
  scaledBy?: 'coordinateScalar' | 'elevationScalar' | 'timeScalar' | 'shotpointScalar';
}

export function field(
  start: number,
  type: ValueType,
  name: string,
  details: Omit<HeaderField, 'start' | 'type' | 'name'> = {},
): HeaderField {
  return { start, type, name, ...details };
}

export function codeMeaning({ codes, codeSpans }: HeaderField, code: number): string | undefined {
  return codes?.[code] ?? codeSpans?.find(({ from, to }) => from <= code && code <= to)?.meaning;
}

export function sizeOf(type: ValueType): number {
  return Number(type[1]);
}

export function byteRange({ start, type }: FieldPosition): string {
  const end = start + sizeOf(type) - 1;
  return end === start ? `${start}` : `${start}–${end}`;
}

export function readValue(view: DataView, offset: number, type: ValueType, little: boolean): number {
  switch (type) {
    case 'i4':
      return view.getInt32(offset, little);
    case 'i2':
      return view.getInt16(offset, little);
    case 'u2':
      return view.getUint16(offset, little);
    case 'u4':
      return view.getUint32(offset, little);
    case 'u1':
      return view.getUint8(offset);
    case 'f4':
      return view.getFloat32(offset, little);
    case 'h4':
      return ibmValue(view.getInt32(offset, little));
    case 'f8':
      return view.getFloat64(offset, little);
    case 'i8':
    case 'u8': {
      const high = readValue(view, offset + (little ? 4 : 0), type === 'i8' ? 'i4' : 'u4', little);
      return high * 2 ** 32 + view.getUint32(offset + (little ? 0 : 4), little);
    }
  }
}

/** Reads a field from a view that begins at byte 1 of what the field is counted from. */
export function readField(view: DataView, { start, type }: FieldPosition, little: boolean): number {
  return readValue(view, start - 1, type, little);
}
