import { viewOf } from '@/src/utils/byteSource';

import { IBM_FLOAT, IEEE_FLOAT } from '../sampleFormats';
import type { SampleEncoding } from './decodeSamples';
import { IBM_UNITS } from './ibmFloat';
import type { Look } from './Look';

// Decoding a sample costs an interpreter twice as much as all that is done with it here. So the two common formats
// are summed straight from their bits, four samples to a turn of the loop.

/** A copy of a trace: aligned, and followed by zeros so that the loops may overrun it. */
function createCopy(samples: number) {
  const words = new Int32Array(samples + 4);
  const bytes = new Uint8Array(words.buffer);
  return { words, bytes, halves: new Uint16Array(words.buffer), view: viewOf(bytes) };
}
type Copy = ReturnType<typeof createCopy>;
type Sums = Pick<Look, 'sumOfSquares' | 'peak'>;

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

function sumIeee({ halves, view }: Copy, first: number, last: number, little: boolean): Sums {
  const squares = squaresOfIeee(little);
  let sumOfSquares = 0;
  let top = 0;
  let peak = 0;
  for (let at = 2 * first + (little ? 1 : 0), end = 2 * last + 2; at < end; at += 8) {
    const a = squares[halves[at]];
    const b = squares[halves[at + 2]];
    const c = squares[halves[at + 4]];
    const d = squares[halves[at + 6]];
    sumOfSquares += a + b + c + d;
    if (a < top && b < top && c < top && d < top) continue;
    // Only a sample that may be the peak is decoded.
    for (let half = at; half < at + 8; half += 2) {
      const square = squares[halves[half]];
      if (square < top) continue;
      top = square;
      const value = view.getFloat32(4 * (half >> 1), little);
      if (value > peak) peak = value;
      else if (-value > peak) peak = -value;
    }
  }
  return { sumOfSquares, peak };
}

/** Big-endian words, read by a little-endian device. The top 16 bits of an IBM float say too little. */
function sumIbm({ words }: Copy, first: number, last: number): Sums {
  const units = IBM_UNITS;
  let sumOfSquares = 0;
  let top = 0;
  for (let at = first; at <= last; at += 2) {
    const v = words[at];
    const w = words[at + 1];
    let a = ((v & 0xff00) * 256 + (v & 0xff0000) / 256 + (v >>> 24)) * units[v & 0xff];
    let b = ((w & 0xff00) * 256 + (w & 0xff0000) / 256 + (w >>> 24)) * units[w & 0xff];
    sumOfSquares += (a *= a) + (b *= b);
    if (a > top) top = a;
    if (b > top) top = b;
  }
  return { sumOfSquares, peak: Math.sqrt(top) };
}

/** Below this, denormals could matter to the sum, and their top 16 bits say too little. */
const LEAST_IEEE_PEAK = 2 ** -110;

/** Null for a trace that has to be decoded after all. */
type QuickLook = (bytes: Uint8Array, at: number, count: number) => Look | null;

/** Everything is exact but the sum of squares of IEEE floats, which is within 0.8%. */
export function createQuickLook({ decodedAs, byteOrder }: SampleEncoding): QuickLook {
  const little = byteOrder === 'little';
  const isIeee = decodedAs === IEEE_FLOAT;
  if (!isIeee && (decodedAs !== IBM_FLOAT || little)) return () => null;
  // The bits that make a sample other than zero.
  const liveBits = isIeee ? (little ? 0x7fffffff : ~0x80) : ~0xff;
  let copy = createCopy(0);

  return (bytes, at, count) => {
    if (copy.words.length < count + 4) copy = createCopy(count);
    const { words } = copy;
    copy.bytes.set(bytes.subarray(at, at + 4 * count));
    words[count] = words[count + 1] = words[count + 2] = 0;

    const mask = liveBits;
    let last = count - 1;
    while (last >= 0 && (words[last] & mask) === 0) last--;
    if (last < 0) return { sumOfSquares: 0, peak: 0, firstLive: -1, lastLive: -1 };
    let first = 0;
    while ((words[first] & mask) === 0) first++;

    const { sumOfSquares, peak } = isIeee ? sumIeee(copy, first, last, little) : sumIbm(copy, first, last);
    if (isIeee && !(sumOfSquares >= 0 && peak >= LEAST_IEEE_PEAK)) return null;
    return { sumOfSquares, peak, firstLive: first, lastLive: last };
  };
}
