import { excessOf, levelsIn, middleOf, usualLevel } from './levels';

// Geology and distance change amplitudes gradually, and faults change them at once. So a line is cut into runs
// wherever its level jumps, and each run is compared with the sound traces before it, walking outwards from the run
// that is most likely sound. The rules are explained in docs/qc.md.

export const LONGEST_LINE = 2048;
/** How many sound traces speak for one side. A run no longer than half of this cannot outvote the rest. */
const SIDE = 5;
/** A steady rise or fall excuses this many more steps like its last. */
const TREND_STEPS = 3;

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

/** The last step of a rise or fall that has lasted, as towards a source or along a taper. The latest level is last. */
function trendOf(side: number[]): number {
  const step = (back: number): number => side[side.length - back] - side[side.length - back - 1] || 0;
  return lesser(step(1), lesser(2 * step(2), 4 * step(3)));
}

/** `typical` is the level of the file as a whole, and `ratio` how far off a trace must be. */
export function createLineJudge(
  typical: number,
  ratio: number,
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
  function belongs(from: number, to: number, off: number, beside: number, usual: number): boolean {
    if (to - from <= SIDE / 2) return false;
    const sign = Math.sign(off);
    for (let at = from; at < to; at++) if (sign * (line[at] - beside) < jump / 2) return true;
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
        if (hasNext && Math.abs(line[exit + way] - last) < limit)
          off = lesser(off, line[exit] - line[exit + way]);
        const allowed = limit + TREND_STEPS * Math.abs(lesser(trendOf(side), off));
        if (Math.abs(off) < allowed || belongs(from, to, off, last, usual)) off = 0;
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
