export { BinaryHeaderScreen } from './BinaryHeaderScreen';
export { HeaderRangesScreen } from './HeaderRangesScreen';
export { TextHeaderScreen } from './TextHeaderScreen';
export { TraceHeaderSheet } from './TraceHeaderSheet';
