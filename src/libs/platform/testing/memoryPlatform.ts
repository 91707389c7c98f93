import { randomUUID } from 'node:crypto';
import { copiedFile } from '../copiedFile';
import type { PickedFile, Platform } from '../types';
import { memoryFiles, type MemoryFiles } from './memoryFiles';
import { openMemoryDatabase, type MemoryDatabase } from './openMemoryDatabase';

export interface MemoryPlatform extends Platform {
  files: MemoryFiles;
  /** Opening it again is a restart: the new connection has what the last one committed. */
  openDatabase(): Promise<MemoryDatabase>;
  /** A picked file that stores into this platform's files. */
  pickedFrom(name: string, bytes: Uint8Array): PickedFile;
  /** What `pickFiles` gives next. With none, the user has closed the picker. */
  picks: PickedFile[];
  clipboard: string;
  /** The paths handed to the share sheet. */
  shared: string[];
}

interface Options {
  /** A database file to start from. */
  database?: Uint8Array;
  /** The bytes of a bundled asset. */
  asset?(name: string, assetModule: number): Uint8Array;
}

export function memoryPlatform({ database, asset }: Options = {}): MemoryPlatform {
  let connection: MemoryDatabase | undefined;
  const files = memoryFiles(() => connection?.sizeBytes() ?? 0);

  const values = new Map<string, string>();

  const platform: MemoryPlatform = {
    files,
    keyValues: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
    },
    shared: [],
    share: async (path) => platform.shared.push(path) > 0,
    async printToFile(html, stem) {
      await files.write(`${stem}.pdf`, html);
      return `${stem}.pdf`;
    },
    picks: [],
    clipboard: '',
    pickedFrom: (name, bytes) =>
      copiedFile(files, { name, size: bytes.length, open: async () => files.openBytes(bytes) }),
    pickFiles: async () => platform.picks.splice(0),
    async pickAsset(assetModule, name) {
      if (!asset) throw new Error('This platform was given no assets.');
      return platform.pickedFrom(name, asset(name, assetModule));
    },
    openDatabase: async () => (connection = await openMemoryDatabase(connection?.exportBytes() ?? database)),
    stayAwake: (work) => work(),
    newId: () => randomUUID(),
    copyText: async (text) => void (platform.clipboard = text),
  };
  return platform;
}
