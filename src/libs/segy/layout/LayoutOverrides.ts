import type { ByteOrder } from '../revision';
import { SAMPLE_FORMATS } from '../sampleFormats';
import { FILE_HEADER_BYTES } from '../sizes';

/** What the user says of a file. Each is used as given, and the rest is still inferred. */
export interface LayoutOverrides {
  formatCode?: number;
  byteOrder?: ByteOrder;
  samplesPerTrace?: number;
  sampleIntervalUs?: number;
  /** The number of bytes before the first trace header. */
  firstTraceOffset?: number;
}

const MOST_SAMPLES = 100_000_000;

/** Why no file could be read with these values, in words for the user. Null if they may be tried. */
export function overridesProblem(overrides: LayoutOverrides): string | null {
  const { formatCode = 1, byteOrder = 'big', samplesPerTrace = 1, sampleIntervalUs = 1 } = overrides;
  const { firstTraceOffset = FILE_HEADER_BYTES } = overrides;
  if (!SAMPLE_FORMATS[formatCode]) return 'The sample format must be a code from 1 to 12, 15 or 16.';
  if (!['big', 'little'].includes(byteOrder)) return 'The byte order must be big or little.';
  if (!Number.isInteger(samplesPerTrace) || samplesPerTrace < 1 || samplesPerTrace > MOST_SAMPLES)
    return 'Samples per trace must be a whole number from 1 to 100,000,000.';
  if (!(sampleIntervalUs > 0 && Number.isFinite(sampleIntervalUs)))
    return 'The sample interval must be a number of microseconds above 0.';
  if (!Number.isSafeInteger(firstTraceOffset) || firstTraceOffset < FILE_HEADER_BYTES)
    return 'The traces must start a whole number of bytes into the file, and at least 3,600.';
  return null;
}
