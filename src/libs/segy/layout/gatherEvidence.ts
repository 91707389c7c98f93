import { type ByteSource, viewOf } from '@/src/utils/byteSource';

import { statedInterval, statedSamples } from '../traceTiming';
import { compareHeaders, type Likeness } from './compareHeaders';
import { fixedTraceStart, knownHeaderBytes, type TraceArrangement, traceStride } from './Layout';
import type { FileHeader } from './readFileHeader';

/** An arrangement, with what the file's size and a few of its traces say of it. */
export interface Candidate {
  header: FileHeader;
  arrangement: TraceArrangement;
  wholeTraces: number;
  dividesExactly: boolean;
  /** The header that the others were held against: the first, or the second if the first is damaged. */
  reference: Uint8Array;
  opensWithReference: boolean;
  /** How the header after the reference compares with it. */
  nextHeader: Likeness;
  headers: 'confirm' | 'silent' | 'contradict';
  /** The reference states the binary header's sample count or interval. */
  echoesBinaryHeader: boolean;
  /** The headers looked at do not all state the same sample count. */
  lengthsVary: boolean;
  /** The format is a float, and the samples at its size have exponents that no data has. */
  hasWildFloats: boolean;
}

const FLOAT_BYTES: Record<number, number | undefined> = { 1: 4, 5: 4, 6: 8 };
const SAMPLES_JUDGED = 128;

function probedTraces(headerCount: number): number[] {
  const spread = [0.25, 0.5, 0.75].map((share) => Math.floor(share * headerCount));
  const later = [1, 2, ...spread, headerCount - 2, headerCount - 1];
  return [...new Set([0, ...later.filter((index) => index > 0 && index < headerCount)])];
}

function verdictOf(likenesses: Likeness[]): Candidate['headers'] {
  const [alike, unlike, blank] = ['alike', 'unlike', 'blank'].map(
    (kind) => likenesses.filter((likeness) => likeness === kind).length,
  );
  if (likenesses[0] === 'unlike' || unlike > alike) return 'contradict';
  return alike > likenesses.length / 2 || (alike > 1 && alike + blank === likenesses.length)
    ? 'confirm'
    : 'silent';
}

async function hasWildFloats(
  source: ByteSource,
  format: number,
  arrangement: TraceArrangement,
): Promise<boolean> {
  const { bytesPerSample: size, samplesPerTrace, byteOrder } = arrangement;
  if (FLOAT_BYTES[format] !== size) return false;
  // From the middle of the trace, since its top is often muted.
  const left = Math.ceil(samplesPerTrace / 2);
  const bytes = await source.read(
    fixedTraceStart(arrangement, 1) - left * size,
    Math.min(left, SAMPLES_JUDGED) * size,
  );
  let wild = 0;
  for (let at = 0; at + size <= bytes.length; at += size) {
    const exponent = bytes[at + (byteOrder === 'big' ? 0 : size - 1)] & 0x7f;
    const isZero = bytes.subarray(at, at + size).every((byte) => (byte & 0x7f) === 0);
    if (!isZero && (exponent < 0x10 || exponent > 0x70)) wild += size;
  }
  return wild > bytes.length / 8;
}

export async function gatherEvidence(
  source: ByteSource,
  header: FileHeader,
  arrangement: TraceArrangement,
): Promise<Candidate> {
  const stride = traceStride(arrangement);
  const headerBytes = knownHeaderBytes(arrangement);
  const dataBytes = arrangement.dataEnd - arrangement.firstTraceOffset;
  // A trace that was cut short still has its header to show.
  const probed = probedTraces(Math.floor((dataBytes - headerBytes) / stride) + 1);
  const headers = await Promise.all(
    probed.map((index) => source.read(fixedTraceStart(arrangement, index), headerBytes)),
  );
  const stated = (read: typeof statedSamples): number[] =>
    headers.map((bytes) => (bytes.length < headerBytes ? 0 : read(viewOf(bytes), 0, arrangement)));
  const lengths = stated(statedSamples);
  const against = (at: number): Likeness[] =>
    headers.slice(at + 1).map((other) => compareHeaders(headers[at], other));

  // The second header stands in for the first only if it states this very length: smooth samples are alike too.
  const standsIn = lengths[1] === arrangement.samplesPerTrace && verdictOf(against(1)) === 'confirm';
  const at = standsIn && verdictOf(against(0)) !== 'confirm' ? 1 : 0;
  const likenesses = against(at);
  const echoes = (value: number, declared: number): boolean => value > 0 && value === declared;
  return {
    header,
    arrangement,
    wholeTraces: Math.floor(dataBytes / stride),
    dividesExactly: dataBytes % stride === 0,
    reference: headers[at],
    opensWithReference: at === 0,
    nextHeader: likenesses[0] ?? 'unclear',
    headers: verdictOf(likenesses),
    echoesBinaryHeader:
      echoes(lengths[at], header.declared.samplesPerTrace) ||
      echoes(stated(statedInterval)[at], header.declared.sampleIntervalUs),
    lengthsVary: lengths.some((length) => length !== lengths[0]),
    hasWildFloats: await hasWildFloats(source, header.sampleFormat, arrangement),
  };
}
