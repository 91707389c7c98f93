import { afterStandardHeader, EXTENSION_FIELDS } from './fields/extensionFields';
import { type FieldPosition, readValue } from './fields/HeaderField';
import { TRACE_FIELDS } from './fields/traceFields';
import type { TraceArrangement } from './layout/Layout';
import { applyScalar, isLegalScalar } from './scalars';

type HeaderForm = Pick<TraceArrangement, 'byteOrder' | 'hasExtension'>;

const EXTENDED_SAMPLES = afterStandardHeader(EXTENSION_FIELDS.samples);
const EXTENDED_INTERVAL = afterStandardHeader(EXTENSION_FIELDS.sampleInterval);

function read(view: DataView, at: number, { start, type }: FieldPosition, form: HeaderForm): number {
  return readValue(view, at + start - 1, type, form.byteOrder === 'little');
}

/** The sample count that the trace header at `at` states, 0 if none. */
export function statedSamples(view: DataView, at: number, form: HeaderForm): number {
  return (
    (form.hasExtension && read(view, at, EXTENDED_SAMPLES, form)) ||
    read(view, at, TRACE_FIELDS.samples, form)
  );
}

/** The sample interval in microseconds that the trace header at `at` states, 0 if none. */
export function statedInterval(view: DataView, at: number, form: HeaderForm): number {
  const extended = form.hasExtension ? read(view, at, EXTENDED_INTERVAL, form) : 0;
  return extended > 0 && extended < Infinity ? extended : read(view, at, TRACE_FIELDS.sampleInterval, form);
}

/** Old files keep rubbish at bytes 215-216, so only a power of ten counts as a time scalar. */
export function timeScalarOf(view: DataView, at: number, form: HeaderForm): number {
  const scalar = read(view, at, TRACE_FIELDS.timeScalar, form);
  return isLegalScalar(scalar) ? scalar : 0;
}

/** The time of the first sample of the trace whose header is at `at`. */
export function recordingDelayMs(view: DataView, at: number, form: HeaderForm): number {
  const delay = read(view, at, TRACE_FIELDS.delay, form);
  return delay && applyScalar(delay, timeScalarOf(view, at, form));
}
