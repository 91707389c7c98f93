/** It divides the inventory bound, so that a scan goes on from there with a new chunk. */
export const CHUNK_ROWS = 25_000;
