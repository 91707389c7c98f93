import pLimit from 'p-limit';
import type { OpenFile } from './types';

interface RawFile {
  size: number;
  /** May give fewer bytes than asked for. It is never called while another call is under way. */
  readSome(offset: number, length: number): Promise<Uint8Array>;
  release?(): void;
}

/** Makes a file that has one cursor and short reads into an `OpenFile`. */
export function queuedFile({ size, readSome, release }: RawFile): OpenFile {
  const inTurn = pLimit(1);
  let closed = false;

  async function read(offset: number, length: number): Promise<Uint8Array> {
    if (closed) throw new Error('The file is closed.');
    if (!Number.isSafeInteger(offset) || !Number.isSafeInteger(length) || offset < 0 || length < 0) {
      throw new RangeError(`Cannot read ${length} bytes at offset ${offset}.`);
    }
    const wanted = Math.min(length, size - offset);
    if (wanted <= 0) return new Uint8Array(0);

    let part = await readSome(offset, wanted);
    if (part.length === wanted) return part;
    const whole = new Uint8Array(wanted);
    for (let filled = 0; ; part = await readSome(offset + filled, wanted - filled)) {
      if (part.length === 0) throw new Error(`The file ends at byte ${offset + filled} of ${size}.`);
      whole.set(part, filled);
      filled += part.length;
      if (filled === wanted) return whole;
    }
  }

  function close(): void {
    if (closed) return;
    closed = true;
    release?.();
  }

  return { size, read: (offset, length) => inTurn(read, offset, length), close: () => inTurn(close) };
}
