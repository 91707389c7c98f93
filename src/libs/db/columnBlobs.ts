import { isConstant } from '@/src/utils/isConstant';

/** Little-endian doubles. Most columns of most files never change, and those are stored as one value. */
export function toBlob(column: Float64Array): Uint8Array {
  return new Uint8Array(column.slice(0, isConstant(column) ? 1 : column.length).buffer);
}

export function fromBlob(blob: Uint8Array, length: number): Float64Array {
  // Copied, because the database may hand back a view at any alignment.
  const stored = new Float64Array(new Uint8Array(blob).buffer);
  return stored.length === length ? stored : new Float64Array(length).fill(stored[0]);
}
