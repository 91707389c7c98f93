export { type Failure, failureOf, FILE_GONE, LibraryError } from './failures';
export type { ImportProgress } from './importFile';
export { type Library, openLibrary } from './openLibrary';
export type { Work } from './workQueue';
export { VIEW_NOT_ADDED } from './storedViews';
export { JOINT } from './storedOutputs';
export { changeEach, type ChangeOf, type Changes } from './changeEach';
