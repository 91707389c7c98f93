import { range } from 'd3-array';

// A level is the top 16 bits of a positive double: its logarithm to within 7%, at no cost. Level 0 is no value.
export const LEVELS_PER_OCTAVE = 16;

export const levelsIn = (ratio: number): number => LEVELS_PER_OCTAVE * Math.log2(ratio);

/** The level of row `n` is at `4 * n`. */
export function levelsOf(values: Float64Array): Uint16Array {
  return new Uint16Array(values.buffer, values.byteOffset + 6, Math.max(0, 4 * values.length - 3));
}

/** An excess fits a signed byte: how far a trace is above its neighbours, or below them, in quarter octaves. */
export const excessOf = (levels: number): number => Math.max(-127, Math.min(127, Math.round(levels / 4)));

export const ratioOf = (excess: number): number => 2 ** (Math.abs(excess) / 4);

/** The lower median, or 0 of nothing. It sorts `levels`. */
export function middleOf(levels: number[]): number {
  return levels.sort((a, b) => a - b)[(levels.length - 1) >> 1] ?? 0;
}

/** The median of at most `most` levels, spread from `from` to `to`. */
export function usualLevel(levels: Uint16Array, from: number, to: number, most: number): number {
  const step = Math.max(1, (to - from) / most);
  return middleOf(
    range(from, to, step)
      .map((at) => levels[Math.floor(at)])
      .filter(Boolean),
  );
}
