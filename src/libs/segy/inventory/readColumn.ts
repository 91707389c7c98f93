import { viewOf } from '@/src/utils/byteSource';

import { type FieldPosition, readValue, sizeOf } from '../fields/HeaderField';
import type { HeaderBlock } from './headerBlocks';

// On Hermes a DataView call costs six typed-array reads. So a field's bytes are first compared through the widest
// typed array that the headers are aligned to, and most fields turn out to need decoding only once.

function widestView({ bytes, stride }: HeaderBlock): Int32Array | Uint16Array | Uint8Array {
  const { buffer, byteOffset } = bytes;
  const isAlignedTo = (width: number): boolean => stride % width === 0 && byteOffset % width === 0;
  if (isAlignedTo(4)) return new Int32Array(buffer, byteOffset, Math.floor(bytes.length / 4));
  return isAlignedTo(2) ? new Uint16Array(buffer, byteOffset, Math.floor(bytes.length / 2)) : bytes;
}

/** How many headers from the first are certain to hold the same bytes at `offset`. */
function countUnchanged(block: HeaderBlock, offset: number, size: number): number {
  const units = widestView(block);
  const width = units.BYTES_PER_ELEMENT;
  const step = block.stride / width;
  let unchanged = block.count;
  for (let unit = Math.floor(offset / width); unit * width < offset + size; unit++) {
    const first = units[unit];
    const end = unit + unchanged * step;
    let at = unit;
    while (at < end && units[at] === first) at += step;
    unchanged = (at - unit) / step;
  }
  return unchanged;
}

function readInt32s(block: HeaderBlock, offset: number, from: number, out: Float64Array): void {
  const { stride, count, little } = block;
  const words = widestView(block);
  if (words.BYTES_PER_ELEMENT < 4 || offset % 4 !== 0) {
    const view = viewOf(block.bytes);
    for (let index = from; index < count; index++)
      out[index] = view.getInt32(offset + index * stride, little);
    return;
  }
  const step = stride / 4;
  let at = offset / 4 + from * step;
  // Every device that runs the app is little-endian.
  if (little) for (let index = from; index < count; index++, at += step) out[index] = words[at];
  else {
    for (let index = from; index < count; index++, at += step) {
      const word = words[at];
      out[index] = (word << 24) | ((word & 0xff00) << 8) | ((word >> 8) & 0xff00) | (word >>> 24);
    }
  }
}

function readInt16s(
  block: HeaderBlock,
  offset: number,
  from: number,
  isSigned: boolean,
  out: Float64Array,
): void {
  const { bytes, stride, count, little } = block;
  const toLow = little ? -1 : 1;
  const sign = isSigned ? 0x8000 : 0;
  for (
    let index = from, high = offset + from * stride + (little ? 1 : 0);
    index < count;
    index++, high += stride
  ) {
    out[index] = (((bytes[high] << 8) | bytes[high + toLow]) ^ sign) - sign;
  }
}

/**
 * Reads one field of every header in a block into `out`. True means that they all hold the same value; false
 * does not prove that they differ. A float that is not finite reads as 0.
 */
export function readColumn(block: HeaderBlock, { start, type }: FieldPosition, out: Float64Array): boolean {
  const { stride, count, little } = block;
  if (count === 0) return true;
  const offset = start - 1;
  const view = viewOf(block.bytes);
  const valueAt = (index: number): number => {
    const value = readValue(view, offset + index * stride, type, little);
    return Number.isFinite(value) ? value : 0;
  };

  const unchanged = countUnchanged(block, offset, sizeOf(type));
  out.fill(valueAt(0), 0, unchanged);
  if (type === 'i4') readInt32s(block, offset, unchanged, out);
  else if (sizeOf(type) === 2) readInt16s(block, offset, unchanged, type === 'i2', out);
  else for (let index = unchanged; index < count; index++) out[index] = valueAt(index);
  return unchanged === count;
}
