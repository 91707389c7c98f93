import type { DocumentPickerAsset } from 'expo-document-picker';
import type { SQLiteBindValue, SQLiteRunResult } from 'expo-sqlite';
import type { ByteSource } from '@/src/utils/byteSource';

export interface OpenFile extends ByteSource {
  /** Waits for the reads under way. Closing twice is harmless. */
  close(): Promise<void>;
}

export interface StoreOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** A file that the user chose. The user's original is only ever read. */
export interface PickedFile {
  /** That of a file from "Open with" may be known only once it has been opened. */
  readonly name: string;
  /** Where a provider states none, 0 until the file has been opened. */
  readonly size: number;
  /** The free space that storing it takes: none where the system has already made us a copy. */
  readonly spaceNeeded: number;
  /** Its bytes cannot change, and it stays where it is, so it may be read in place of its copy while that is made. */
  readonly isSnapshot?: boolean;
  /**
   * Ranged reads of the original, for looking at its headers before copying it. A file that has to be fetched
   * whole first, as from a cloud provider, reports that through `options`, and can be cancelled meanwhile.
   */
  open(options?: StoreOptions): Promise<OpenFile>;
  /**
   * Puts a whole copy at a path of the `FileStore`. On failure nothing is left there, and it rejects with an
   * `OutOfSpaceError`, with the read error, or, once `signal` is aborted, with a cancellation.
   * Unless it is a snapshot, close what `open` gave first, and read the stored copy afterwards: it may have moved.
   */
  storeAt(path: string, options: StoreOptions): Promise<void>;
  /** Drops any temporary copy. Call it when done with the file, whether or not it was stored. */
  discard(): Promise<void>;
}

export type FileContent = Uint8Array | string | AsyncIterable<string | Uint8Array>;

/** Paths are relative to the app's own folder, such as "files/<id>.sgy". Parent folders are created. */
export interface FileStore {
  open(path: string): Promise<OpenFile>;
  /** Replaces the file; text is UTF-8. On failure no file is left at the path. */
  write(path: string, content: FileContent): Promise<void>;
  /** Removes a file or a folder. One that is absent is fine. */
  remove(path: string): Promise<void>;
  /** The names, not the paths, of a folder's entries; none when it is absent. */
  list(folder: string): Promise<string[]>;
  exists(path: string): Promise<boolean>;
  freeBytes(): Promise<number>;
  /** Measured from disk, the database included. */
  usedBytes(): Promise<number>;
}

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SQLiteBindValue[]): Promise<SQLiteRunResult>;
  getAllAsync<T>(source: string, params: SQLiteBindValue[]): Promise<T[]>;
  getFirstAsync<T>(source: string, params: SQLiteBindValue[]): Promise<T | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** The part of async-storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Printing and sharing. Paths are those of the `FileStore`. */
export interface Output {
  /** Stores a page as `<stem>.pdf`, or in a browser as `<stem>.html`, and resolves to that path. One at a time. */
  printToFile(html: string, stem: string): Promise<string>;
  /** Only in a browser, where this is the way to a PDF. */
  openPrintDialog?(html: string): void;
  /** Opens the share sheet, or in a browser downloads. Resolves to false where sharing is unavailable. */
  share(path: string): Promise<boolean>;
}

export interface Platform extends Output {
  files: FileStore;
  keyValues: KeyValueStorage;
  /** Resolves to none when the user closes the picker. */
  pickFiles(): Promise<PickedFile[]>;
  /** A bundled asset, given as `require('….sgy')`, as if the user had picked it. */
  pickAsset(assetModule: number, name: string): Promise<PickedFile>;
  /** Only on a phone: the file behind a URI that "Open with" gave. */
  arrivedFile?(uri: string): Promise<PickedFile>;
  openDatabase(): Promise<SqlDatabase>;
  /** Keeps the screen from locking, which would stop the app, until `work` settles. Calls may overlap. */
  stayAwake<T>(work: () => Promise<T>): Promise<T>;
  newId(): string;
  copyText(text: string): Promise<void>;
}

/** The part of a `Platform` that differs between the phones and the browser. */
export interface Storage {
  files: FileStore;
  /** Resolves once no other copy of the app can use the stored data. */
  claim(): Promise<void>;
  pickedDocument(document: DocumentPickerAsset): Promise<PickedFile>;
  pickedAsset(uri: string, name: string): Promise<PickedFile>;
  arrivedFile?: Platform['arrivedFile'];
}
