/** Bytes that can be read by range, wherever they live. */
export interface ByteSource {
  readonly size: number;
  /**
   * Resolves to `length` bytes from `offset`, or fewer only where the source ends first. Calls may overlap.
   * The result may be a view into a larger buffer at any alignment, and must not be written to.
   */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Hands back a result of `read` that is done with, so that its memory can serve the next. */
  release?(bytes: Uint8Array): void;
}

export function memorySource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
