import type { JudgedPositions } from '../judgePositions';
import { LAYER_COLUMNS } from '../positions';
import { MOST, type Questions } from './askSample';
import { type Key, type Keys, KEYS, LINE_NUMBER_KEYS } from './keys';
import { pathShape } from './pathShape';

export const LINE_NUMBERS = ['inline', 'crossline'] as const;
/** Numbers that leave more than this many unused for each trace do not count anything. */
export const SPARSEST = 100;

/** Inline and crossline change together, as along an arbitrary line, or as a shotpoint does with its CDP. */
export function areInStep({ lines, fileTraces, changeRate, neighbours }: Questions): boolean {
  const [inlines, crosslines] = LINE_NUMBERS.map(lines);
  return (
    Math.min(inlines, crosslines) >= 8 &&
    fileTraces * changeRate(LINE_NUMBERS, neighbours) <= 1.25 * (inlines + crosslines)
  );
}

/** There are at least two channels for each record, in whatever order. */
export function holdChannels({ varies, lines, fileTraces }: Questions): boolean {
  return varies('channel') && lines('record') <= fileTraces / 2;
}

/** The number that counts the traces, or the gathers, along one line. */
export function findLineKeys(ask: Questions, judged: JudgedPositions): Keys | null {
  const { moving } = judged;
  const { traces, varies, isSet, differ } = ask;
  const place = [...(moving ? LAYER_COLUMNS[moving] : []), 'cdp'] as const;

  /** It steps, and traces that share it are at one place or at other offsets. */
  function counts(key: Key): boolean {
    const name = KEYS[key].column;
    if (!varies(name) || ask.lines(name) > SPARSEST * ask.fileTraces) return false;
    const elsewhere = ask.sharing(name).filter((pair) => !differ(['offset'], pair) && differ(place, pair));
    return elsewhere.length <= Math.max(3, 0.2 * traces.count);
  }
  const followsLine = (key: Key): boolean => !pathShape(traces, judged, KEYS[key].column).coversArea;

  // One line of a volume is known by its line numbers, whatever its CDP bytes count.
  const moved = LINE_NUMBERS.filter((name) => varies(name));
  const isOfVolume = moved.length === 1 && LINE_NUMBERS.every((name) => moved[0] === name || isSet(name));
  if (isOfVolume && counts(moved[0])) return LINE_NUMBER_KEYS;

  const candidates: Key[] = moved.length < 2 || areInStep(ask) ? ['cdp', 'crossline', 'inline'] : ['cdp'];
  const key = candidates.find((one) => counts(one) && followsLine(one));
  if (key) return { rows: null, columns: key };

  const arePings = !holdChannels(ask) && ask.changeRate(['record'], ask.neighbours) > MOST && counts('ping');
  // A profiler may well steam to and fro.
  return arePings && (!varies('channel') || followsLine('ping')) ? { rows: null, columns: 'ping' } : null;
}
