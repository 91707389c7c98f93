/** Revision 2.1 adds this to the code of a trace that was interpolated. */
const INTERPOLATED = 16_384;

/** Bytes 29-30 say dead or dummy. Such a trace still fills its cell. */
export function isDead(traceId: number): boolean {
  const code = traceId % INTERPOLATED;
  return code === 2 || code === 3;
}

/** Time breaks, sweeps, gun and vibrator signals: recorded with the data, but with no place in its geometry. */
export function isAuxiliary(traceId: number): boolean {
  const code = traceId % INTERPOLATED;
  return (code >= 4 && code <= 10) || (code >= 18 && code <= 21);
}
