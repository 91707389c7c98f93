export { DisplayScreen } from './DisplayScreen';
export { loadDrawingTools } from './drawing/loadDrawingTools';
export { LinkedDisplays } from './LinkedDisplays';
export type { Capture, Snapshot } from './drawing/takeSnapshot';
export { snapshotSection } from './snapshotSection';
export { useLoadSettings } from './useLoadSettings';
export { VerticalUnitOffer } from './VerticalUnit';
export { SliceScreen } from './slice/SliceScreen';
