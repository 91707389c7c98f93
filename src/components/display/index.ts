export { DisplayScreen } from './DisplayScreen';
export { LinkedDisplays } from './LinkedDisplays';
export { type Snapshot, snapshotSection } from './snapshotSection';
export { useLoadSettings } from './useLoadSettings';
export { useWheel } from './useWheel';
