import { range } from 'd3-array';

import { type ByteSource, viewOf } from '@/src/utils/byteSource';
import type { Job } from '@/src/utils/job';

import { SAMPLE_FORMATS, SAMPLE_SIZES } from '../sampleFormats';
import { FILE_HEADER_BYTES, TEXT_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { decodeDetected, looksLikeText } from '../text/detectEncoding';
import { statedSamples } from '../traceTiming';
import { compareHeaders } from './compareHeaders';
import { fixedTraceStart, knownHeaderBytes, type TraceArrangement, traceStride } from './Layout';
import type { FileHeader } from './readFileHeader';
import { countTextRecords, countToEndText, trailerCounts } from './textRecords';

type Start = Pick<TraceArrangement, 'extTextHeaders' | 'firstTraceOffset'>;

const MOST_EXTRA_HEADERS = 255;
const EXTENSION_NAME = 'SEG00001';
const LONGEST_GUESSED_TRACE = 2 ** 20;
const MOST_GUESSES = 200;
const WRAP = 0x10000;

const distinct = (values: number[]): number[] => [...new Set(values)];

async function startsOf(source: ByteSource, header: FileHeader, job: Job): Promise<Start[]> {
  const headerEnd = header.textOffset + FILE_HEADER_BYTES;
  const stated = header.value('extTextHeaders');
  const declared = stated === -1 ? await countToEndText(source, headerEnd, job) : stated;
  const starts = distinct([declared, await countTextRecords(source, headerEnd, source.size, job), 0])
    .filter((count) => count >= 0)
    .map((extTextHeaders) => ({ extTextHeaders, firstTraceOffset: headerEnd + extTextHeaders * TEXT_BYTES }));

  const given = header.overrides.firstTraceOffset;
  const offset = given ?? (header.revision === 2 ? header.value('firstTraceOffset') : 0);
  const before = starts.find(({ firstTraceOffset }) => firstTraceOffset <= offset);
  const atOffset = before ? [{ ...before, firstTraceOffset: offset }] : [];
  return [...atOffset, ...(given ? [] : starts)].filter((start) => start.firstTraceOffset <= source.size);
}

function extraHeaderCounts(header: FileHeader, secondBlockName: string): number[] {
  // 2.0 counts them in four bytes and 2.1 in two, and files stamped as one use the form of the other.
  const forms = header.revision === 2 ? [header.value('extraHeaders20'), header.value('extraHeaders21')] : [];
  const declared = forms.filter((count) => count > 0 && count <= MOST_EXTRA_HEADERS);
  return distinct([...declared, secondBlockName === EXTENSION_NAME ? 1 : 0, 0]);
}

/** Every arrangement that some header states, within the user's overrides. The binary header's comes first. */
export async function statedArrangements(
  source: ByteSource,
  header: FileHeader,
  job: Job,
): Promise<TraceArrangement[]> {
  const { byteOrder, overrides, declared } = header;
  const format = SAMPLE_FORMATS[header.sampleFormat];
  const trailers = distinct([...(await trailerCounts(source, header, job)), 0]);
  const arrangements: TraceArrangement[] = [];
  for (const start of await startsOf(source, header, job)) {
    const first = await source.read(start.firstTraceOffset, 2 * TRACE_HEADER_BYTES);
    const isText = !overrides.firstTraceOffset && looksLikeText(first.subarray(0, TRACE_HEADER_BYTES));
    const name = decodeDetected(first.subarray(2 * TRACE_HEADER_BYTES - 8)).replace(/[\0 ]/g, '');

    for (const extraHeaders of extraHeaderCounts(header, name)) {
      const hasExtension = extraHeaders > 0 && (name === EXTENSION_NAME || name === '');
      const form = { ...start, byteOrder, extraHeaders, hasExtension };
      const own = first.length < knownHeaderBytes(form) ? 0 : statedSamples(viewOf(first), 0, form);
      // A header filled with spaces reads as text, but text does not state the sample count.
      if (isText && own !== header.value('samplesPerTrace')) continue;
      const counts = overrides.samplesPerTrace
        ? [overrides.samplesPerTrace]
        : distinct([declared.samplesPerTrace, header.value('samplesPerTrace'), own]).filter(Boolean);

      for (const bytesPerSample of format ? [format.bytes] : SAMPLE_SIZES)
        for (const samplesPerTrace of counts)
          for (const trailerRecords of trailers) {
            const dataEnd = source.size - trailerRecords * TEXT_BYTES;
            arrangements.push({ ...form, bytesPerSample, samplesPerTrace, trailerRecords, dataEnd });
          }
    }
  }
  return arrangements.filter(({ firstTraceOffset, dataEnd }) => firstTraceOffset <= dataEnd);
}

function divisorsOf(bytes: number): number[] {
  const divisors = new Set<number>();
  for (let divisor = 1; divisor * divisor <= bytes && divisor <= LONGEST_GUESSED_TRACE; divisor++) {
    if (bytes % divisor === 0) divisors.add(divisor).add(bytes / divisor);
  }
  return [...divisors].sort((a, b) => a - b);
}

/**
 * What the file would be if the count had wrapped past 65,535, the format code gave the wrong size, or the count
 * were stale. Each must lead to a second header, unless it is a wrapped count that fills the file with one trace.
 */
export async function guessedArrangements(
  source: ByteSource,
  { overrides }: FileHeader,
  stated: TraceArrangement,
  job: Job,
): Promise<TraceArrangement[]> {
  const dataBytes = stated.dataEnd - stated.firstTraceOffset;
  const countFor = (stride: number): number =>
    (stride - traceStride({ ...stated, samplesPerTrace: 0 })) / stated.bytesPerSample;
  const withCounts = (counts: number[]): TraceArrangement[] =>
    (overrides.samplesPerTrace ? [] : counts)
      .filter((count) => Number.isInteger(count) && count > 0)
      .slice(0, MOST_GUESSES)
      .map((samplesPerTrace) => ({ ...stated, samplesPerTrace }));
  const wrapped = withCounts(range(1, MOST_GUESSES).map((turns) => stated.samplesPerTrace + turns * WRAP));
  const stale = withCounts(divisorsOf(dataBytes).map(countFor));
  const resized = (overrides.formatCode ? [] : SAMPLE_SIZES).map((bytesPerSample) => ({
    ...stated,
    bytesPerSample,
  }));

  const first = await source.read(stated.firstTraceOffset, TRACE_HEADER_BYTES);
  const guesses = wrapped.filter((guess) => traceStride(guess) === dataBytes);
  for (const guess of [...wrapped, ...stale, ...resized].filter(
    (one) => traceStride(one) + knownHeaderBytes(one) <= dataBytes,
  )) {
    const second = await source.read(fixedTraceStart(guess, 1), knownHeaderBytes(guess));
    if (
      compareHeaders(first, second) === 'alike' ||
      statedSamples(viewOf(second), 0, guess) === guess.samplesPerTrace
    )
      guesses.push(guess);
    await job.checkpoint();
  }
  return guesses;
}
