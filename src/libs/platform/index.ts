// Nothing here loads a native module, so workflows that import it run in Node. The real adapters are in ./device.
export { OutOfSpaceError } from './OutOfSpaceError';
export type { FileStore, OpenFile, PickedFile, Platform, SqlDatabase } from './types';
