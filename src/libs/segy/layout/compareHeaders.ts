import type { ByteSource } from '@/src/utils/byteSource';

import { TRACE_FIELDS } from '../fields/traceFields';
import { TRACE_HEADER_BYTES } from '../sizes';

/** Whether 240 bytes are a header of the same file as a known one. `blank` is all zeros after a header that is not. */
export type Likeness = 'alike' | 'unlike' | 'blank' | 'unclear';

// Sample count and interval: set by most writers, and the same in nearly every trace.
const ANCHORS = [TRACE_FIELDS.samples.start - 1, TRACE_FIELDS.sampleInterval.start - 1];

/**
 * Trace headers of one file repeat many of their bytes, while bytes from a wrong position are samples, which
 * repeat none. Zero bytes prove nothing, since both sparse headers and muted samples are full of them.
 */
export function compareHeaders(known: Uint8Array, other: Uint8Array): Likeness {
  let shared = 0;
  let setInKnown = 0;
  let setOnlyInOther = 0;
  let setInOther = 0;
  for (let at = 0; at < TRACE_HEADER_BYTES; at++) {
    if (known[at]) setInKnown++;
    if (!other[at]) continue;
    setInOther++;
    if (other[at] === known[at]) shared++;
    else if (!known[at]) setOnlyInOther++;
  }
  if (setInKnown === 0) return setInOther > (2 * TRACE_HEADER_BYTES) / 3 ? 'unlike' : 'unclear';
  if (setInOther === 0) return 'blank';

  const anchors = ANCHORS.filter((at) => known[at] || known[at + 1]);
  const keptAnchors = anchors.filter((at) => other[at] === known[at] && other[at + 1] === known[at + 1]);
  if (keptAnchors.length === ANCHORS.length) return 'alike';
  if (setOnlyInOther > TRACE_HEADER_BYTES / 5) return 'unlike';
  if (keptAnchors.length > 0 || shared >= (setInKnown + setOnlyInOther) / 3) return 'alike';
  return anchors.length > 0 ? 'unlike' : 'unclear';
}

export async function likenessAt(source: ByteSource, known: Uint8Array, offset: number): Promise<Likeness> {
  const other = await source.read(offset, TRACE_HEADER_BYTES);
  return other.length < TRACE_HEADER_BYTES ? 'unclear' : compareHeaders(known, other);
}
