import { bulkOf } from '../bulk';
import type { JudgedPositions } from '../judgePositions';
import { LAYER_COLUMNS } from '../positions';
import type { TraceSample } from '../sampleTraces';
import { askSample, MOST, type Pair, shareOf } from './askSample';
import { areInStep, findLineKeys, holdChannels, LINE_NUMBERS, SPARSEST } from './findLineKeys';
import type { Keys } from './keys';
import { pathShape } from './pathShape';

/** What a sample of the headers says of the kind of data. Each answer is worked out when first asked for. */
export type Evidence = ReturnType<typeof weighEvidence>;

const { source: SOURCE, receiver: RECEIVER } = LAYER_COLUMNS;
/** Low enough for receivers of four components, each at one place. */
const LEAST_CHANGE_RATE = 0.15;
const NEARLY_ALL = 0.9;
const BIN = ['cdp', ...LINE_NUMBERS] as const;

export function weighEvidence(sample: TraceSample, judged: JudgedPositions) {
  const { moving, trusted } = judged;
  const ask = askSample(sample);
  const { traces, neighbours, varies, isSet, changeRate } = ask;

  let lineKeys: Keys | null | undefined;
  let recordPairs: Pair[] | undefined;
  const changesInRecords = (names: Parameters<typeof changeRate>[0]): boolean =>
    changeRate(names, (recordPairs ??= ask.sharing('record'))) > LEAST_CHANGE_RATE;
  const spreadsFromSource = (): boolean =>
    isSet(...SOURCE) && !changesInRecords(SOURCE) && changesInRecords(RECEIVER);

  return {
    count: traces.count,
    varies,
    isSet,
    get lineKeys(): Keys | null {
      return lineKeys === undefined ? (lineKeys = findLineKeys(ask, judged)) : lineKeys;
    },
    /** Inline and crossline change each by itself, and fill an area. */
    get formGrid(): boolean {
      const [inlines, crosslines] = LINE_NUMBERS.map(ask.lines);
      return (
        inlines > 1 && crosslines > 1 && !areInStep(ask) && inlines * crosslines <= SPARSEST * ask.fileTraces
      );
    },
    /** The CDP number leads straight from one end of the positions to the other. */
    get isPlainLine(): boolean {
      return pathShape(traces, judged, 'cdp').isDirect && this.lineKeys?.columns === 'cdp';
    },
    /** The CDP number rises or falls by one from trace to trace, though it may start again. */
    get doesCdpCount(): boolean {
      const stepsByOne = ([earlier, later]: Pair): boolean =>
        Math.abs(traces.cdp[later] - traces.cdp[earlier]) === 1;
      return shareOf(neighbours, stepsByOne) > NEARLY_ALL;
    },
    /** Channel follows channel within each record, at other offsets from one source. */
    get areShotsInOrder(): boolean {
      const withinRecords = neighbours.filter((pair) => !ask.differ(['record'], pair));
      const channelsStep =
        varies('channel') &&
        withinRecords.length >= neighbours.length / 2 &&
        // The components of one receiver may share a channel number.
        changeRate(['channel', 'traceId'], withinRecords) > MOST;
      if (!channelsStep || changesInRecords(SOURCE)) return false;
      // A gather's number is often copied to the record's bytes.
      const isGather = isSet(...BIN) && !changesInRecords(BIN);
      return spreadsFromSource() || (!isGather && changesInRecords(['offset']));
    },
    /** Records hold several channels, and nothing says that the traces lie along a line instead. */
    get areRecords(): boolean {
      if (varies('record')) return holdChannels(ask) && !changesInRecords(SOURCE);
      return varies('channel') && (moving === null || moving === 'receiver');
    },
    get spreadsFromSource(): boolean {
      return spreadsFromSource();
    },
    get coversArea(): boolean {
      return pathShape(traces, judged).coversArea;
    },
    /** Sources and receivers are real positions and lie apart, as before stack. */
    get liesApart(): boolean {
      const { sourceX, sourceY, receiverX, receiverY, offset } = traces;
      const isApart = (row: number): boolean =>
        sourceX[row] !== receiverX[row] || sourceY[row] !== receiverY[row];
      const isReal = trusted.includes('source') && trusted.includes('receiver');
      const doBothMove = varies(...SOURCE) && varies(...RECEIVER);
      return (
        isReal &&
        shareOf(ask.some, isApart) > MOST &&
        (doBothMove || bulkOf(offset).low < bulkOf(offset).high)
      );
    },
  };
}
