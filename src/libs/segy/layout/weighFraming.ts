import { type ByteSource, viewOf } from '@/src/utils/byteSource';

import { TRACE_HEADER_BYTES } from '../sizes';
import { statedSamples } from '../traceTiming';
import { compareHeaders, type Likeness } from './compareHeaders';
import { fixedTraceStart, type Framing, knownHeaderBytes, traceStride } from './Layout';

/** What the file's size and a few trace headers say of a framing. */
export interface Evidence {
  wholeTraces: number;
  dividesExactly: boolean;
  headers: 'confirm' | 'silent' | 'contradict';
  /** The header that the others were held against: the first, unless that is blank or damaged. */
  reference: Uint8Array;
  opensWithReference: boolean;
  /** The headers looked at do not all state the same sample count. */
  lengthsVary: boolean;
  /** There is a trace header where the trailer should be. */
  tracesRunOn: boolean;
}

/** The headers vouch for the framing, or the size does and no header objects. */
export function isSettled({ headers, dividesExactly }: Evidence): boolean {
  return headers === 'confirm' || (headers === 'silent' && dividesExactly);
}

function probedTraces(headerCount: number): number[] {
  const spread = [0.25, 0.5, 0.75].map((share) => Math.floor(share * headerCount));
  return [...new Set([1, 2, ...spread, headerCount - 2, headerCount - 1])].filter(
    (index) => index > 0 && index < headerCount,
  );
}

function verdictOf(reference: Uint8Array, others: Uint8Array[]): Evidence['headers'] {
  const likenesses = others.map((other) => compareHeaders(reference, other));
  const [alike, unlike, blank] = (['alike', 'unlike', 'blank'] as const).map(
    (kind) => likenesses.filter((likeness) => likeness === kind).length,
  );
  if (likenesses[0] === 'unlike' || unlike > alike) return 'contradict';
  return alike > others.length / 2 || (alike > 1 && alike + blank === others.length) ? 'confirm' : 'silent';
}

export async function weighFraming(source: ByteSource, framing: Framing): Promise<Evidence> {
  const stride = traceStride(framing);
  const headerBytes = knownHeaderBytes(framing);
  const dataBytes = framing.dataEnd - framing.firstTraceOffset;
  const startOf = (index: number): number => fixedTraceStart(framing, index);
  // A trace that was cut short still has its header to show.
  const headerCount = Math.floor((dataBytes - headerBytes) / stride) + 1;
  const [first, ...others] = await Promise.all(
    [0, ...probedTraces(headerCount)].map((index) => source.read(startOf(index), headerBytes)),
  );

  // A later header may stand in for the first only if it states this very length: smooth samples are alike too.
  const lengthOf = (header: Uint8Array): number => statedSamples(viewOf(header), 0, framing);
  const byFirst = verdictOf(first, others);
  const at =
    byFirst === 'confirm' ? -1 : others.findIndex((other) => lengthOf(other) === framing.samplesPerTrace);
  const standsIn = at >= 0 && at < 3 && verdictOf(others[at], others.slice(at + 1)) === 'confirm';
  const reference = standsIn ? others[at] : first;

  const hasTrailer = framing.dataEnd < source.size;
  return {
    wholeTraces: Math.floor(dataBytes / stride),
    dividesExactly: dataBytes % stride === 0,
    headers: standsIn ? 'confirm' : byFirst,
    reference,
    opensWithReference: !standsIn,
    lengthsVary: others.some((other) => lengthOf(other) !== lengthOf(first)),
    tracesRunOn:
      hasTrailer && (await likenessAt(source, reference, startOf(Math.ceil(dataBytes / stride)))) === 'alike',
  };
}

export async function likenessAt(
  source: ByteSource,
  reference: Uint8Array,
  offset: number,
): Promise<Likeness> {
  const other = await source.read(offset, TRACE_HEADER_BYTES);
  return other.length < TRACE_HEADER_BYTES ? 'unclear' : compareHeaders(reference, other);
}
