import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import { countOf } from '@/src/utils/formatNumber';

import { BINARY_FIELDS, type BinaryFieldKey } from '../fields/binaryFields';
import { readField } from '../fields/HeaderField';
import { NotSegyError } from '../NotSegyError';
import { type ByteOrder, parseRevision, type RevisionStamp } from '../revision';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES, TAPE_LABEL_BYTES, TEXT_BYTES } from '../sizes';
import { decodeText } from '../text/characterSets';
import { looksLikeText } from '../text/detectEncoding';
import type { Layout } from './Layout';
import type { LayoutOverrides } from './LayoutOverrides';
import { isTextFile, otherFormatOf } from './otherFormatOf';

/** The textual and binary headers, read in one byte order, with what the user says over them. */
export interface FileHeader extends RevisionStamp, Pick<Layout, 'declared' | 'sampleFormat' | 'overrides'> {
  bytes: Uint8Array;
  textOffset: number;
  byteOrder: ByteOrder;
  /** The textual header is text, or blank. */
  opensWithText: boolean;
  /** Most of the binary header is zeros, as it is where writers leave unassigned bytes alone. */
  isMostlyUnset: boolean;
  value(key: BinaryFieldKey): number;
}

export const BYTE_ORDER_CONSTANT = 0x01020304;
const PAIR_SWAPPED_CONSTANT = 0x02010403;
const TAPE_LABEL = /^.{4}SY.{3}RECORD/;

export function fileHeaderOf(
  bytes: Uint8Array,
  textOffset: number,
  byteOrder: ByteOrder,
  overrides: LayoutOverrides = {},
): FileHeader {
  const view = viewOf(bytes);
  const value = (key: BinaryFieldKey): number => readField(view, BINARY_FIELDS[key], byteOrder === 'little');
  const revisionAt = BINARY_FIELDS.revision.start - 1;
  const stamp = parseRevision(bytes[revisionAt], bytes[revisionAt + 1], byteOrder);
  // The revision 2 field if it is set and may be trusted, else the older one.
  const either = (older: number, extended: number): number =>
    extended > 1e-6 && extended < 1e9 && (stamp.revision === 2 || older === 0) ? extended : older;
  let unsetBytes = 0;
  for (let at = TEXT_BYTES; at < FILE_HEADER_BYTES; at += 4) if (view.getUint32(at) === 0) unsetBytes += 4;
  return {
    ...stamp,
    bytes,
    textOffset,
    byteOrder,
    overrides,
    value,
    sampleFormat: overrides.formatCode ?? value('formatCode'),
    declared: {
      samplesPerTrace: either(value('samplesPerTrace'), value('extendedSamples')),
      sampleIntervalUs: either(value('sampleInterval'), value('extendedInterval')),
      traceCount: stamp.revision === 2 ? value('traceCount') : 0,
    },
    opensWithText: looksLikeText(bytes) || !bytes.subarray(0, TEXT_BYTES).some(Boolean),
    isMostlyUnset: unsetBytes > (FILE_HEADER_BYTES - TEXT_BYTES) / 2,
  };
}

/** The header in each byte order that it could have, the likelier first. */
export function fileHeadersOf(
  bytes: Uint8Array,
  textOffset = 0,
  overrides: LayoutOverrides = {},
): FileHeader[] {
  const both = (['big', 'little'] as const).map((order) => fileHeaderOf(bytes, textOffset, order, overrides));
  // A format code is known in one order at most. It agrees with the constant unless a tool swapped
  // the file's fields without knowing of the constant, and then it is the code that is right.
  const settled =
    both.find(({ byteOrder }) => byteOrder === overrides.byteOrder) ??
    both.find(({ value }) => SAMPLE_FORMATS[value('formatCode')]) ??
    both.find(({ value }) => value('byteOrderConstant') === BYTE_ORDER_CONSTANT);
  return settled ? [settled] : both;
}

/** As `fileHeadersOf`, behind any tape label. Throws `NotSegyError` if the file can have no such header. */
export async function readFileHeader(source: ByteSource, overrides: LayoutOverrides): Promise<FileHeader[]> {
  const start = await source.read(0, TAPE_LABEL_BYTES + FILE_HEADER_BYTES);
  const textOffset = TAPE_LABEL.test(decodeText(start.subarray(0, 15), 'ascii')) ? TAPE_LABEL_BYTES : 0;
  const bytes = start.subarray(textOffset, textOffset + FILE_HEADER_BYTES);
  const isShort = bytes.length < FILE_HEADER_BYTES;
  // Text is refused before any layout is tried, since the rows of a table repeat as trace headers do.
  if (isShort || isTextFile(start.subarray(0, FILE_HEADER_BYTES))) {
    const size = isShort && `It is ${countOf(source.size, 'byte')}; the headers alone take 3,600.`;
    throw new NotSegyError([size, await otherFormatOf(source)].filter(Boolean).join(' '));
  }
  const constant = readField(viewOf(bytes), BINARY_FIELDS.byteOrderConstant, false);
  if (constant === PAIR_SWAPPED_CONSTANT && !overrides.byteOrder) {
    throw new NotSegyError(
      'Bytes 3297–3300 say that each pair of bytes is swapped, which is neither big-endian nor little-endian. Ask for a big-endian copy.',
      true,
    );
  }
  return fileHeadersOf(bytes, textOffset, overrides);
}
