import type { ByteSource } from '@/src/utils/byteSource';

import { likenessAt } from './weighFraming';

const MOST_BYTES_SEARCHED = 16_384;

/**
 * How many of `count` supposed traces are real. Past lost bytes, or in padding, the headers stop being headers,
 * so this steps back from the end to a sound one and then bisects.
 */
export async function countSoundTraces(
  source: ByteSource,
  reference: Uint8Array,
  count: number,
  startOf: (index: number) => number,
): Promise<number> {
  async function isSound(index: number): Promise<boolean> {
    if (index === 0) return true;
    const likeness = await likenessAt(source, reference, startOf(index));
    if (likeness !== 'blank') return likeness !== 'unlike';
    // A blank header before samples is a trace. Zeros throughout are padding.
    const trace = await source.read(
      startOf(index),
      Math.min(MOST_BYTES_SEARCHED, startOf(index + 1) - startOf(index)),
    );
    return trace.some((byte) => byte !== 0);
  }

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
