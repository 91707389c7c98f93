/** Whether every value is the same. True of no values. */
export function isConstant(values: ArrayLike<number>): boolean {
  const first = values[0];
  const count = values.length;
  let index = 0;
  while (index < count && values[index] === first) index++;
  return index === count;
}
