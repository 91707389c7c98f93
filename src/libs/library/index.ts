export { type Failure, failureOf, FILE_GONE, LibraryError } from './failures';
export type { FileContents } from './fileContents';
export type { ImportProgress } from './importFile';
export { type Library, openLibrary } from './openLibrary';
