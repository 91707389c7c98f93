export { importSlice } from './importSlice';
export { LibraryScreen } from './LibraryScreen';
