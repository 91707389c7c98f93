import { excessOf, levelsIn, middleOf, usualLevel } from './levels';

// Geology and distance change amplitudes gradually, and faults change them at once. So a line is cut into runs
// wherever its level jumps, and each run is compared with the sound traces before it, walking outwards from the run
// that is most likely sound. The rules are explained in docs/qc.md.

export const LONGEST_LINE = 2048;
/** How many sound traces speak for one side. A run of under half as many is judged by its jumps alone. */
const SIDE = 5;
const LONE = SIDE >> 1;
/** A steady rise or fall excuses one more step like its last; a rise towards a source, this many. */
const STEPS_TO_SOURCE = 3;
/** Amplitude falls no faster than the square of the distance. */
const STEEPEST_TREND = levelsIn(4);

export interface Tolerance {
  /** How many times stronger or weaker a trace must be. */
  ratio: number;
  hasSources: boolean;
}

/** Judges `count` levels, `stride` apart, and gives `mark` the excess of each that is off. True if the line jumps. */
export type LineJudge = (levels: Uint16Array, first: number, stride: number, count: number) => boolean;

/** The one nearer zero, or zero if they disagree. */
const lesser = (a: number, b: number): number => (a * b <= 0 ? 0 : Math.abs(a) < Math.abs(b) ? a : b);

function hasJump(levels: Uint16Array, first: number, stride: number, count: number, jump: number): boolean {
  const [end, fall] = [first + stride * count, -jump];
  for (let at = first, before = 0; at < end; at += stride) {
    const level = levels[at];
    if (level === 0) continue;
    const change = level - before;
    if ((change >= jump || change <= fall) && before !== 0) return true;
    before = level;
  }
  return false;
}

/**
 * The last step of a rise or fall that has lasted, as towards a source or along a taper: the change for each halving of
 * the distance, which must show both near by and over the whole side. The latest level is last.
 */
function trendOf(side: number[]): number {
  const { length } = side;
  if (length < 3) return 0;
  const over = (traces: number): number => (side[length - 1] - side[length - traces]) / Math.log2(traces);
  return lesser(over(3), over(length));
}

/** `typical` is the level of the file as a whole. */
export function createLineJudge(
  typical: number,
  { ratio, hasSources }: Tolerance,
  mark: (at: number, excess: number) => void,
): LineJudge {
  const limit = levelsIn(ratio);
  const jump = levelsIn(ratio / 2);
  const line = new Uint16Array(LONGEST_LINE);
  const places = new Int32Array(LONGEST_LINE);

  /** The longest run, unless a fair one is at the file's own level. */
  function soundestRun(starts: number[]): number {
    let [best, bestScore] = [0, 0];
    for (let run = 0; run + 1 < starts.length; run++) {
      const length = starts[run + 1] - starts[run];
      const isTypical = Math.abs(line[starts[run] + (length >> 1)] - typical) < jump;
      const score = isTypical ? length * Math.max(4, length) : length;
      if (score <= bestScore) continue;
      best = run;
      bestScore = score;
    }
    return best;
  }

  /** Whether a run is natural for all its jump: it eases back to where it came from, or lies at the line's level. */
  function belongs(
    starts: number[],
    run: number,
    way: number,
    sign: number,
    beside: number,
    usual: number,
  ): boolean {
    const [from, to] = [starts[run], starts[run + 1]];
    // The easing may go on beyond a lone bad trace.
    const isCut = starts[run + way + 1] - starts[run + way] <= LONE;
    for (const part of isCut ? [run, run + 2 * way] : [run]) {
      const [start, end] = [starts[part], starts[part + 1]];
      const change = way > 0 ? line[start] - line[to - 1] : line[end - 1] - line[from];
      if (part !== run && !(Math.abs(change) < jump)) break;
      for (let at = start; at < end; at++) if (sign * (line[at] - beside) < jump / 2) return true;
    }
    return sign * (usualLevel(line, from, to, 9) - usual) < jump;
  }

  function walk(starts: number[], anchor: number, way: 1 | -1, usual: number): void {
    const runs = starts.length - 1;
    const side: number[] = [];
    // The jumps since the last sound run, added up, which the drift along a wide band does not alter.
    let jumped = 0;
    for (let run = anchor; run >= 0 && run < runs; run += way) {
      const from = starts[run];
      const to = starts[run + 1];
      const entry = way > 0 ? from : to - 1;
      const exit = way > 0 ? to - 1 : from;
      let off = 0;
      if (run !== anchor) {
        const last = side[side.length - 1];
        jumped += line[entry] - line[entry - way];
        off = lesser(lesser(jumped, line[entry] - last), line[entry] - middleOf(side.slice()));
        const hasNext = run + way >= 0 && run + way < runs;
        const returns = hasNext && Math.abs(line[exit + way] - last) < limit;
        if (returns) off = lesser(off, line[exit] - line[exit + way]);
        const standsAlone = to - from <= LONE && (returns || !hasNext);
        const trend = Math.min(STEEPEST_TREND, Math.abs(lesser(trendOf(side), off)));
        const allowed = limit + trend * (hasSources && off > 0 ? STEPS_TO_SOURCE : 1);
        if (
          Math.abs(off) < allowed ||
          (!standsAlone && belongs(starts, run, way, Math.sign(off), last, usual))
        )
          off = 0;
      }
      if (off !== 0) for (let at = from, excess = excessOf(off); at < to; at++) mark(places[at], excess);
      else {
        jumped = 0;
        for (let back = Math.min(SIDE, to - from) - 1; back >= 0; back--)
          if (side.push(line[exit - way * back]) > SIDE) side.shift();
      }
    }
  }

  function judgeRuns(levels: Uint16Array, first: number, stride: number, count: number): void {
    const starts = [0];
    let length = 0;
    for (let at = first, end = first + stride * count, before = 0; at < end; at += stride) {
      const level = levels[at];
      if (level === 0) continue;
      if (length > 0 && (level - before >= jump || before - level >= jump)) starts.push(length);
      places[length] = at;
      line[length++] = before = level;
    }
    starts.push(length);
    const anchor = soundestRun(starts);
    const usual = usualLevel(line, starts[anchor], starts[anchor + 1], 9);
    walk(starts, anchor, 1, usual);
    walk(starts, anchor, -1, usual);
  }

  return (levels, first, stride, count) => {
    if (!hasJump(levels, first, stride, count, jump)) return false;
    judgeRuns(levels, first, stride, count);
    return true;
  };
}
