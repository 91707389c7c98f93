/** Divides rather than multiplying by a reciprocal, so that 60742329 with -10 is exactly 6074232.9. */
export function applyScalar(value: number, scalar: number): number {
  return scalar < 0 ? value / -scalar : value * (scalar || 1);
}

const LEGAL_SIZES = [0, 1, 10, 100, 1000, 10000];

export function isLegalScalar(scalar: number): boolean {
  return LEGAL_SIZES.includes(Math.abs(scalar));
}
