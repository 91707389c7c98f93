export interface Extent {
  min: number;
  max: number;
}

/** The least and greatest value. A plain loop: d3's `extent` iterates, which is ten times slower on Hermes. */
export function extentOf(values: ArrayLike<number>): Extent {
  let min = Infinity;
  let max = -Infinity;
  for (let index = 0, count = values.length; index < count; index++) {
    const value = values[index];
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { min, max };
}
