import { type ByteSource, viewOf } from '@/src/utils/byteSource';

import { readField } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { FILE_HEADER_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { looksLikeText } from '../text/detectEncoding';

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

/** Seismic Unix files are float traces with no file header, in either byte order. */
async function isSeismicUnix(source: ByteSource, start: Uint8Array): Promise<boolean> {
  if (start.length < TRACE_HEADER_BYTES || looksLikeText(start.subarray(0, TRACE_HEADER_BYTES))) return false;
  for (const little of [true, false]) {
    const samples = readField(viewOf(start), TRACE_FIELDS.samples, little);
    const stride = TRACE_HEADER_BYTES + 4 * samples;
    if (samples === 0) return false;
    if (source.size === stride) return true;
    const second = await source.read(stride, TRACE_HEADER_BYTES);
    if (
      second.length === TRACE_HEADER_BYTES &&
      readField(viewOf(second), TRACE_FIELDS.samples, little) === samples
    ) {
      return true;
    }
  }
  return false;
}

/** Says what the file looks like, if that is something other than SEG-Y. */
export async function otherFormatOf(source: ByteSource): Promise<string | null> {
  const start = await source.read(0, FILE_HEADER_BYTES);
  const opening = String.fromCharCode(...start.subarray(0, 32));
  const signature = SIGNATURES.find(([magic]) => opening.startsWith(magic));
  if (signature) return signature[1];
  if (await isSeismicUnix(source, start)) {
    return `It looks like a Seismic Unix file: traces with no file header. ${CONVERT}`;
  }
  // A SEG-Y file opens with text too, but its binary header is mostly zero bytes.
  return looksLikeText(start) && !start.includes(0) ? 'It looks like a text file.' : null;
}
