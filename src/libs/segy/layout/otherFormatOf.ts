import { type ByteSource, viewOf } from '@/src/utils/byteSource';

import { readField, readValue, sizeOf } from '../fields/HeaderField';
import { TRACE_FIELDS } from '../fields/traceFields';
import { FILE_HEADER_BYTES, TRACE_HEADER_BYTES } from '../sizes';
import { decodeDetected } from '../text/detectEncoding';

const UNPACK = 'Unpack it, then open the SEG-Y file inside.';
const CONVERT = 'Convert it to SEG-Y first.';

const SIGNATURES: [magic: string, verdict: string, at?: number][] = [
  ['\x1f\x8b\x08', `It looks like a gzip archive. ${UNPACK}`],
  ['PK\x03\x04', `It looks like a ZIP archive or an Office document. ${UNPACK}`],
  ['7z\xbc\xaf', `It looks like a 7-Zip archive. ${UNPACK}`],
  ['Rar!', `It looks like a RAR archive. ${UNPACK}`],
  ['BZh', `It looks like a bzip2 archive. ${UNPACK}`],
  ['\xfd7zXZ', `It looks like an xz archive. ${UNPACK}`],
  ['ustar', `It looks like a tar archive. ${UNPACK}`, 257],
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

/** Text in units of one, two or four bytes has no unit of zero, where a binary header has many. */
export function isTextFile(start: Uint8Array): boolean {
  const view = viewOf(start);
  return (['u1', 'u2', 'u4'] as const).some((type) =>
    [true, false].some((little) => {
      const size = sizeOf(type);
      let plain = 0;
      for (let at = 0; at + size <= start.length; at += size) {
        const unit = readValue(view, at, type, little);
        if (unit === 0) return false;
        if (unit === 0x0a || (unit >= 0x20 && unit < 0x7f)) plain += size;
      }
      // Any script has its spaces, digits and line ends.
      return plain > start.length / 50;
    }),
  );
}

/** Fortran writes a record's length before it and again after it. */
async function startsMarkedRecord(source: ByteSource, offset: number): Promise<boolean> {
  for (const type of ['u4', 'u8'] as const) {
    for (const little of [true, false]) {
      const size = sizeOf(type);
      const lengthAt = async (at: number): Promise<number> =>
        at + size > source.size ? 0 : readValue(viewOf(await source.read(at, size)), 0, type, little);
      const length = await lengthAt(offset);
      if (length >= TRACE_HEADER_BYTES && (await lengthAt(offset + size + length)) === length) return true;
    }
  }
  return false;
}

/** Says what the file looks like, if that is something other than SEG-Y. */
export async function otherFormatOf(
  source: ByteSource,
  firstTraceOffset = FILE_HEADER_BYTES,
): Promise<string | null> {
  const start = await source.read(0, FILE_HEADER_BYTES);
  const opening = String.fromCharCode(...start.subarray(0, 512));
  const signature = SIGNATURES.find(([magic, , at]) => opening.startsWith(magic, at));
  if (signature) return signature[1];
  if (isTextFile(start)) return 'It looks like a text file.';
  if ((await startsMarkedRecord(source, 0)) || (await startsMarkedRecord(source, firstTraceOffset))) {
    return 'It has Fortran record markers: a length before and after each record. Ask for a copy without them.';
  }
  // Some writers put a count before the first trace.
  const isUnix = [0, 4].some((skipped) => isSeismicUnix(start.subarray(skipped), source.size - skipped));
  return isUnix ? `It looks like a Seismic Unix file: traces with no file header. ${CONVERT}` : null;
}
