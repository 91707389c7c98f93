import type { Job } from '@/src/utils/job';

/** Rows in memory: an array for each column, never an object for each row. The arrays are shared, so read only. */
export type Table<Name extends string> = Record<Name, Float64Array> & { count: number };

/** The rows from `first` on. */
export type Chunk<Name extends string> = Table<Name> & { first: number };

/** A table of any length, which is loaded a chunk at a time and only in the columns asked for. */
export interface Columns<Name extends string> {
  count: number;
  chunkRows: number;
  /** `isPassing` says that it is one of a pass over them all, and will not be wanted again soon. */
  chunk<Wanted extends Name>(
    number: number,
    names: readonly Wanted[],
    isPassing?: boolean,
  ): Promise<Chunk<Wanted>>;
}

export function createTable<Name extends string>(
  names: readonly Name[],
  count: number,
  columnOf: (name: Name) => Float64Array = () => new Float64Array(count),
): Table<Name> {
  const columns = Object.fromEntries(names.map((name) => [name, columnOf(name)]));
  return { ...(columns as Record<Name, Float64Array>), count };
}

/** Some rows of a table, in the order given. */
export function pickRows<Name extends string>(
  table: Table<Name>,
  names: readonly Name[],
  rows: ArrayLike<number>,
): Table<Name> {
  return createTable(names, rows.length, (name) => {
    const [from, into] = [table[name], new Float64Array(rows.length)];
    for (let at = 0, count = rows.length; at < count; at++) into[at] = from[rows[at]];
    return into;
  });
}

/** A table that is already in memory, as one chunk. */
export function columnsOf<Name extends string>(table: Table<Name>): Columns<Name> {
  return {
    count: table.count,
    chunkRows: Math.max(1, table.count),
    chunk: async () => ({ ...table, first: 0 }),
  };
}

export async function forEachChunk<Name extends string>(
  columns: Columns<NoInfer<Name>>,
  names: readonly Name[],
  job: Job,
  visit: (chunk: Chunk<Name>) => void | Promise<void>,
): Promise<void> {
  const chunks = Math.ceil(columns.count / columns.chunkRows);
  for (let number = 0; number < chunks; number++) {
    await visit(await columns.chunk(number, names, true));
    await job.checkpoint((number + 1) / chunks);
  }
}

/**
 * The rows at some indexes, in the order given. Each chunk is loaded once. An index out of range gives zeros.
 * Rows from all through a table are a pass over it, which needs a `job`.
 */
export async function rowsAt<Name extends string>(
  columns: Columns<NoInfer<Name>>,
  names: readonly Name[],
  indexes: ArrayLike<number>,
  job?: Job,
): Promise<Table<Name>> {
  const placesByChunk: number[][] = [];
  for (let place = 0, { count, chunkRows } = columns; place < indexes.length; place++) {
    const index = indexes[place];
    if (index >= 0 && index < count) (placesByChunk[Math.floor(index / chunkRows)] ??= []).push(place);
  }
  const rows = createTable(names, indexes.length);
  for (const [number, places] of placesByChunk.entries()) {
    if (!places) continue;
    await job?.checkpoint();
    const chunk = await columns.chunk(number, names, job !== undefined);
    for (const name of names) {
      const [from, into, { first }] = [chunk[name], rows[name] as Float64Array, chunk];
      for (let at = 0; at < places.length; at++) into[places[at]] = from[indexes[places[at]] - first];
    }
  }
  return rows;
}

/** Two tables side by side, as far as the shorter goes. Both are cut into chunks of one size. */
export function joinColumns<Left extends string, Right extends string>(
  left: Columns<Left>,
  right: Columns<Right>,
  rightNames: readonly Right[],
): Columns<Left | Right> {
  const isRight = (name: string): boolean => (rightNames as readonly string[]).includes(name);
  return {
    count: Math.min(left.count, right.count),
    chunkRows: left.chunkRows,
    async chunk<Wanted extends Left | Right>(number: number, names: readonly Wanted[], isPassing?: boolean) {
      const a = await left.chunk(number, names.filter((name) => !isRight(name)) as Left[], isPassing);
      const b = await right.chunk(number, names.filter(isRight) as Right[], isPassing);
      return { ...a, ...b, count: Math.min(a.count, b.count) } as unknown as Chunk<Wanted>;
    },
  };
}
