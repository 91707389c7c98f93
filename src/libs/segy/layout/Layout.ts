import type { ByteOrder, Revision } from '../revision';
import { TRACE_HEADER_BYTES } from '../sizes';
import type { TextEncoding } from '../text/characterSets';
import type { VerticalUnit } from '../verticalUnit';
import type { LayoutOverrides } from './LayoutOverrides';

/** Where a file's traces start and end, and what each is made of. */
export interface TraceArrangement {
  byteOrder: ByteOrder;
  extTextHeaders: number;
  firstTraceOffset: number;
  /** Additional 240-byte headers on each trace. */
  extraHeaders: number;
  /** The first additional header is the standard extension 1. */
  hasExtension: boolean;
  bytesPerSample: number;
  /** For traces of varying length, the length of those that do not state their own. */
  samplesPerTrace: number;
  trailerRecords: number;
  /** Where the traces should end: the file's end, less any trailer. */
  dataEnd: number;
}

/** The likely reason that bytes after the last trace were not read. */
export type UnreadCause = 'padding' | 'cutShort' | 'secondFile' | 'textMode' | 'lostBytes';

/** How a file is read: the values in use, after any inference. Plain data, so it can be stored. */
export interface Layout extends TraceArrangement {
  fileSize: number;
  /** 128 behind a tape label, otherwise 0. */
  textOffset: number;
  textEncoding: TextEncoding;
  revision: Revision;
  revisionMinor: number;
  /** The binary header's code. */
  formatCode: number;
  /** The code in use: the user's, else the header's. */
  sampleFormat: number;
  /** The format that samples are read as, or null if they are not decoded. `chooseDecoding` sets it. */
  decodedAs: number | null;
  /** The float format that the samples evidently have, where the header names the other. Otherwise null. */
  evidentFormat: number | null;
  /** 0 when no header gives one. */
  sampleIntervalUs: number;
  /** The first trace's recording delay. */
  firstSampleMs: number;
  /** The user's choice, which no stage sees. Read it through `verticalUnitOf`. */
  verticalUnit?: VerticalUnit;
  /** From bytes 3255-3256. */
  lengthUnit: 'm' | 'ft' | null;
  traceCount: number;
  /** The walk over traces of varying length stopped at the inventory bound. */
  traceCountIsLowerBound: boolean;
  variableLength: boolean;
  /** The longest trace, which is `samplesPerTrace` unless lengths vary. */
  maxSamples: number;
  /** Bytes after the last whole trace that belong to no trace and no trailer. */
  trailingBytes: number;
  /** Null when there are no trailing bytes. */
  unreadCause: UnreadCause | null;
  /** What the binary header claims, 0 where it is silent. */
  declared: { samplesPerTrace: number; sampleIntervalUs: number; traceCount: number };
  /** The bytes that each value is read from, as words to follow "bytes". */
  statedAt: Record<'binarySamples' | 'binaryInterval' | 'traceSamples' | 'traceInterval', string>;
  overrides: LayoutOverrides;
  /** Everything that was inferred, in words for the user. */
  notes: string[];
}

export function traceStride({ extraHeaders, samplesPerTrace, bytesPerSample }: TraceArrangement): number {
  return TRACE_HEADER_BYTES * (1 + extraHeaders) + samplesPerTrace * bytesPerSample;
}

/** Where a trace starts if all are of one length. */
export function fixedTraceStart(arrangement: TraceArrangement, index: number): number {
  return arrangement.firstTraceOffset + index * traceStride(arrangement);
}

/** The bytes at the start of a trace that hold fields we know. */
export function knownHeaderBytes({ hasExtension }: Pick<TraceArrangement, 'hasExtension'>): number {
  return TRACE_HEADER_BYTES * (hasExtension ? 2 : 1);
}
