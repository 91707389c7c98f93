export { BinaryHeaderScreen } from './BinaryHeaderScreen';
export { TraceHeaderSheet } from './TraceHeaderSheet';
