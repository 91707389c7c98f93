import type { Extent } from '@/src/utils/extentOf';

import { IBM_FLOAT, IEEE_FLOAT } from '../sampleFormats';
import type { SampleEncoding } from './decodeSamples';
import { IBM_UNITS } from './ibmFloat';
import { type Look, withLiveSpan } from './Look';

// Decoding a sample costs an interpreter twice as much as all that is done with it here. So the common formats
// are summed straight from their bits.

/** Making a view costs as much as summing a hundred samples, so one set serves all the traces in a block. */
function viewsOf(bytes: Uint8Array) {
  const { buffer, byteOffset: offset } = bytes;
  return {
    bytes,
    offset,
    words: new Int32Array(buffer, 0, buffer.byteLength >>> 2),
    halves: new Uint16Array(buffer, 0, buffer.byteLength >>> 1),
    view: new DataView(buffer),
  };
}
type Views = ReturnType<typeof viewsOf>;

const squareTables = new Map<boolean, Float64Array>();

/** By a float's top 16 bits, the square of the middle of the values that share them. NaN if they are not finite. */
function squaresOfIeee(little: boolean): Float64Array {
  const known = squareTables.get(little);
  if (known) return known;
  const squares = new Float64Array(0x10000);
  const middles = new Float32Array(
    Int32Array.from({ length: 0x8000 }, (_, top) => (top << 16) | 0x8000).buffer,
  );
  for (let top = 1; top < 0x8000; top++) {
    const code = little ? top : ((top & 0xff) << 8) | (top >> 8);
    squares[code] = squares[code | (little ? 0x8000 : 0x80)] = middles[top] * middles[top];
  }
  squareTables.set(little, squares);
  return squares;
}

/** Below this, denormals could matter, and their top 16 bits say too little. */
const LEAST_IEEE_SIZE = 2 ** -110;

// The two loops add up squares, and widen `extent` by a sample only if its square reaches a gate. The gate rises with
// the trace's peak, up to `highestGate`. Every variable that such a loop changes costs time, so it changes few.

function sumIeee(
  { halves, view }: Views,
  squares: Float64Array,
  first: number,
  last: number,
  little: boolean,
  highestGate: number,
  extent: Extent,
): number {
  let sum = 0;
  let gate = 0;
  for (let at = 2 * first + (little ? 1 : 0), end = 2 * last + 2; at < end; at += 2) {
    const square = squares[halves[at]];
    sum += square;
    if (square < gate) continue;
    gate = square < highestGate ? square : highestGate;
    const value = view.getFloat32(4 * (at >> 1), little);
    if (value < extent.min) extent.min = value;
    if (value > extent.max) extent.max = value;
  }
  return sum;
}

/** Big-endian words, read by a little-endian device. The top 16 bits of an IBM float say too little. */
function sumIbm({ words }: Views, first: number, last: number, highestGate: number, extent: Extent): number {
  const units = IBM_UNITS;
  let sum = 0;
  let gate = 0;
  for (let at = first, end = last + 1; at < end; at++) {
    const word = words[at];
    const value = ((word & 0xff00) * 256 + (word & 0xff0000) / 256 + (word >>> 24)) * units[word & 0xff];
    const square = value * value;
    sum += square;
    if (square < gate) continue;
    gate = square < highestGate ? square : highestGate;
    if (value < extent.min) extent.min = value;
    if (value > extent.max) extent.max = value;
  }
  return sum;
}

const ALL_ZERO: Look = { sumOfSquares: 0, min: 0, max: 0, firstLive: -1, lastLive: -1, nonFinite: 0 };

/**
 * Null for a trace that has to be decoded after all. The caller already has values beyond plus and minus `covered`, so
 * `min` and `max` may overlook samples between those, though never the trace's peak.
 */
type QuickLook = (bytes: Uint8Array, at: number, count: number, covered: number) => Look | null;

const INT16 = 3;
let swappedInt16: Int16Array | undefined;

/** Big-endian 16-bit integers, through a table that swaps their bytes. */
function createInt16Look(): QuickLook {
  if (!swappedInt16) {
    swappedInt16 = new Int16Array(0x10000);
    for (let half = 0; half < 0x10000; half++) swappedInt16[half] = (half << 8) | (half >> 8);
  }
  let views = viewsOf(new Uint8Array(0));
  return (bytes, at, count) => {
    if (bytes !== views.bytes) views = viewsOf(bytes);
    if (((views.offset + at) & 1) !== 0) return null;
    const start = (views.offset + at) / 2;
    const { halves } = views;
    const values = swappedInt16!;
    let sumOfSquares = 0;
    let min = Infinity;
    let max = -Infinity;
    for (let index = start, end = start + count; index < end; index++) {
      const value = values[halves[index]];
      sumOfSquares += value * value;
      if (value < min) min = value;
      if (value > max) max = value;
    }
    return withLiveSpan(
      { sumOfSquares, nonFinite: 0, min, max, firstLive: -1, lastLive: -1 },
      halves,
      start,
      count,
    );
  };
}

/** Everything is exact but the sum of squares of IEEE floats, which is within 0.8%. */
export function createQuickLook({ decodedAs, byteOrder }: SampleEncoding): QuickLook {
  const little = byteOrder === 'little';
  if (decodedAs === INT16 && !little) return createInt16Look();
  const isIeee = decodedAs === IEEE_FLOAT;
  if (!isIeee && (decodedAs !== IBM_FLOAT || little)) return () => null;
  // The bits that make a sample other than zero.
  const liveBits = isIeee ? (little ? 0x7fffffff : ~0x80) : ~0xff;
  const squares = isIeee ? squaresOfIeee(little) : null;
  let block = viewsOf(new Uint8Array(0));
  let spare = block;

  return (bytes, at, count, covered) => {
    if (bytes !== block.bytes) block = viewsOf(bytes);
    const isAligned = ((block.offset + at) & 3) === 0;
    if (!isAligned) {
      if (spare.bytes.length < 4 * count) spare = viewsOf(new Uint8Array(4 * count));
      spare.bytes.set(bytes.subarray(at, at + 4 * count));
    }
    const views = isAligned ? block : spare;
    const start = isAligned ? (block.offset + at) / 4 : 0;

    const { words } = views;
    const mask = liveBits;
    let last = start + count - 1;
    while (last >= start && (words[last] & mask) === 0) last--;
    if (last < start) return count > 0 ? ALL_ZERO : null;
    let first = start;
    while ((words[first] & mask) === 0) first++;

    // One of the zeros at either end is included, since zero may be the minimum or maximum.
    const from = first > start ? first - 1 : first;
    const to = last < start + count - 1 ? last + 1 : last;
    const highestGate = covered < LEAST_IEEE_SIZE ? 0 : 0.98 * covered * covered;
    const look = {
      sumOfSquares: 0,
      min: Infinity,
      max: -Infinity,
      firstLive: first - start,
      lastLive: last - start,
      nonFinite: 0,
    };
    look.sumOfSquares = squares
      ? sumIeee(views, squares, from, to, little, highestGate, look)
      : sumIbm(views, from, to, highestGate, look);
    const isSizeable = look.max >= LEAST_IEEE_SIZE || look.min <= -LEAST_IEEE_SIZE;
    return look.sumOfSquares >= 0 && isSizeable ? look : null;
  };
}
