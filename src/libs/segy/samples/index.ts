export { canDecode, chooseDecoding, type Decoding, isDecoded } from './chooseDecoding';
export { createTraceMeter, SAMPLE_COLUMNS, type SampleColumn, type TraceMeter } from './createTraceMeter';
export { decodeSamples, type SampleEncoding } from './decodeSamples';
export { describeDecoding } from './describeDecoding';
export { addTotals, histogramClasses, NO_TOTALS, type SampleTotals } from './SampleTotals';
export { measureTraces } from './measureTraces';
