import type { ByteSource } from '@/src/utils/byteSource';

import { BINARY_BYTES, TEXT_BYTES } from '../sizes';

/** Page 0 is the textual header; the extended textual headers follow from page 1. */
export function readTextRecord(
  source: ByteSource,
  layout: { textOffset: number },
  page: number,
): Promise<Uint8Array> {
  return source.read(layout.textOffset + page * TEXT_BYTES + (page > 0 ? BINARY_BYTES : 0), TEXT_BYTES);
}
