import { byteRange, type FieldPosition } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { TRACE_HEADER_BYTES } from '../sizes';

export const MAPPED_FIELDS = ['inline', 'crossline', 'x', 'y', 'scalar'] as const;
export type MappedField = (typeof MAPPED_FIELDS)[number];

export interface FieldMapping {
  startByte: number;
  length: 2 | 4;
  type: 'signed' | 'unsigned' | 'float' | 'ibm';
}

export type ByteMapping = Record<MappedField, FieldMapping>;

export const MAPPED_FIELD_NAMES: Record<MappedField, string> = {
  inline: 'Inline',
  crossline: 'Crossline',
  x: 'X',
  y: 'Y',
  scalar: 'Scalar',
};

export function signedAt(startByte: number, length: 2 | 4 = 4): FieldMapping {
  return { startByte, length, type: 'signed' };
}

/** The same in every revision, although revision 0 leaves bytes 181-240 free for any use. */
export const DEFAULT_MAPPING: ByteMapping = {
  inline: signedAt(TRACE_FIELDS.inline.start),
  crossline: signedAt(TRACE_FIELDS.crossline.start),
  x: signedAt(TRACE_FIELDS.cdpX.start),
  y: signedAt(TRACE_FIELDS.cdpY.start),
  scalar: signedAt(TRACE_FIELDS.coordinateScalar.start, 2),
};

export function isFloatType(type: FieldMapping['type']): boolean {
  return type === 'float' || type === 'ibm';
}

export function positionOf({ startByte, length, type }: FieldMapping): FieldPosition {
  if (isFloatType(type)) return { start: startByte, type: type === 'ibm' ? 'h4' : 'f4' };
  return { start: startByte, type: type === 'signed' ? `i${length}` : `u${length}` };
}

export function isSameField(a: FieldMapping, b: FieldMapping): boolean {
  return a.startByte === b.startByte && a.length === b.length && a.type === b.type;
}

/** What is wrong with a field's mapping, in words for the user, or null. */
export function mappingProblem({ startByte, length, type }: FieldMapping): string | null {
  const lastStart = TRACE_HEADER_BYTES - length + 1;
  if (!Number.isInteger(startByte) || startByte < 1 || startByte > lastStart) {
    return `Enter a start byte from 1 to ${lastStart}, so that ${length} bytes fit in the 240-byte header.`;
  }
  if (!isFloatType(type) || length === 4) return null;
  return `An ${type === 'ibm' ? 'IBM' : 'IEEE'} float is 4 bytes long.`;
}

/** "189/4", or "181/4 float" where the type is not the usual one. */
export function describeMapping({ startByte, length, type }: FieldMapping): string {
  return `${startByte}/${length}${type === 'signed' ? '' : ` ${type === 'ibm' ? 'IBM float' : type}`}`;
}

const TYPE_WORDS = { signed: '', unsigned: ', unsigned', float: ', IEEE float', ibm: ', IBM float' };

/** "bytes 189–192", or "bytes 181–184, IEEE float" where the type is not the usual one. */
export function spellMapping(field: FieldMapping): string {
  return `bytes ${byteRange(positionOf(field))}${TYPE_WORDS[field.type]}`;
}

export const SHOT_KEY = {
  inline: signedAt(TRACE_FIELDS.record.start),
  crossline: signedAt(TRACE_FIELDS.channel.start),
};

/** Whether the line numbers are read from the field record and the channel. */
export function isShotKey({ inline, crossline }: Pick<ByteMapping, 'inline' | 'crossline'>): boolean {
  return isSameField(inline, SHOT_KEY.inline) && isSameField(crossline, SHOT_KEY.crossline);
}
