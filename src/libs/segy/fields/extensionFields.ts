import { TRACE_HEADER_BYTES } from '../sizes';
import { field, type FieldPosition, type HeaderField, type ValueType } from './HeaderField';
import { TRACE_FIELDS, type TraceFieldKey } from './traceFields';

function twin(start: number, type: ValueType, key: TraceFieldKey): HeaderField {
  const { name, unit } = TRACE_FIELDS[key];
  return field(start, type, name, { since: 2, unit });
}

/** Trace header extension 1. A non-zero value replaces the standard field of the same key, and takes no scalar. */
export const EXTENSION_FIELDS = {
  lineSequence: twin(1, 'u8', 'lineSequence'),
  fileSequence: twin(9, 'u8', 'fileSequence'),
  record: twin(17, 'i8', 'record'),
  cdp: twin(25, 'i8', 'cdp'),
  receiverElevation: twin(33, 'f8', 'receiverElevation'),
  receiverDepth: field(41, 'f8', 'Receiver depth', { since: 2 }),
  sourceElevation: twin(49, 'f8', 'sourceElevation'),
  sourceDepth: twin(57, 'f8', 'sourceDepth'),
  receiverDatum: twin(65, 'f8', 'receiverDatum'),
  sourceDatum: twin(73, 'f8', 'sourceDatum'),
  sourceWaterDepth: twin(81, 'f8', 'sourceWaterDepth'),
  receiverWaterDepth: twin(89, 'f8', 'receiverWaterDepth'),
  sourceX: twin(97, 'f8', 'sourceX'),
  sourceY: twin(105, 'f8', 'sourceY'),
  receiverX: twin(113, 'f8', 'receiverX'),
  receiverY: twin(121, 'f8', 'receiverY'),
  offset: twin(129, 'f8', 'offset'),
  samples: twin(137, 'u4', 'samples'),
  nanoseconds: field(141, 'i4', 'Nanoseconds of the second', { since: 2 }),
  sampleInterval: twin(145, 'f8', 'sampleInterval'),
  cable: field(153, 'i4', 'Cable or device number', { since: 2 }),
  extraHeaders: field(157, 'u2', 'Additional headers on this trace', { since: 2 }),
  lastTrace: field(159, 'i2', 'Last trace flag', { since: 2 }),
  cdpX: twin(161, 'f8', 'cdpX'),
  cdpY: twin(169, 'f8', 'cdpY'),
};

/** An extension field's position, counted from the start of the trace. */
export function afterStandardHeader({ start, type }: FieldPosition): FieldPosition {
  return { start: start + TRACE_HEADER_BYTES, type };
}

const TWIN_BY_START = new Map(
  Object.entries(EXTENSION_FIELDS)
    .filter(([key]) => key in TRACE_FIELDS)
    .map(([key, extended]) => [TRACE_FIELDS[key as TraceFieldKey].start, afterStandardHeader(extended)]),
);

/** Where extension 1 keeps the wider form of a standard field, counted from the start of the trace. */
export function extendedTwinOf({ start }: FieldPosition): FieldPosition | undefined {
  return TWIN_BY_START.get(start);
}
