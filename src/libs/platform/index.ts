// Nothing here loads a native module, so workflows run in Node. The real adapters come from ./createPlatform.
export { OutOfSpaceError } from './OutOfSpaceError';
export type {
  FileContent,
  FileStore,
  KeyValueStorage,
  OpenFile,
  PickedFile,
  Platform,
  SqlDatabase,
  StoreOptions,
} from './types';
