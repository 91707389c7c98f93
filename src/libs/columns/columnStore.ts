import { type ByteSource, memorySource, readAtLeast } from '@/src/utils/byteSource';

import { type Chunk, type Columns, createTable, type Table } from './Columns';
import { CHUNK_ROWS } from './chunkRows';
import { constantColumn, isUniform } from './constantColumns';
import { KEPT_ROWS, loaded } from './loaded';

/** Where chunks are kept: a file for each. */
export interface ChunkFiles {
  /** A folder's name that was never used. */
  newFolder(): string;
  write(path: string, parts: Uint8Array[]): Promise<void>;
  read<Result>(path: string, use: (source: ByteSource) => Promise<Result>): Promise<Result>;
  /** False once a folder has been removed. A lost chunk is written back only to one that is there. */
  hasFolder?(folder: string): Promise<boolean>;
}

/** Says where a stored table is, and how far it goes. */
export interface StoredTable {
  folder: string;
  count: number;
}

type Remake<Name extends string> = (first: number, count: number) => Promise<Table<Name>>;

export interface ColumnStore {
  chunkRows: number;
  newTable(): StoredTable;
  /** Adds a chunk to a table that ends with a full one. A table is always written and opened with the same names. */
  append<Name extends string>(
    table: StoredTable,
    names: readonly Name[],
    rows: Table<Name>,
  ): Promise<StoredTable>;
  /** The first `most` rows. A chunk whose file is missing or damaged is made again by `remake`. */
  open<Name extends string>(
    table: StoredTable,
    names: readonly Name[],
    remake: Remake<Name>,
    most?: number,
  ): Columns<Name>;
}

const VALUE_BYTES = Float64Array.BYTES_PER_ELEMENT;

const bytesOf = (values: Float64Array): Uint8Array =>
  new Uint8Array(values.buffer, values.byteOffset, values.byteLength);

async function readValues(source: ByteSource, first: number, count: number): Promise<Float64Array> {
  const values = new Float64Array(count);
  const bytes = await readAtLeast(source, first * VALUE_BYTES, count * VALUE_BYTES);
  bytesOf(values).set(bytes);
  source.release?.(bytes);
  return values;
}

/** What a chunk's file holds. */
function partsOf<Name extends string>(
  path: string,
  names: readonly Name[],
  rows: Table<Name>,
  isKept: boolean,
): Uint8Array[] {
  const changing = names.filter((name) => !isUniform(rows[name]));
  const head = Float64Array.of(
    rows.count,
    ...names.map((name) => (changing.includes(name) ? NaN : rows[name][0])),
  );
  loaded.set(path, head);
  if (isKept) for (const name of changing) loaded.set(`${path} ${name}`, rows[name]);
  return [head, ...changing.map((name) => rows[name])].map(bytesOf);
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
    isKept: boolean,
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
        const changing = all.filter((_, at) => Number.isNaN(values[at]));
        // A power cut can leave a file short, or of its full length but all zeros.
        if (!(count > 0) || source.size !== (head.length + count * changing.length) * VALUE_BYTES)
          throw new Error('A stored chunk is damaged.');
        loaded.set(path, head);
        for (const name of wanted) {
          let column = found.get(name) ?? columnOf(name);
          if (!column) {
            column = await readValues(source, head.length + count * changing.indexOf(name), count);
            if (isKept) loaded.set(`${path} ${name}`, column);
          }
          found.set(name, column);
        }
      });
    }
    return createTable(wanted, head![0], (name) => found.get(name)!);
  }

  const remaking = new Map<string, Promise<Table<string>>>();

  /** Readers of one lost chunk share the work. It is written back if it can be. */
  function mend<Name extends string>(
    table: StoredTable,
    number: number,
    names: readonly Name[],
    remake: Remake<Name>,
  ): Promise<Table<Name>> {
    const [path, first] = [pathOf(table, number), number * chunkRows];
    async function make(): Promise<Table<Name>> {
      const rows = await remake(first, Math.min(chunkRows, table.count - first));
      const parts = partsOf(path, names, rows, true);
      if (await files.hasFolder?.(table.folder).catch(() => false))
        await files.write(path, parts).catch(() => {});
      return rows;
    }
    if (!remaking.has(path))
      remaking.set(
        path,
        make().finally(() => remaking.delete(path)),
      );
    return remaking.get(path) as Promise<Table<Name>>;
  }

  return {
    chunkRows,
    newTable: () => ({ folder: files.newFolder(), count: 0 }),

    async append(table, names, rows) {
      const path = pathOf(table, table.count / chunkRows);
      await files.write(path, partsOf(path, names, rows, table.count < KEPT_ROWS));
      return { ...table, count: table.count + rows.count };
    },

    open(table, all, remake, most = table.count) {
      const count = Math.min(most, table.count);
      return {
        count,
        chunkRows,
        async chunk(number, names, isPassing) {
          const first = number * chunkRows;
          const isKept = !isPassing || count <= KEPT_ROWS;
          const rows = await load(pathOf(table, number), all, names, isKept).catch(async () => {
            const made = await mend(table, number, all, remake);
            return createTable(names, made.count, (name) => made[name]);
          });
          return { ...rows, first, count: Math.min(rows.count, count - first) } as Chunk<
            (typeof names)[number]
          >;
        },
      };
    },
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
