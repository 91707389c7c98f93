import { type ByteSource, viewOf } from '@/src/utils/byteSource';

import { TRACE_HEADER_BYTES } from '../sizes';
import { statedSamples } from '../traceTiming';
import { compareHeaders, type Likeness } from './compareHeaders';
import { type Framing, knownHeaderBytes, traceStride } from './Layout';

/** What the file's size and a few trace headers say of a framing. */
export interface Evidence {
  wholeTraces: number;
  dividesExactly: boolean;
  headers: 'confirm' | 'silent' | 'contradict';
  /** The headers looked at do not all state the same sample count. */
  lengthsVary: boolean;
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

export async function weighFraming(source: ByteSource, framing: Framing): Promise<Evidence> {
  const stride = traceStride(framing);
  const headerBytes = knownHeaderBytes(framing);
  const dataBytes = framing.dataEnd - framing.firstTraceOffset;
  // A trace that was cut short still has its header to show.
  const headerCount = Math.floor((dataBytes - headerBytes) / stride) + 1;
  const [first, ...others] = await Promise.all(
    [0, ...probedTraces(headerCount)].map((index) =>
      source.read(framing.firstTraceOffset + index * stride, headerBytes),
    ),
  );

  const likenesses = others.map((other) => compareHeaders(first, other));
  const alike = likenesses.filter((likeness) => likeness === 'alike').length;
  const unlike = likenesses.filter((likeness) => likeness === 'unlike').length;
  const lengthOf = (header: Uint8Array): number => statedSamples(viewOf(header), 0, framing);
  const unlessContradicted = likenesses[0] === 'unlike' || unlike > alike ? 'contradict' : 'silent';
  return {
    wholeTraces: Math.floor(dataBytes / stride),
    dividesExactly: dataBytes % stride === 0,
    headers: alike > others.length / 2 && likenesses[0] !== 'unlike' ? 'confirm' : unlessContradicted,
    lengthsVary: others.some((other) => lengthOf(other) !== lengthOf(first)),
  };
}

export async function likenessAt(source: ByteSource, firstOffset: number, offset: number): Promise<Likeness> {
  const [first, other] = await Promise.all(
    [firstOffset, offset].map((at) => source.read(at, TRACE_HEADER_BYTES)),
  );
  return other.length < TRACE_HEADER_BYTES ? 'unclear' : compareHeaders(first, other);
}

/**
 * How many of `count` supposed traces are real. Past lost bytes, or in padding, the headers stop being headers,
 * so this steps back from the end to a sound one and then bisects.
 */
export async function countSoundTraces(
  source: ByteSource,
  count: number,
  startOf: (index: number) => number,
): Promise<number> {
  const isSound = async (index: number): Promise<boolean> =>
    index === 0 || ['alike', 'unclear'].includes(await likenessAt(source, startOf(0), startOf(index)));

  if (count === 0) return 0;
  let sound = count - 1;
  let unsound = count;
  for (let step = 1; !(await isSound(sound)); step *= 2) {
    unsound = sound;
    sound = Math.max(0, sound - step);
  }
  while (unsound - sound > 1) {
    const middle = Math.floor((sound + unsound) / 2);
    if (await isSound(middle)) sound = middle;
    else unsound = middle;
  }
  return unsound;
}
