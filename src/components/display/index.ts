export { DisplayScreen } from './DisplayScreen';
export { loadDrawingTools } from './drawing/loadDrawingTools';
export { LinkedDisplays } from './LinkedDisplays';
export { type Snapshot, snapshotSection } from './snapshotSection';
export { useLoadSettings } from './useLoadSettings';
