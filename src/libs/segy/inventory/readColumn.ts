import { viewOf } from '@/src/utils/byteSource';

import { type FieldPosition, readValue, sizeOf } from '../fields/HeaderField';
import type { HeaderBlock } from './headerBlocks';

/**
 * Reads one field of every header in a block into `out`, and returns whether they all hold the same value.
 * A float that is not finite reads as 0.
 */
export function readColumn(block: HeaderBlock, { start, type }: FieldPosition, out: Float64Array): boolean {
  const { bytes, stride, count, little } = block;
  const view = viewOf(bytes);
  const valueAt = (index: number): number => {
    const value = readValue(view, start - 1 + index * stride, type, little);
    return value - value === 0 ? value : 0;
  };
  if (count === 0) return true;

  // On Hermes a DataView call costs six typed-array reads. So where a field lies within one aligned word
  // of every header, the words are compared first, and most fields turn out to need decoding only once.
  const address = bytes.byteOffset + start - 1;
  const isInOneWord = stride % 4 === 0 && bytes.byteOffset % 4 === 0 && (address % 4) + sizeOf(type) <= 4;
  if (!isInOneWord) return readUnaligned(block, start - 1, sizeOf(type), valueAt, out);

  const words = new Int32Array(bytes.buffer, 0, Math.floor(bytes.buffer.byteLength / 4));
  const step = stride / 4;
  let at = Math.floor(address / 4);
  let word = words[at];
  let value = valueAt(0);
  let index = 0;
  for (; index < count && words[at] === word; at += step) index++;
  out.fill(value, 0, index);
  if (index === count) return true;

  if (type !== 'i4') {
    for (; index < count; index++, at += step) {
      if (words[at] !== word) {
        word = words[at];
        value = valueAt(index);
      }
      out[index] = value;
    }
  } else if (little) {
    // Every device that runs the app is little-endian.
    for (; index < count; index++, at += step) out[index] = words[at];
  } else {
    for (; index < count; index++, at += step) {
      word = words[at];
      out[index] = (word << 24) | ((word & 0xff00) << 8) | ((word >> 8) & 0xff00) | (word >>> 24);
    }
  }
  return false;
}

function readUnaligned(
  { bytes, stride, count }: HeaderBlock,
  offset: number,
  size: number,
  valueAt: (index: number) => number,
  out: Float64Array,
): boolean {
  const end = offset + count * stride;
  let sameUntil = end;
  for (let byte = 0; byte < size; byte++) {
    const first = bytes[offset + byte];
    let at = offset + byte;
    while (at < sameUntil && bytes[at] === first) at += stride;
    sameUntil = Math.min(sameUntil, at - byte);
  }
  const same = (sameUntil - offset) / stride;
  out.fill(valueAt(0), 0, same);
  for (let index = same; index < count; index++) out[index] = valueAt(index);
  return same === count;
}
