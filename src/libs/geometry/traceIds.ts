/** Bytes 29-30 say dead or dummy. Such a trace still fills its cell. */
export function isDead(traceId: number): boolean {
  return traceId === 2 || traceId === 3;
}

/** Time breaks, sweeps, gun and vibrator signals: recorded with the data, but with no place in its geometry. */
export function isAuxiliary(traceId: number): boolean {
  return (traceId >= 4 && traceId <= 10) || (traceId >= 18 && traceId <= 21);
}
