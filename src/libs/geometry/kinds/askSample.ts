import { range } from 'd3-array';

import type { HeaderTable, InventoryColumn } from '@/src/libs/segy';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { linesSpanned } from '../bulk';
import type { TraceSample } from '../sampleTraces';

type Names = readonly InventoryColumn[];
/** Two rows of the sample. */
export type Pair = [earlier: number, later: number];

/** Plain questions about the sampled live traces, from which the evidence for each kind is made. */
export interface Questions {
  traces: HeaderTable;
  /** About how many live traces the file has. */
  fileTraces: number;
  /** An even spread of the rows. */
  some: number[];
  /** Traces that follow each other in the file. */
  neighbours: Pair[];
  /** Each trace with the last before it that has the same value, wherever in the file that is. */
  sharing(name: InventoryColumn): Pair[];
  differ(names: Names, pair: Pair): boolean;
  /** The share of the pairs that differ in any of the columns. */
  changeRate(names: Names, among: Pair[]): number;
  isSet(...names: Names): boolean;
  varies(...names: Names): boolean;
  /** About how many numbers the bulk of a column spans. */
  lines(name: InventoryColumn): number;
}

/** This share of the traces is "most" of them. */
export const MOST = 0.7;
const MOST_ASKED = 400;

export function thinned<Item>(all: Item[], most: number): Item[] {
  return spreadIndexes(all.length, most).map((at) => all[at]);
}

export function shareOf<Item>(among: Item[], holds: (item: Item) => boolean): number {
  const asked = thinned(among, MOST_ASKED);
  return asked.length && asked.filter(holds).length / asked.length;
}

export function askSample({ live: traces, liveIndexes, weight }: TraceSample): Questions {
  const rows = range(traces.count);
  const some = thinned(rows, MOST_ASKED);
  const followers = rows.filter((row) => liveIndexes[row] === liveIndexes[row - 1] + 1);
  const differ = (names: Names, pair: Pair): boolean =>
    names.some((name) => traces[name][pair[0]] !== traces[name][pair[1]]);
  const lineCounts: Partial<Record<InventoryColumn, number>> = {};
  const lines = (name: InventoryColumn): number => (lineCounts[name] ??= linesSpanned(traces[name]));

  function sharing(name: InventoryColumn): Pair[] {
    const lastWith = new Map<number, number>();
    const found: Pair[] = [];
    traces[name].forEach((value, row) => {
      if (lastWith.has(value)) found.push([lastWith.get(value)!, row]);
      lastWith.set(value, row);
    });
    return found;
  }

  return {
    traces,
    fileTraces: traces.count * weight,
    some,
    neighbours: thinned(followers, MOST_ASKED).map((row) => [row - 1, row]),
    sharing,
    differ,
    changeRate: (names, among) => shareOf(among, (pair) => differ(names, pair)),
    isSet: (...names) => shareOf(some, (row) => names.some((name) => traces[name][row] !== 0)) >= 0.5,
    varies: (...names) => names.some((name) => lines(name) > 1),
    lines,
  };
}
