import { inSlices, type Job } from '@/src/utils/job';
import { median, quantile } from '@/src/utils/quantile';

import type { Path } from './Path';

/** Stations whose position cannot be right. */
export interface PathFault {
  /** A stray leaves the line and comes back, or is at its end; a jump stays; a freeze repeats one fix. */
  type: 'stray' | 'jump' | 'freeze';
  from: number;
  to: number;
  /** How far off, or for a freeze how far the line would have gone meanwhile. */
  distance: number;
}

export interface Course {
  /** Without the jitter of its positions, and with the usual step in place of each wild one. */
  length: number;
  /** The usual distance from one station to the next, as they stand and along that length. */
  usualStep: number;
  spacing: number;
  /** The stations at which the line begins and ends, strays aside. */
  first: number;
  last: number;
  faults: PathFault[];
  /** The positions go here and there, in no order that can be checked. */
  isScattered: boolean;
}

/** A step from one fix to the next. A fix is a position, which several stations in a row may share. */
interface Step {
  /** The first station of the fix left, its last, and the first of the fix reached. */
  began: number;
  ended: number;
  reached: number;
  /** How many stations shared the fix left. */
  held: number;
  east: number;
  north: number;
}

const WILD_STEPS = 5;
const FROZEN_FIXES = 6;
const LEAST_FROZEN = 10;
const MOST_SAMPLED = 512;
const MOST_FAULTS = 50_000;
const MOST_STEPS_ASTRAY = 8;
const OTHER_SCALE = 20;
const END_SHARE = 0.02;
/** Noise, rounding and alternating sources make a path zigzag, so it is measured in chords this many jitters long. */
const CHORD_JITTERS = 8;
const LEAST_STEPS_FOR_JITTER = 12;

const lengthOf = ({ east, north }: Pick<Step, 'east' | 'north'>): number =>
  Math.sqrt(east * east + north * north);

/** Visits one step object over and over. Resolves to the last fix, as a step that leads nowhere. */
async function forEachStep({ x, y }: Path, job: Job, visit: (step: Step) => void): Promise<Step> {
  const step = { began: -1, ended: -1, reached: -1, held: 0, east: 0, north: 0 };
  await inSlices(job, x.length, (from, to) => {
    for (let at = from, xs = x, ys = y, current = step; at < to; at++) {
      if (xs[at] !== xs[at]) continue;
      const { began } = current;
      if (began < 0 || xs[at] !== xs[began] || ys[at] !== ys[began]) {
        current.reached = at;
        current.east = xs[at] - xs[began];
        current.north = ys[at] - ys[began];
        if (began >= 0) visit(current);
        current.began = at;
        current.held = 0;
      }
      current.ended = at;
      current.held++;
    }
  });
  return step;
}

/** An even spread of the steps, however many there are, each with how far the next one differs from it. */
async function sampleSteps(path: Path, job: Job) {
  let steps: (Step & { jitter?: number })[] = [];
  let [count, stride] = [0, 1];
  await forEachStep(path, job, (step) => {
    if (count > 0 && (count - 1) % stride === 0) {
      const before = steps[steps.length - 1];
      before.jitter ??= lengthOf({ east: step.east - before.east, north: step.north - before.north });
    }
    if (count++ % stride !== 0 || steps.push({ ...step }) < 2 * MOST_SAMPLED) return;
    steps = steps.filter((_, at) => at % 2 === 0);
    stride *= 2;
  });
  return { steps, count };
}

/** Wild steps that undo each other enclose strays. Any other is a jump, unless it leaves only an end behind. */
function explainWildSteps(
  wild: Step[],
  [first, last]: number[],
  limit: number,
  usualHeld: number,
): PathFault[] {
  const faults: PathFault[] = [];
  const end = Math.max(usualHeld, END_SHARE * (last - first));
  for (let at = 0; at < wild.length; at++) {
    const { reached, ended } = wild[at];
    const away = { east: 0, north: 0 };
    let [back, furthest] = [-1, 0];
    for (let next = at; back < 0 && next < Math.min(wild.length, at + MOST_STEPS_ASTRAY); next++) {
      if (wild[next].ended - reached >= (last - first) / 2) break;
      // A far greater step, further on, begins a stray of its own.
      if (wild[next].began > reached && lengthOf(wild[next]) > OTHER_SCALE * Math.max(furthest, limit)) break;
      away.east += wild[next].east;
      away.north += wild[next].north;
      furthest = Math.max(furthest, lengthOf(away));
      const slack = Math.max(limit, 0.25 * Math.min(lengthOf(wild[at]), lengthOf(wild[next])));
      if (next > at && lengthOf(away) <= slack) back = next;
    }
    const distance = lengthOf(wild[at]);
    if (back >= 0)
      faults.push({ type: 'stray', from: reached, to: wild[(at = back)].ended, distance: furthest });
    else if (ended - first < end) faults.push({ type: 'stray', from: first, to: ended, distance });
    else if (last - reached < end) faults.push({ type: 'stray', from: reached, to: last, distance });
    else faults.push({ type: 'jump', from: reached, to: reached, distance });
  }
  return faults;
}

/** Null for a path that does not move. A step counts per station, so a gap in the numbers is no jump. */
export async function followPath(path: Path, job: Job): Promise<Course | null> {
  const { steps, count } = await sampleSteps(path, job);
  if (count === 0) return null;
  const speedOf = (step: Step): number => lengthOf(step) / (step.reached - step.began);
  const spacing = median(steps, speedOf)!;
  const usualHeld = median(steps, ({ held }) => held)!;
  // Among a handful of steps the upper quartile would be a wild one.
  const fastest = WILD_STEPS * (count < 12 ? spacing : quantile(steps, 0.75, speedOf)!);
  const longestHeld = Math.max(LEAST_FROZEN, FROZEN_FIXES * usualHeld);

  const wild: Step[] = [];
  const freezes: PathFault[] = [];
  const jitter = count < LEAST_STEPS_FOR_JITTER ? 0 : quantile(steps, 0.6, (step) => step.jitter ?? NaN)!;
  const chord = { east: 0, north: 0 };
  const shortestSquared = (CHORD_JITTERS * jitter) ** 2;
  let length = 0;
  function checkHeld({ began, ended, held }: Step): void {
    if (held > longestHeld && freezes.length < MOST_FAULTS / 2)
      freezes.push({ type: 'freeze', from: began, to: ended, distance: spacing * (ended - began) });
  }
  const final = await forEachStep(path, job, (step) => {
    const stations = step.reached - step.began;
    const longest = fastest * (stations > usualHeld ? stations : usualHeld);
    if (step.held > longestHeld) checkHeld(step);
    if (step.east * step.east + step.north * step.north > longest * longest) {
      length += spacing * stations;
      if (wild.length < MOST_FAULTS / 2) wild.push({ ...step });
      return;
    }
    const east = (chord.east += step.east);
    const north = (chord.north += step.north);
    if (east * east + north * north < shortestSquared) return;
    length += Math.sqrt(east * east + north * north);
    chord.east = chord.north = 0;
  });
  length += lengthOf(chord);
  checkHeld(final);

  let [first, last] = [steps[0].began, final.ended];
  const faults = explainWildSteps(wild, [first, last], fastest * usualHeld, usualHeld);
  function nextSet(from: number, by: number): number {
    while (Number.isNaN(path.x[from])) from += by;
    return from;
  }
  const whole = last - first;
  for (const { type, from, to } of faults) {
    if (type === 'stray' && from === steps[0].began) first = nextSet(to + 1, 1);
    if (type === 'stray' && to === final.ended) last = nextSet(from - 1, -1);
  }
  const [east, north] = [path.x, path.y].map((values) => {
    const [low, high] = [0.1, 0.9].map((share) => quantile(steps, share, ({ began }) => values[began])!);
    return high - low;
  });
  length -= spacing * (whole - (last - first));
  return {
    length,
    usualStep: spacing,
    spacing: jitter > 0.01 * spacing && last > first ? length / (last - first) : spacing,
    first,
    last,
    faults: [...faults, ...freezes].sort((a, b) => a.from - b.from),
    isScattered: count >= 20 && median(steps, lengthOf)! > lengthOf({ east, north }) / 5,
  };
}
