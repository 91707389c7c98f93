import { ascending } from 'd3-array';

import { type Point, type Positions } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';
import { median } from '@/src/utils/quantile';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import type { CodedPoints } from './Plot';

export interface Box {
  left: number;
  right: number;
  bottom: number;
  top: number;
}

export interface Frame {
  /** Around the points that lie together. */
  bulk: Box;
  all: Box;
  /** How many points lie outside the bulk, and the first of them. */
  farCount: number;
  far: Point[];
}

export const NO_BOX: Box = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
const EVERYWHERE: Box = { left: -Infinity, right: Infinity, bottom: -Infinity, top: Infinity };
const SAMPLE = 512;
const MOST_FAR = 500;
const LEAST_BULK = 0.6;
// A point is far when nothing lies between it and a point this many times nearer the middle.
const GAP = 4;
// The last few points need less of a gap, since they are more likely strays than a part of the survey.
const FEW = 0.02;
const GAP_BEFORE_FEW = 1.5;
/** A point that is left out is taken in after all if it lies within this share of the bulk's size. */
const MARGIN = 0.15;

export function boxAround(a: Box, b: Box): Box {
  return {
    left: Math.min(a.left, b.left),
    right: Math.max(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
    top: Math.max(a.top, b.top),
  };
}

export function boxAt([x, y]: Point): Box {
  return { left: x, right: x, bottom: y, top: y };
}

/** Different positions only, so that a crowded bin does not pass for the whole survey. */
function samplePoints({ x, y, codes }: CodedPoints): Point[] {
  const picks = spreadIndexes(codes.length, SAMPLE).filter((index) => codes[index] > 0);
  return [...new Map(picks.map((at) => [`${x[at]} ${y[at]}`, [x[at], y[at]] as Point])).values()];
}

function fenceOf(sample: Point[]): Box {
  if (sample.length < 4) return EVERYWHERE;
  const [x, y] = [0, 1].map((axis) => median(sample, (point) => point[axis])!);
  const distances = sample.map((point) => Math.hypot(point[0] - x, point[1] - y)).sort(ascending);
  let last = Math.ceil(LEAST_BULK * distances.length) - 1;
  const gapAfter = (at: number): number =>
    distances.length - 1 - at <= Math.max(1, FEW * distances.length) ? GAP_BEFORE_FEW : GAP;
  while (distances[last + 1] <= gapAfter(last) * distances[last]) last++;
  const reach = GAP_BEFORE_FEW * distances[last];
  return { left: x - reach, right: x + reach, bottom: y - reach, top: y + reach };
}

/** Grows the frame's bulk around the points within a fence, and counts the others as far. */
async function takeIn(
  frame: Frame,
  points: Positions & Partial<CodedPoints>,
  fence: Box,
  job: Job,
): Promise<void> {
  await inSlices(job, points.x.length, (from, to) => {
    const { x: xs, y: ys, codes } = points;
    let { left, right, bottom, top } = frame.bulk;
    for (let index = from; index < to; index++) {
      if (codes && codes[index] === 0) continue;
      const x = xs[index];
      const y = ys[index];
      if (x >= left && x <= right && y >= bottom && y <= top) continue;
      if (x < fence.left || x > fence.right || y < fence.bottom || y > fence.top) {
        // The traces of one shot share its source.
        if (x === xs[index - 1] && y === ys[index - 1]) continue;
        if (frame.farCount++ < MOST_FAR) frame.far.push([x, y]);
        const { all } = frame;
        if (x < all.left || x > all.right || y < all.bottom || y > all.top)
          frame.all = boxAround(all, boxAt([x, y]));
        continue;
      }
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < bottom) bottom = y;
      if (y > top) top = y;
    }
    frame.bulk = { left, right, bottom, top };
  });
}

/** Frames the bulk of each layer, so that a stray does not shrink the survey. Known `strays` count only if they are near. */
export async function frameBulk(layers: CodedPoints[], strays: Positions[], job: Job): Promise<Frame> {
  const first: Frame = { bulk: NO_BOX, all: NO_BOX, farCount: 0, far: [] };
  for (const layer of layers) await takeIn(first, layer, fenceOf(samplePoints(layer)), job);

  const { left, right, bottom, top } = first.bulk;
  const margin = MARGIN * Math.max(right - left, top - bottom);
  const near =
    margin >= 0
      ? { left: left - margin, right: right + margin, bottom: bottom - margin, top: top + margin }
      : EVERYWHERE;
  const frame: Frame = { bulk: first.bulk, all: NO_BOX, farCount: 0, far: [] };
  for (const points of [...(first.farCount > 0 ? layers : []), ...strays])
    await takeIn(frame, points, near, job);
  return { ...frame, all: boxAround(frame.all, frame.bulk) };
}
