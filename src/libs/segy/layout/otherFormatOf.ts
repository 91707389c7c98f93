import { type ByteSource, viewOf } from '@/src/utils/byteSource';

import { readField } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { FILE_HEADER_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { decodeDetected, looksLikeText } from '../text/detectEncoding';

const UNPACK = 'Unpack it, then open the SEG-Y file inside.';
const CONVERT = 'Convert it to SEG-Y first.';

const SIGNATURES: [magic: string, verdict: string][] = [
  ['\x1f\x8b\x08', `It looks like a gzip archive. ${UNPACK}`],
  ['PK\x03\x04', `It looks like a ZIP archive or an Office document. ${UNPACK}`],
  ['7z\xbc\xaf', `It looks like a 7-Zip archive. ${UNPACK}`],
  ['Rar!', `It looks like a RAR archive. ${UNPACK}`],
  ['BZh', `It looks like a bzip2 archive. ${UNPACK}`],
  ['\xfd7zXZ', `It looks like an xz archive. ${UNPACK}`],
  ['%PDF', 'It looks like a PDF document.'],
  ['\x89PNG', 'It looks like a PNG image.'],
  ['\xff\xd8\xff', 'It looks like a JPEG image.'],
  ['\x89HDF', `It looks like an HDF5 file. ${CONVERT}`],
  ['\x55\x3a', `It looks like a SEG-2 file. ${CONVERT}`],
  ['\x3a\x55', `It looks like a SEG-2 file. ${CONVERT}`],
  ['version https://git-lfs', 'It is a Git LFS pointer to a file, not the file itself.'],
];

/** A Seismic Unix file opens with a trace header: mostly zeros, no words, and a sample count. */
function isSeismicUnix(start: Uint8Array, size: number): boolean {
  const header = start.subarray(0, TRACE_HEADER_BYTES);
  if (header.length < TRACE_HEADER_BYTES || /[a-z]{4}/i.test(decodeDetected(header))) return false;
  const counts = [true, false].map((little) => readField(viewOf(header), TRACE_FIELDS.samples, little));
  const dividesFile = counts.some((count) => size % (TRACE_HEADER_BYTES + 4 * count) === 0);
  const hasInterval = readField(viewOf(header), TRACE_FIELDS.sampleInterval, true) !== 0;
  const zeros = header.filter((byte) => byte === 0).length;
  return zeros > TRACE_HEADER_BYTES / 2 && counts[0] > 0 && (dividesFile || hasInterval);
}

/** Says what the file looks like, if that is something other than SEG-Y. */
export async function otherFormatOf(source: ByteSource): Promise<string | null> {
  const start = await source.read(0, FILE_HEADER_BYTES);
  const opening = String.fromCharCode(...start.subarray(0, 32));
  const signature = SIGNATURES.find(([magic]) => opening.startsWith(magic));
  if (signature) return signature[1];
  if (isSeismicUnix(start, source.size)) {
    return `It looks like a Seismic Unix file: traces with no file header. ${CONVERT}`;
  }
  // A SEG-Y file opens with text too, but its binary header is mostly zero bytes.
  return looksLikeText(start) && !start.includes(0) ? 'It looks like a text file.' : null;
}
