import { type Geometry, MOST_LISTED } from '@/src/libs/geometry';
import type { ByteMapping, Inventory, Layout } from '@/src/libs/segy';
import type { Job } from '@/src/utils/job';

import type { Finding } from './Finding';

export interface CheckInput extends Geometry {
  layout: Layout;
  inventory: Inventory;
  mapping: ByteMapping;
  suggested?: ByteMapping;
}

export type Verdict = Omit<Finding, 'check'>;
export type Check = (input: CheckInput, job: Job) => Verdict | Promise<Verdict>;

export function verdict(
  severity: Verdict['severity'],
  message: string,
  details: Partial<Verdict> = {},
): Verdict {
  return { severity, message, count: 0, traceIndexes: [], cells: [], ...details };
}

export const NO_TRACES = verdict('skipped', 'The file holds no traces.');
export const NO_LINE_NUMBERS = verdict('skipped', 'There are no line numbers at the mapped bytes.');
export const NO_GRID = verdict('skipped', 'The line numbers form no grid.');

/** The count and first indexes of some traces. Pass the data traces when the indexes count those. */
export function affecting(indexes: number[], among?: Geometry['traces']): Partial<Verdict> {
  const listed = indexes.slice(0, MOST_LISTED);
  return {
    count: indexes.length,
    traceIndexes: among ? listed.map((index) => among.traceIndexOf(index)) : listed,
  };
}

export function affectingAll({ count }: Inventory, among?: Geometry['traces']): Partial<Verdict> {
  const first = Array.from({ length: Math.min(count, MOST_LISTED) }, (_, index) => index);
  return { ...affecting(first, among), count };
}
