import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { SAMPLE_FORMATS, SAMPLE_SIZES } from '../sampleFormats';
import { FILE_HEADER_BYTES, TEXT_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { decodeDetected, looksLikeText } from '../text/detectEncoding';
import { statedSamples } from '../traceTiming';
import { fixedTraceStart, type Framing, knownHeaderBytes } from './Layout';
import type { LayoutOverrides } from './LayoutOverrides';
import { declaredValue, type FileHeader } from './readFileHeader';
import { countTextRecords, countToEndText } from './textRecords';

type Start = Pick<Framing, 'extTextHeaders' | 'firstTraceOffset'>;

const MOST_EXTRA_HEADERS = 255;
const EXTENSION_NAME = 'SEG00001';

function distinct(values: number[]): number[] {
  return [...new Set(values)];
}

async function startsOf(source: ByteSource, header: FileHeader, job: Job): Promise<Start[]> {
  const headerEnd = header.textOffset + FILE_HEADER_BYTES;
  const stated = header.value('extTextHeaders');
  const declared = stated === -1 ? ((await countToEndText(source, headerEnd, job)) ?? -1) : stated;
  const found = await countTextRecords(source, headerEnd, source.size, job);
  const starts = distinct([declared, found, 0])
    .map((extTextHeaders) => ({ extTextHeaders, firstTraceOffset: headerEnd + extTextHeaders * TEXT_BYTES }))
    .filter(({ firstTraceOffset }) => firstTraceOffset >= headerEnd && firstTraceOffset <= source.size);

  const offset = header.value('firstTraceOffset');
  if (header.revision < 2 || offset < headerEnd || offset > source.size) return starts;
  const { extTextHeaders } = starts.find(({ firstTraceOffset }) => firstTraceOffset <= offset) ?? starts[0];
  return [{ extTextHeaders, firstTraceOffset: offset }, ...starts];
}

function extraHeaderCounts(header: FileHeader, secondBlockName: string): number[] {
  // 2.0 counts them in four bytes and 2.1 in two, and files stamped as one use the form of the other.
  const forms = [header.value('extraHeaders20'), header.value('extraHeaders21')];
  if (header.revisionMinor > 0) forms.reverse();
  const declared =
    header.revision === 2 ? forms.filter((count) => count > 0 && count <= MOST_EXTRA_HEADERS) : [];
  return distinct([...declared, ...(secondBlockName === EXTENSION_NAME ? [1] : []), 0]);
}

/** The sample counts that a header states, at the format's size or, for an unknown format, at any. */
function sampleShapes(
  header: FileHeader,
  inFirstTrace: number,
  { samplesPerTrace: given, formatCode = header.value('formatCode') }: LayoutOverrides,
): Pick<Framing, 'samplesPerTrace' | 'bytesPerSample'>[] {
  const declared = declaredValue(header, 'samplesPerTrace', 'extendedSamples');
  const stated = distinct(given ? [given] : [declared, header.value('samplesPerTrace'), inFirstTrace]).filter(
    (count) => count > 0,
  );
  const format = SAMPLE_FORMATS[formatCode];
  return (format ? [format.bytes] : SAMPLE_SIZES).flatMap((bytesPerSample) =>
    stated.map((samplesPerTrace) => ({ samplesPerTrace, bytesPerSample })),
  );
}

function dataEnds(framing: Framing, header: FileHeader, textRecordsAtEnd: number): number[] {
  const fileSize = framing.dataEnd;
  const trailers = header.revision === 2 ? header.value('trailerRecords') : 0;
  const traces = header.value('traceCount');
  const afterDeclaredTraces = fixedTraceStart(framing, traces);
  return distinct([
    fileSize - Math.max(0, trailers) * TEXT_BYTES,
    ...(trailers === -1 && traces > 0 ? [afterDeclaredTraces] : []),
    fileSize - textRecordsAtEnd * TEXT_BYTES,
    fileSize,
  ]).filter(
    (end) => end >= framing.firstTraceOffset && end <= fileSize && (fileSize - end) % TEXT_BYTES === 0,
  );
}

/** The ways that the headers allow of cutting the file into traces of one length, the declared one first. */
export async function candidateFramings(
  source: ByteSource,
  header: FileHeader,
  overrides: LayoutOverrides,
  job: Job,
): Promise<Framing[]> {
  const candidates: Framing[] = [];
  const textRecordsAtEnd = await countTextRecords(
    source,
    source.size,
    header.textOffset + FILE_HEADER_BYTES,
    job,
  );
  const { firstTraceOffset } = overrides;
  for (const start of firstTraceOffset
    ? [{ firstTraceOffset, extTextHeaders: 0 }]
    : await startsOf(source, header, job)) {
    const firstTrace = await source.read(start.firstTraceOffset, 2 * TRACE_HEADER_BYTES);
    const isText = looksLikeText(firstTrace.subarray(0, TRACE_HEADER_BYTES));
    const name = decodeDetected(firstTrace.subarray(2 * TRACE_HEADER_BYTES - 8)).replace(/[\0 ]/g, '');

    for (const extraHeaders of extraHeaderCounts(header, name)) {
      const hasExtension = extraHeaders > 0 && (name === EXTENSION_NAME || name === '');
      const form = { ...start, byteOrder: header.byteOrder, extraHeaders, hasExtension };
      const hasHeader = firstTrace.length >= knownHeaderBytes(form);
      const inFirstTrace = hasHeader ? statedSamples(viewOf(firstTrace), 0, form) : 0;
      // A header filled with spaces reads as text, but text does not state the sample count.
      if (isText && inFirstTrace !== header.value('samplesPerTrace')) continue;

      for (const shape of sampleShapes(header, inFirstTrace, overrides)) {
        const framing = { ...form, ...shape, trailerRecords: 0, dataEnd: source.size };
        for (const dataEnd of dataEnds(framing, header, textRecordsAtEnd)) {
          candidates.push({ ...framing, dataEnd, trailerRecords: (source.size - dataEnd) / TEXT_BYTES });
        }
      }
    }
  }
  return candidates;
}
