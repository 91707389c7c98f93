export { BOUND_NOTICE, describeFile, formatTraceCount, type SummaryRow } from './describeFile';
export { DISCLAIMER } from './disclaimer';
