export { importSlice } from './importSlice';
export { LibraryScreen } from './LibraryScreen';
export { SAMPLES } from './samples';
