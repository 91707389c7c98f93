import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import { countOf } from '@/src/utils/formatNumber';

import { BINARY_FIELDS, type BinaryFieldKey } from '../fields/binaryFields';
import { readField } from '../fields/HeaderField';
import { NotSegyError } from '../NotSegyError';
import { type ByteOrder, parseRevision, type RevisionStamp } from '../revision';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES, TAPE_LABEL_BYTES } from '../sizes';
import { decodeText } from '../text/characterSets';
import type { LayoutOverrides } from './LayoutOverrides';
import { otherFormatOf } from './otherFormatOf';

/** The textual and binary headers, read in one byte order. */
export interface FileHeader extends RevisionStamp {
  bytes: Uint8Array;
  textOffset: number;
  byteOrder: ByteOrder;
  orderEvidence: 'constant' | 'formatCode' | 'fileSize';
  value(key: BinaryFieldKey): number;
}

export const BYTE_ORDER_CONSTANT = 0x01020304;
const PAIR_SWAPPED_CONSTANT = 0x02010403;
const TAPE_LABEL = /^.{4}SY.{3}RECORD/;

export function fileHeaderOf(bytes: Uint8Array, textOffset: number, byteOrder: ByteOrder): FileHeader {
  const view = viewOf(bytes);
  const value = (key: BinaryFieldKey): number => readField(view, BINARY_FIELDS[key], byteOrder === 'little');
  const revisionAt = BINARY_FIELDS.revision.start - 1;
  const byFormat = SAMPLE_FORMATS[value('formatCode')] ? 'formatCode' : 'fileSize';
  return {
    bytes,
    textOffset,
    byteOrder,
    orderEvidence: value('byteOrderConstant') === BYTE_ORDER_CONSTANT ? 'constant' : byFormat,
    value,
    ...parseRevision(bytes[revisionAt], bytes[revisionAt + 1], byteOrder),
  };
}

/** The file's header in each byte order that it could have, the likelier first. */
export async function readFileHeader(source: ByteSource, overrides: LayoutOverrides): Promise<FileHeader[]> {
  const start = await source.read(0, TAPE_LABEL_BYTES + FILE_HEADER_BYTES);
  const textOffset = TAPE_LABEL.test(decodeText(start.subarray(0, 15), 'ascii')) ? TAPE_LABEL_BYTES : 0;
  if (source.size < textOffset + FILE_HEADER_BYTES) {
    const size = `It is ${countOf(source.size, 'byte')}; the headers alone take 3,600.`;
    throw new NotSegyError([size, await otherFormatOf(source)].filter(Boolean).join(' '));
  }

  const bytes = start.subarray(textOffset, textOffset + FILE_HEADER_BYTES);
  const both = [fileHeaderOf(bytes, textOffset, 'big'), fileHeaderOf(bytes, textOffset, 'little')];
  if (both[0].value('byteOrderConstant') === PAIR_SWAPPED_CONSTANT) {
    throw new NotSegyError(
      'Bytes 3297–3300 say that each pair of bytes is swapped, which is neither big-endian nor little-endian. Ask for a big-endian copy.',
    );
  }
  // A format code is known in one order at most. It agrees with the constant unless a tool swapped
  // the file's fields without knowing of the constant, and then it is the code that is right.
  const settled =
    both.find((header) => header.byteOrder === overrides.byteOrder) ??
    both.find((header) => SAMPLE_FORMATS[header.value('formatCode')]) ??
    both.find((header) => header.orderEvidence === 'constant');
  return settled ? [settled] : both;
}

/** The revision 2 field if it is set and may be trusted, else the older one. */
export function declaredValue(header: FileHeader, older: BinaryFieldKey, extended: BinaryFieldKey): number {
  const value = header.value(extended);
  const isSane = value > 1e-6 && value < 1e9;
  return isSane && (header.revision === 2 || header.value(older) === 0) ? value : header.value(older);
}
