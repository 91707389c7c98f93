import { verdictOf } from '@/src/libs/analysis';
import type { FileRecord } from '@/src/libs/db';
import { describeDecision } from '@/src/libs/decision';
import { byName } from '@/src/utils/byName';

const WORST_FIRST = ['fail', 'warn', 'neutral', 'pass'];
const rankOf = ({ summary, isPending }: FileRecord): number =>
  WORST_FIRST.indexOf(isPending ? 'neutral' : verdictOf(summary).tone);

/** The Library lists the newest first, and equals stay in that order. */
export const ORDERS = {
  'Newest first': () => 0,
  Name: byName,
  'Worst QC first': (a, b) => rankOf(a) - rankOf(b) || byName(a, b),
  'Undecided first': (a, b) => Number(!!a.decision) - Number(!!b.decision) || byName(a, b),
  'Largest first': (a, b) => b.sizeBytes - a.sizeBytes,
} satisfies Record<string, (a: FileRecord, b: FileRecord) => number>;

export type Order = keyof typeof ORDERS;

function wordsOf(file: FileRecord): string {
  const { name, summary, isPending } = file;
  return [name, summary.kind, isPending ? 'Pending' : verdictOf(summary).label, describeDecision(file)?.label]
    .join(' ')
    .toLowerCase();
}

/** The files in whose name, kind, QC status or decision every word of `search` is found. */
export function arrangeFiles(files: FileRecord[], search: string, order: Order): FileRecord[] {
  const terms = search.toLowerCase().split(/\s+/);
  return files.filter((file) => terms.every((term) => wordsOf(file).includes(term))).sort(ORDERS[order]);
}
