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

/** Reads a range that the caller knows to hold `least` bytes or more, and throws if it does not. */
export async function readAtLeast(
  source: ByteSource,
  offset: number,
  length: number,
  least: number = length,
): Promise<Uint8Array> {
  const bytes = await source.read(offset, length);
  if (bytes.length < least) throw new Error('The file is shorter than its stated size.');
  return bytes;
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
