export { type BinaryHeaderRow, binaryHeaderRows, describeBinaryHeader } from './describeBinaryHeader';
export { describeTraceHeader } from './describeTraceHeader';
export { BINARY_FIELDS } from './fields/binaryFields';
export { EXTENSION_FIELDS } from './fields/extensionFields';
export { byteRange, type HeaderField, sizeOf } from './fields/HeaderField';
export { TRACE_FIELDS } from './fields/traceFields';
export * from './inventory/byteMapping';
export {
  forEachHeaderBlock,
  type HeaderBlock,
  partOfBlock,
  readHeaders,
  readTraceHeader,
} from './inventory/headerBlocks';
export { type HeaderRange, headerRanges } from './inventory/headerRanges';
export * from './inventory/Inventory';
export { type TraceField, traceFieldsOf, traceFieldsUnder } from './inventory/mappedFields';
export { readColumn } from './inventory/readColumn';
export { readInventory, scanInventory } from './inventory/scanInventory';
export {
  describeSampleCount,
  describeSampleInterval,
  describeTraceCount,
  describeUnevenness,
  type StatedByTraces,
} from './layout/describeFaults';
export { knownHeaderBytes, type Layout, traceStride } from './layout/Layout';
export { type LayoutOverrides, overridesProblem } from './layout/LayoutOverrides';
export { walkAgain } from './layout/walkAgain';
export { walkOn } from './layout/walkOn';
export * from './locateTraces';
export { NotSegyError } from './NotSegyError';
export { revisionLabel } from './revision';
export { notDecodedMessage, SAMPLE_FORMATS, type SampleFormat, sampleFormatName } from './sampleFormats';
export * from './samples';
export { applyScalar, isLegalScalar } from './scalars';
export * from './Segy';
export { INVENTORY_BOUND, TRACE_HEADER_BYTES } from './sizes';
export { decodeText, ENCODING_NAMES, type StandardEncoding, type TextEncoding } from './text/characterSets';
export { decodeDetected, detectEncoding } from './text/detectEncoding';
export { encodingDoubt } from './text/encodingDoubt';
export { readTextRecord } from './text/readTextRecord';
export { plainText, textLines } from './text/textLines';
export { intervalOfTraces } from './intervalOfTraces';
export { recordingDelayMs, statedInterval } from './traceTiming';
export { suggestVerticalUnit, type UnitSuggestion } from './suggestVerticalUnit';
export * from './verticalUnit';
