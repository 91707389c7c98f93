import * as codes from './codes';
import { field } from './HeaderField';

const count = { isCount: true };
const hertz = { isCount: true, unit: 'Hz' };
const milliseconds = { isCount: true, unit: 'ms' };

export const BINARY_FIELDS = {
  jobNumber: field(3201, 'i4', 'Job number'),
  lineNumber: field(3205, 'i4', 'Line number'),
  reelNumber: field(3209, 'i4', 'Reel number'),
  dataTraces: field(3213, 'i2', 'Data traces per ensemble', count),
  auxiliaryTraces: field(3215, 'i2', 'Auxiliary traces per ensemble', count),
  sampleInterval: field(3217, 'u2', 'Sample interval', { unit: 'µs' }),
  fieldInterval: field(3219, 'u2', 'Sample interval as recorded', { unit: 'µs' }),
  samplesPerTrace: field(3221, 'u2', 'Samples per trace'),
  fieldSamples: field(3223, 'u2', 'Samples per trace as recorded'),
  formatCode: field(3225, 'i2', 'Sample format', { codes: codes.FORMAT }),
  fold: field(3227, 'i2', 'Nominal fold', count),
  sorting: field(3229, 'i2', 'Trace sorting', { codes: codes.SORTING }),
  verticalSum: field(3231, 'i2', 'Vertical sum', count),
  sweepStart: field(3233, 'i2', 'Sweep start frequency', hertz),
  sweepEnd: field(3235, 'i2', 'Sweep end frequency', hertz),
  sweepLength: field(3237, 'i2', 'Sweep length', milliseconds),
  sweepType: field(3239, 'i2', 'Sweep type', { codes: codes.SWEEP_TYPE }),
  sweepChannel: field(3241, 'i2', 'Sweep channel', count),
  startTaper: field(3243, 'i2', 'Sweep start taper', milliseconds),
  endTaper: field(3245, 'i2', 'Sweep end taper', milliseconds),
  taperType: field(3247, 'i2', 'Taper type', { codes: codes.TAPER_TYPE }),
  correlated: field(3249, 'i2', 'Correlated', { codes: codes.NO_YES }),
  gainRecovered: field(3251, 'i2', 'Binary gain recovered', { codes: codes.YES_NO }),
  amplitudeRecovery: field(3253, 'i2', 'Amplitude recovery', { codes: codes.AMPLITUDE_RECOVERY }),
  measurementSystem: field(3255, 'i2', 'Measurement system', { codes: codes.MEASUREMENT_SYSTEM }),
  impulsePolarity: field(3257, 'i2', 'Impulse polarity', { codes: codes.IMPULSE_POLARITY }),
  vibratoryPolarity: field(3259, 'i2', 'Vibratory polarity', { codes: codes.VIBRATORY_POLARITY }),
  extendedDataTraces: field(3261, 'i4', 'Extended data traces per ensemble', { since: 2, ...count }),
  extendedAuxiliaryTraces: field(3265, 'i4', 'Extended auxiliary traces', { since: 2, ...count }),
  extendedSamples: field(3269, 'i4', 'Extended samples per trace', { since: 2, ...count }),
  extendedInterval: field(3273, 'f8', 'Extended sample interval', { since: 2, unit: 'µs', ...count }),
  extendedFieldInterval: field(3281, 'f8', 'Extended interval as recorded', {
    since: 2,
    unit: 'µs',
    ...count,
  }),
  extendedFieldSamples: field(3289, 'i4', 'Extended samples as recorded', { since: 2, ...count }),
  extendedFold: field(3293, 'i4', 'Extended fold', { since: 2, ...count }),
  byteOrderConstant: field(3297, 'u4', 'Byte order constant', { since: 2 }),
  revision: field(3501, 'u2', 'Revision', { since: 1 }),
  fixedLength: field(3503, 'i2', 'Fixed length flag', { since: 1, codes: codes.FIXED_LENGTH }),
  extTextHeaders: field(3505, 'i2', 'Extended textual headers', { since: 1 }),
  extraHeaders20: field(3507, 'i4', 'Additional trace headers', { since: 2, until: 2, ...count }),
  extraHeaders21: field(3507, 'i2', 'Additional trace headers', { since: 2.1, ...count }),
  surveyType: field(3509, 'i2', 'Survey type', { since: 2.1 }),
  timeBasis: field(3511, 'i2', 'Time basis', { since: 2, codes: codes.TIME_BASIS }),
  traceCount: field(3513, 'u8', 'Traces in the file', { since: 2 }),
  firstTraceOffset: field(3521, 'u8', 'Offset of the first trace', { since: 2, unit: 'bytes' }),
  trailerRecords: field(3529, 'i4', 'Trailer records', { since: 2 }),
};

export type BinaryFieldKey = keyof typeof BINARY_FIELDS;
