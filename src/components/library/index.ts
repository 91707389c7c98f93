export { type ImportDispatch, importFiles } from './importFiles';
export { importSlice } from './importSlice';
export { LibraryScreen } from './LibraryScreen';
export { SAMPLES } from './samples';
export { showChanges } from './showChanges';
