import type { AnalysedFile } from '@/src/libs/analysis';
import { forEachChunk } from '@/src/libs/columns';
import { type Key, KEYS, listKeys } from '@/src/libs/geometry';
import { type Inventory, type InventoryColumn } from '@/src/libs/segy';
import { groupByHash } from '@/src/utils/groupByHash';
import { inSlices, type Job } from '@/src/utils/job';

/** Matching two files of this many traces, in different orders, takes about 150 MB. */
export const MOST_COMPARED = 2_000_000;

export type Pair<Item> = [a: Item, b: Item];

export interface Matching {
  /** The numbers by which each file's traces were known. None means that they were paired in file order. */
  keys: Pair<Key[]>;
  isByOffset: boolean;
  /** For each trace that was compared, its partner in the other file, or -1. */
  partners: Pair<Int32Array>;
  /** The traces that have a partner, in A's order. */
  matched: Pair<Int32Array>;
  /** That is B's order too. */
  isSameOrder: boolean;
}

/** Two traces are the same trace when both of these agree. */
interface Identities {
  hashes: Float64Array;
  details: Float64Array;
}

// Primes. A hash stays under 2^53, and tells apart any numbers that lie within a million of each other.
const RADIX = 1_048_583;
const MODULUS = 4_294_967_291;

const LOOKUPS_PER_STEP = 2048;

/** The part of a file's inventory that is compared. */
export function comparedPart({ inventory }: AnalysedFile): Inventory {
  return { ...inventory, count: Math.min(inventory.count, MOST_COMPARED) };
}

async function hashColumns(inventory: Inventory, names: InventoryColumn[], job: Job): Promise<Float64Array> {
  const hashes = new Float64Array(inventory.count);
  await forEachChunk(inventory, names, job, (chunk) => {
    const into = hashes.subarray(chunk.first, chunk.first + chunk.count);
    for (const values of names.map((name) => chunk[name])) {
      for (let row = 0, count = into.length; row < count; row++)
        into[row] = (into[row] % MODULUS) * RADIX + values[row];
    }
  });
  return hashes;
}

/** Pairs the traces that are still single. Among several of one identity, first goes with first. */
async function pairUp([a, b]: Identities[], [ofA, ofB]: Pair<Int32Array>, job: Job): Promise<void> {
  // Files in one order need no table.
  let isInStep = true;
  await inSlices(job, Math.min(ofA.length, ofB.length), (from, to) => {
    for (let at = from; isInStep && at < to; at++) {
      isInStep =
        ofA[at] < 0 && ofB[at] < 0 && a.hashes[at] === b.hashes[at] && a.details[at] === b.details[at];
      if (isInStep) ofA[at] = ofB[at] = at;
    }
  });
  const singleA = await indexesWhere(ofA, false, job);
  const singleB = await indexesWhere(ofB, false, job);
  if (singleA.length === 0 || singleB.length === 0) return;

  const hashOf = ({ hashes, details }: Identities, trace: number): number => {
    const hash = hashes[trace] + ((details[trace] ?? 0) % MODULUS);
    return hash < 0 ? -hash : hash;
  };
  const hashes = new Float64Array(singleB.length);
  await inSlices(job, hashes.length, (from, to) => {
    for (let at = from; at < to; at++) hashes[at] = hashOf(b, singleB[at]);
  });
  const isSame = (side: Identities, trace: number, item: number): boolean =>
    side.hashes[trace] === b.hashes[singleB[item]] && side.details[trace] === b.details[singleB[item]];
  const groups = await groupByHash(hashes, (one, other) => isSame(b, singleB[one], other), job);

  const waiting = new Int32Array(groups.count).fill(-1);
  const next = new Int32Array(singleB.length);
  await inSlices(job, next.length, (from, to) => {
    for (
      let item = next.length - 1 - from, end = next.length - to, { groupOf } = groups;
      item >= end;
      item--
    ) {
      next[item] = waiting[groupOf[item]];
      waiting[groupOf[item]] = item;
    }
  });
  let trace = 0;
  const isTrace = (item: number): boolean => isSame(a, trace, item);
  const findPartners = (from: number, to: number): void => {
    for (let at = from; at < to; at++) {
      const group = groups.find(hashOf(a, (trace = singleA[at])), isTrace);
      if (group < 0 || waiting[group] < 0) continue;
      ofB[(ofA[trace] = singleB[waiting[group]])] = trace;
      waiting[group] = next[waiting[group]];
    }
  };
  await inSlices(job, singleA.length, findPartners, LOOKUPS_PER_STEP);
}

async function indexesWhere(partners: Int32Array, isPaired: boolean, job: Job): Promise<Int32Array> {
  const indexes = new Int32Array(partners.length);
  let count = 0;
  await inSlices(job, partners.length, (from, to) => {
    for (let at = from; at < to; at++) if (partners[at] >= 0 === isPaired) indexes[count++] = at;
  });
  return indexes.subarray(0, count);
}

async function matchBy(files: Pair<AnalysedFile>, keys: Pair<Key[]>, job: Job): Promise<Matching> {
  const parts = files.map(comparedPart);
  const surveys = files.map(({ analysis }) => analysis.survey);
  const isByOffset = keys[0].length > 0 && surveys.every(({ kind }) => kind === 'gathers');
  const partners = parts.map(({ count }) => new Int32Array(count).fill(-1)) as Pair<Int32Array>;
  const hashBoth = async (namesOf: (side: number) => InventoryColumn[]): Promise<Float64Array[]> => [
    await hashColumns(parts[0], namesOf(0), job.part(0, 0.3)),
    await hashColumns(parts[1], namesOf(1), job.part(0.3, 0.6)),
  ];
  const hashes = await hashBoth((side) => [
    ...keys[side].map((key) => KEYS[key].column),
    ...(isByOffset ? (['offset'] as const) : []),
  ]);

  // Traces that share their numbers go first to the partner with the same source, receiver and component.
  const finer = surveys[0].toldApartBy.filter((name) => surveys[1].toldApartBy.includes(name));
  const none = new Float64Array(0);
  const rounds = keys[0].length > 0 && finer.length > 0 ? [await hashBoth(() => finer)] : [];
  for (const details of [...rounds, [none, none]]) {
    const identities = hashes.map((_, side) => ({ hashes: hashes[side], details: details[side] }));
    await pairUp(identities, partners, job);
  }

  const inA = await indexesWhere(partners[0], true, job);
  const inB = new Int32Array(inA.length);
  let isSameOrder = true;
  await inSlices(job, inB.length, (from, to) => {
    for (let at = from, [ofA] = partners; at < to; at++)
      if ((inB[at] = ofA[inA[at]]) < inB[at - 1]) isSameOrder = false;
  });
  return { keys, isByOffset, partners, matched: [inA, inB], isSameOrder };
}

/** Either file's keys for both, then each its own, and last none. Files with the same keys are matched by no others. */
function keyChoices(files: Pair<AnalysedFile>): Pair<Key[]>[] {
  const [a, b] = files.map(({ analysis }) => listKeys(analysis.survey.keys));
  if (`${a}` === `${b}`) return [[a, b]];
  const choices: Pair<Key[]>[] = [
    [a, a],
    [b, b],
    [a, b],
  ];
  return [...choices.filter(([one, other]) => one.length > 0 && one.length === other.length), [[], []]];
}

/** Finds the same trace in both files, whatever their sort orders and byte mappings. */
export async function matchTraces(files: Pair<AnalysedFile>, job: Job): Promise<Matching> {
  const fewer = Math.min(...files.map((file) => comparedPart(file).count));
  const choices = keyChoices(files);
  for (const keys of choices.slice(0, -1)) {
    const matching = await matchBy(files, keys, job);
    if (matching.matched[0].length >= fewer / 2) return matching;
  }
  return matchBy(files, choices[choices.length - 1], job);
}
