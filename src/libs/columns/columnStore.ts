import { LRUCache } from 'lru-cache';

import { type ByteSource, memorySource, readAtLeast } from '@/src/utils/byteSource';

import { type Chunk, type Columns, createTable, type Table } from './Columns';
import { constantColumn, isUniform } from './constantColumns';

/** Where chunks are kept: a file for each. */
export interface ChunkFiles {
  /** A folder's name that was never used. */
  newFolder(): string;
  write(path: string, parts: Uint8Array[]): Promise<void>;
  read<Result>(path: string, use: (source: ByteSource) => Promise<Result>): Promise<Result>;
}

/** Says where a stored table is, and how far it goes. */
export interface StoredTable {
  folder: string;
  count: number;
}

export interface ColumnStore {
  chunkRows: number;
  newTable(): StoredTable;
  /** Adds a chunk to a table that ends with a full one. A table is always written and opened with the same names. */
  append<Name extends string>(
    table: StoredTable,
    names: readonly Name[],
    rows: Table<Name>,
  ): Promise<StoredTable>;
  /** The first `table.count` rows, which may be fewer than were written. */
  open<Name extends string>(table: StoredTable, names: readonly Name[]): Columns<Name>;
}

/** It divides the inventory bound, so that a scan goes on from there with a new chunk. */
const CHUNK_ROWS = 25_000;
const VALUE_BYTES = Float64Array.BYTES_PER_ELEMENT;

// One ceiling for all files. It holds every changing column of a file at the inventory bound.
const loaded = new LRUCache<string, Float64Array>({
  maxSize: 40_000_000,
  sizeCalculation: (values) => values.byteLength + 100,
});

const bytesOf = (values: Float64Array): Uint8Array =>
  new Uint8Array(values.buffer, values.byteOffset, values.byteLength);

async function readValues(source: ByteSource, first: number, count: number): Promise<Float64Array> {
  const values = new Float64Array(count);
  const bytes = await readAtLeast(source, first * VALUE_BYTES, count * VALUE_BYTES);
  bytesOf(values).set(bytes);
  source.release?.(bytes);
  return values;
}

/**
 * A chunk's file is little-endian doubles: its row count; for each column its one value, or NaN if it changes;
 * and then the changing columns.
 */
export function columnStore(files: ChunkFiles, chunkRows: number = CHUNK_ROWS): ColumnStore {
  const pathOf = ({ folder }: StoredTable, number: number): string => `${folder}/${number}`;

  async function load<Name extends string>(
    path: string,
    all: readonly Name[],
    wanted: readonly Name[],
  ): Promise<Table<Name>> {
    let head = loaded.get(path);
    const columnOf = (name: Name): Float64Array | undefined => {
      const value = head?.[1 + all.indexOf(name)] ?? NaN;
      return Number.isNaN(value) ? loaded.get(`${path} ${name}`) : constantColumn(value, head![0]);
    };
    const found = new Map(wanted.map((name) => [name, columnOf(name)]));
    if (!head || wanted.some((name) => !found.get(name))) {
      await files.read(path, async (source) => {
        const [count, ...values] = (head ??= await readValues(source, 0, 1 + all.length));
        loaded.set(path, head);
        const changing = all.filter((_, at) => Number.isNaN(values[at]));
        for (const name of wanted) {
          let column = found.get(name) ?? columnOf(name);
          if (!column) {
            column = await readValues(source, head.length + count * changing.indexOf(name), count);
            loaded.set(`${path} ${name}`, column);
          }
          found.set(name, column);
        }
      });
    }
    return createTable(wanted, head![0], (name) => found.get(name)!);
  }

  return {
    chunkRows,
    newTable: () => ({ folder: files.newFolder(), count: 0 }),

    async append(table, names, rows) {
      const path = pathOf(table, table.count / chunkRows);
      const changing = names.filter((name) => !isUniform(rows[name]));
      const head = Float64Array.of(
        rows.count,
        ...names.map((name) => (changing.includes(name) ? NaN : rows[name][0])),
      );
      await files.write(path, [head, ...changing.map((name) => rows[name])].map(bytesOf));
      loaded.set(path, head);
      for (const name of changing) loaded.set(`${path} ${name}`, rows[name]);
      return { ...table, count: table.count + rows.count };
    },

    open: (table, all) => ({
      count: table.count,
      chunkRows,
      async chunk(number, names) {
        const first = number * chunkRows;
        const rows = await load(pathOf(table, number), all, names);
        return { ...rows, first, count: Math.min(rows.count, table.count - first) } as Chunk<
          (typeof names)[number]
        >;
      },
    }),
  };
}

let memoryFolders = 0;

export function memoryChunkFiles(): ChunkFiles {
  const contents = new Map<string, Uint8Array>();
  return {
    newFolder: () => `memory-${memoryFolders++}`,
    async write(path, parts) {
      const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
      parts.reduce((at, part) => (whole.set(part, at), at + part.length), 0);
      contents.set(path, whole);
    },
    read: (path, use) => use(memorySource(contents.get(path)!)),
  };
}
