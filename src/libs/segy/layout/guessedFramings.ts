import { viewOf } from '@/src/utils/byteSource';

import { SAMPLE_SIZES } from '../sampleFormats';
import { statedSamples } from '../traceTiming';
import { type Framing, knownHeaderBytes, traceStride } from './Layout';

const LONGEST_GUESSED_TRACE = 2 ** 20;
const MOST_GUESSES = 200;

function divisorsOf(bytes: number): number[] {
  const divisors = new Set<number>();
  for (let divisor = 1; divisor * divisor <= bytes && divisor <= LONGEST_GUESSED_TRACE; divisor++) {
    if (bytes % divisor === 0) divisors.add(divisor).add(bytes / divisor);
  }
  return [...divisors].filter((divisor) => divisor <= LONGEST_GUESSED_TRACE).sort((a, b) => a - b);
}

/**
 * For a file that fits nothing its headers state: the traces that would divide it exactly, if the sample count
 * is stale or has wrapped past 65,535, or if the format code gives the wrong sample size.
 */
export function guessedFramings(declared: Framing, firstHeader: Uint8Array): Framing[] {
  const dataBytes = declared.dataEnd - declared.firstTraceOffset;
  const headerBytes = traceStride({ ...declared, samplesPerTrace: 0 });
  const byCount = divisorsOf(dataBytes)
    .map((stride) => ({ ...declared, samplesPerTrace: (stride - headerBytes) / declared.bytesPerSample }))
    .filter(({ samplesPerTrace }) => Number.isInteger(samplesPerTrace) && samplesPerTrace > 0)
    .slice(0, MOST_GUESSES);
  // Two headers that agree on the count outweigh one format code.
  const stated =
    firstHeader.length < knownHeaderBytes(declared) ? 0 : statedSamples(viewOf(firstHeader), 0, declared);
  const bySize = (stated === declared.samplesPerTrace ? SAMPLE_SIZES : [])
    .map((bytesPerSample) => ({ ...declared, bytesPerSample }))
    .filter((framing) => dataBytes % traceStride(framing) === 0);
  return [...bySize, ...byCount];
}
