// The writer has its own encoders and sizes, so that it does not share the reader's mistakes.

export const SAMPLE_BYTES: Record<number, number | undefined> = {
  3: 2,
  6: 8,
  7: 3,
  8: 1,
  9: 8,
  11: 2,
  12: 8,
  15: 3,
  16: 1,
};

/** The nearest IBM float. It is normalised, unless `exponent` fixes its power of 16. */
export function ibmWord(value: number, exponent?: number): number {
  if (value === 0) return 0;
  const fractionAt = (power: number): number => Math.round(Math.abs(value) * 16 ** (6 - power));
  let power = exponent ?? Math.max(-64, Math.floor(Math.log2(Math.abs(value)) / 4));
  while (fractionAt(power) > 0xffffff && power < 63) power++;
  return (value < 0 ? 2 ** 31 : 0) + (power + 64) * 2 ** 24 + Math.min(0xffffff, fractionAt(power));
}

/** Writes one sample of `size` bytes. Anything that is not a float of its proper size is written as an integer. */
export function encodeSample(
  view: DataView,
  at: number,
  value: number,
  { formatCode, size, little }: { formatCode: number; size: number; little: boolean },
): void {
  if (formatCode === 1 && size === 4) view.setUint32(at, ibmWord(value), little);
  else if (formatCode === 5 && size === 4) view.setFloat32(at, value, little);
  else if (formatCode === 6 && size === 8) view.setFloat64(at, value, little);
  else {
    let rest = Math.trunc(value);
    for (let place = 0; place < size; place++, rest = Math.floor(rest / 256))
      view.setUint8(at + (little ? place : size - 1 - place), rest % 256);
  }
}
