import type { ByteSource } from '@/src/utils/byteSource';

import { likenessAt } from './compareHeaders';

const MOST_BYTES_SEARCHED = 16_384;

/**
 * How many of `count` supposed traces are real. Past lost bytes, or in padding, the headers stop being headers,
 * so this steps back from the end to one that is like `reference`, and then bisects.
 */
export async function countSoundTraces(
  source: ByteSource,
  reference: Uint8Array,
  count: number,
  startOf: (index: number) => number,
  mustBeAlike: boolean = false,
): Promise<number> {
  async function isSound(index: number): Promise<boolean> {
    if (index <= 0) return true;
    const likeness = await likenessAt(source, reference, startOf(index));
    if (mustBeAlike) return likeness === 'alike';
    if (likeness !== 'blank') return likeness !== 'unlike';
    // A blank header before samples is a trace. Zeros throughout are padding.
    const length = Math.min(MOST_BYTES_SEARCHED, startOf(index + 1) - startOf(index));
    return (await source.read(startOf(index), length)).some((byte) => byte !== 0);
  }

  let sound = count - 1;
  let traceCount = count;
  for (let step = 1; !(await isSound(sound)); step *= 2)
    [traceCount, sound] = [sound, Math.max(0, sound - step)];
  while (traceCount - sound > 1) {
    const middle = Math.floor((sound + traceCount) / 2);
    if (await isSound(middle)) sound = middle;
    else traceCount = middle;
  }

  return traceCount;
}
