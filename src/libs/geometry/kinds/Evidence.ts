import { pairs, range, sum } from 'd3-array';

import { type InventoryColumn } from '@/src/libs/segy';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import { bulkOf, linesSpanned } from '../bulk';
import type { Point } from '../coordinateSystem';
import { extentOfBulk, type JudgedPositions } from '../judgePositions';
import { LAYER_COLUMNS, positionsOf } from '../positions';
import type { TraceSample } from '../sampleTraces';
import { type Key, type Keys, KEYS, LINE_NUMBER_KEYS } from './keys';

/** What a sample of the headers says of the kind of data. Each answer is worked out when first asked for. */
export type Evidence = ReturnType<typeof weighEvidence>;

const MOST = 0.7;
const MOST_PAIRS = 400;
const PATH_POINTS = 64;
/** A path that is longer than this many times its extent goes to and fro over an area. */
const MOST_WINDING = 3;
/** Numbers that leave more than this many unused for each trace do not count anything. */
const SPARSEST = 100;
const { source: SOURCE, receiver: RECEIVER } = LAYER_COLUMNS;
const LINE_NUMBERS = ['inline', 'crossline'] as const;

export function weighEvidence({ live: traces, liveIndexes, weight }: TraceSample, judged: JudgedPositions) {
  const rows = range(traces.count);
  const thinned = (all: number[], most: number): number[] =>
    spreadIndexes(all.length, most).map((at) => all[at]);
  const some = thinned(rows, MOST_PAIRS);
  /** The traces that follow another in the file. */
  const followers = thinned(
    rows.filter((row) => liveIndexes[row] === liveIndexes[row - 1] + 1),
    MOST_PAIRS,
  );
  const fileTraces = traces.count * weight;

  const share = (among: number[], holds: (row: number) => boolean): number =>
    among.length && among.filter(holds).length / among.length;
  const differ = (names: readonly InventoryColumn[], a: number, b: number): boolean =>
    names.some((name) => traces[name][a] !== traces[name][b]);
  const changeRate = (names: readonly InventoryColumn[], among = followers): number =>
    share(among, (row) => differ(names, row, row - 1));
  const isSet = (...names: InventoryColumn[]): boolean =>
    share(some, (row) => names.some((name) => traces[name][row] !== 0)) >= 0.5;
  const lineCounts = new Map<InventoryColumn, number>();
  function lines(name: InventoryColumn): number {
    if (!lineCounts.has(name)) lineCounts.set(name, linesSpanned(traces[name]));
    return lineCounts.get(name)!;
  }
  const varies = (...names: InventoryColumn[]): boolean => names.some((name) => lines(name) > 1);
  const inOrderOf = (name: InventoryColumn, among: number[]): number[] =>
    [...among].sort((a, b) => traces[name][a] - traces[name][b] || a - b);

  /** How many times its extent the path through the positions is, in the file's order or a number's. */
  function winding(by?: InventoryColumn): number {
    if (!judged.moving) return 0;
    const { x, y } = positionsOf(traces, judged.moving);
    const picked = thinned(rows, PATH_POINTS).filter((row) => x[row] !== 0 || y[row] !== 0);
    const points = (by ? inOrderOf(by, picked) : picked).map((row): Point => [x[row], y[row]]);
    const steps = pairs(points, (a, b) => Math.hypot(b[0] - a[0], b[1] - a[1]));
    const extent = extentOfBulk(points);
    // A stray's way there and back is no part of the path.
    return extent && sum(steps, (step) => (step > 1.5 * extent ? 0 : step)) / extent;
  }

  /** The number counts along a line: it steps, and traces that share it are at one place or at other offsets. */
  function counts(key: Key): boolean {
    const name = KEYS[key].column;
    if (!varies(name) || lines(name) > SPARSEST * fileTraces) return false;
    const place = [...(judged.moving ? LAYER_COLUMNS[judged.moving] : []), 'cdp'] as const;
    const lastWith = new Map<number, number>();
    const elsewhere = rows.filter((row) => {
      const last = lastWith.get(traces[name][row]);
      lastWith.set(traces[name][row], row);
      return last !== undefined && traces.offset[row] === traces.offset[last] && differ(place, row, last);
    });
    return elsewhere.length <= Math.max(3, 0.2 * traces.count);
  }

  /** Inline and crossline change together, as along an arbitrary line, or as a shotpoint does with its CDP. */
  function areInStep(): boolean {
    const [inlines, crosslines] = LINE_NUMBERS.map(lines);
    return (
      Math.min(inlines, crosslines) >= 8 &&
      fileTraces * changeRate(LINE_NUMBERS) <= 1.25 * (inlines + crosslines)
    );
  }

  function findLineKeys(): Keys | null {
    // One line of a volume is known by its line numbers, whatever its CDP bytes count.
    const moved = LINE_NUMBERS.filter((name) => varies(name));
    const isOfVolume = moved.length === 1 && LINE_NUMBERS.every((name) => moved[0] === name || isSet(name));
    if (isOfVolume && counts(moved[0])) return LINE_NUMBER_KEYS;
    const candidates =
      moved.length < 2 || areInStep() ? (['cdp', 'crossline', 'inline'] as const) : (['cdp'] as const);
    const key = [...candidates].find((one) => counts(one) && winding(one) <= MOST_WINDING);
    if (key) return { rows: null, columns: key };
    // A profiler may well steam to and fro.
    const isProfile = changeRate(['record']) > MOST && counts('ping');
    return isProfile && (!varies('channel') || winding('record') <= MOST_WINDING)
      ? { rows: null, columns: 'ping' }
      : null;
  }

  let lineKeys: Keys | null | undefined;
  const withinRecords = followers.filter((row) => !differ(['record'], row, row - 1));
  const channelsStep = (): boolean =>
    withinRecords.length >= followers.length / 2 && changeRate(['channel'], withinRecords) > MOST;
  const sourceStays = (): boolean => changeRate(SOURCE, withinRecords) < 1 - MOST;
  const spreadsFromSource = (): boolean =>
    isSet(...SOURCE) && sourceStays() && changeRate(RECEIVER, withinRecords) > 1 - MOST;

  return {
    count: traces.count,
    varies,
    isSet,
    winding,
    get lineKeys(): Keys | null {
      return lineKeys === undefined ? (lineKeys = findLineKeys()) : lineKeys;
    },
    /** Inline and crossline change each by itself, and fill an area. */
    get formGrid(): boolean {
      const [inlines, crosslines] = LINE_NUMBERS.map(lines);
      return inlines > 1 && crosslines > 1 && !areInStep() && inlines * crosslines <= SPARSEST * fileTraces;
    },
    /** Channel follows channel within each record, at other offsets from one source. */
    get areShotsInOrder(): boolean {
      if (!channelsStep() || !sourceStays()) return false;
      // A gather's number is often copied to the record's bytes.
      const bin = ['cdp', ...LINE_NUMBERS] as const;
      const isGather = isSet(...bin) && changeRate(bin, withinRecords) < 1 - MOST;
      return spreadsFromSource() || (!isGather && changeRate(['offset'], withinRecords) > 1 - MOST);
    },
    /** Records hold several channels, and nothing says that the traces lie along a line instead. */
    get areRecords(): boolean {
      const isMoving = judged.moving !== null && judged.moving !== 'receiver';
      const holdSeveral = lines('record') <= fileTraces / 2;
      return (
        varies('channel') &&
        (varies('record') ? holdSeveral && !(channelsStep() && !sourceStays()) : !isMoving)
      );
    },
    get spreadsFromSource(): boolean {
      return spreadsFromSource();
    },
    get coversArea(): boolean {
      return winding() > MOST_WINDING;
    },
    /** Sources and receivers are real positions and lie apart, as before stack. */
    get liesApart(): boolean {
      const { sourceX, sourceY, receiverX, receiverY, offset } = traces;
      const isApart = (row: number): boolean =>
        sourceX[row] !== receiverX[row] || sourceY[row] !== receiverY[row];
      const isReal = (['source', 'receiver'] as const).every((layer) => judged.trusted.includes(layer));
      const doBothMove = varies(...SOURCE) && varies(...RECEIVER);
      return (
        isReal && share(some, isApart) > MOST && (doBothMove || bulkOf(offset).low < bulkOf(offset).high)
      );
    },
  };
}
