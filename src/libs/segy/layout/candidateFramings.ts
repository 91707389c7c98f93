import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES, TEXT_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { decodeDetected, looksLikeText } from '../text/detectEncoding';
import { statedSamples } from '../traceTiming';
import { type Framing, knownHeaderBytes, traceStride } from './Layout';
import { declaredValue, type FileHeader } from './readFileHeader';
import { countTextRecords, countToEndText } from './textRecords';

export interface Candidate extends Framing {
  /** No header states these values, so the trace headers must vouch for them. */
  isGuess: boolean;
}

type Start = Pick<Framing, 'extTextHeaders' | 'firstTraceOffset'>;

const SAMPLE_SIZES = [4, 2, 1, 8, 3];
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

/** Sample counts and sizes: those that a header states, then the guesses. */
function sampleShapes(
  header: FileHeader,
  inFirstTrace: number,
): [count: number, size: number, isGuess: boolean][] {
  const declared = declaredValue(header, 'samplesPerTrace', 'extendedSamples');
  const stated = distinct([declared, header.value('samplesPerTrace'), inFirstTrace]).filter(
    (count) => count > 0,
  );
  // Writers older than revision 2 keep only the low 16 bits of a longer count.
  const wrapped = [1, 2, 3].map((turns) => header.value('samplesPerTrace') + turns * 0x10000);
  const formatSize = SAMPLE_FORMATS[header.value('formatCode')]?.bytes;
  const sizes = distinct([formatSize ?? SAMPLE_SIZES[0], ...SAMPLE_SIZES]);
  return [
    ...sizes.flatMap((size) =>
      stated.map((count): [number, number, boolean] => [count, size, size !== (formatSize ?? size)]),
    ),
    ...wrapped.map((count): [number, number, boolean] => [count, sizes[0], true]),
  ];
}

function dataEnds(framing: Framing, header: FileHeader, textRecordsAtEnd: number): number[] {
  const fileSize = framing.dataEnd;
  const trailers = header.revision === 2 ? header.value('trailerRecords') : 0;
  const traces = header.value('traceCount');
  const afterDeclaredTraces = framing.firstTraceOffset + traces * traceStride(framing);
  return distinct([
    fileSize - Math.max(0, trailers) * TEXT_BYTES,
    ...(trailers === -1 && traces > 0 ? [afterDeclaredTraces] : []),
    fileSize - textRecordsAtEnd * TEXT_BYTES,
    fileSize,
  ]).filter(
    (end) => end >= framing.firstTraceOffset && end <= fileSize && (fileSize - end) % TEXT_BYTES === 0,
  );
}

/** Every way that the file could be cut into traces of one length, starting with what its header declares. */
export async function candidateFramings(
  source: ByteSource,
  header: FileHeader,
  job: Job,
): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  const textRecordsAtEnd = await countTextRecords(
    source,
    source.size,
    header.textOffset + FILE_HEADER_BYTES,
    job,
  );
  for (const start of await startsOf(source, header, job)) {
    const firstTrace = await source.read(start.firstTraceOffset, 2 * TRACE_HEADER_BYTES);
    if (looksLikeText(firstTrace.subarray(0, TRACE_HEADER_BYTES))) continue;
    const name = decodeDetected(firstTrace.subarray(2 * TRACE_HEADER_BYTES - 8)).replace(/[\0 ]/g, '');

    for (const extraHeaders of extraHeaderCounts(header, name)) {
      const hasExtension = extraHeaders > 0 && (name === EXTENSION_NAME || name === '');
      const form = { ...start, byteOrder: header.byteOrder, extraHeaders, hasExtension };
      const hasHeader = firstTrace.length >= knownHeaderBytes(form);
      const shapes = sampleShapes(header, hasHeader ? statedSamples(viewOf(firstTrace), 0, form) : 0);

      for (const [samplesPerTrace, bytesPerSample, isGuess] of shapes) {
        const framing = { ...form, samplesPerTrace, bytesPerSample, trailerRecords: 0, dataEnd: source.size };
        for (const dataEnd of dataEnds(framing, header, textRecordsAtEnd)) {
          candidates.push({
            ...framing,
            dataEnd,
            trailerRecords: (source.size - dataEnd) / TEXT_BYTES,
            isGuess,
          });
        }
      }
    }
  }
  return candidates;
}
