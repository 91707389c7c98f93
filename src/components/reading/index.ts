export { AlwaysDecode } from './AlwaysDecode';
export { DecodeOffer } from './DecodeOffer';
export { FormatActions } from './FormatActions';
export { KindSheet } from './KindSheet';
export { PickedReadAsSheet } from './PickedReadAsSheet';
export { ReadingPanel } from './ReadingPanel';
