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

const NO_BOX: Box = { left: Infinity, right: -Infinity, bottom: Infinity, top: -Infinity };
const SAMPLE = 512;
const MOST_FAR = 500;
const LEAST_BULK = 0.6;
// A point is far when nothing lies between it and a point this many times nearer the middle.
const GAP = 4;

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
  if (sample.length < 4) return { left: -Infinity, right: Infinity, bottom: -Infinity, top: Infinity };
  const [x, y] = [0, 1].map((axis) => median(sample, (point) => point[axis])!);
  const distances = sample.map((point) => Math.hypot(point[0] - x, point[1] - y)).sort(ascending);
  let last = Math.ceil(LEAST_BULK * distances.length) - 1;
  while (distances[last + 1] <= GAP * distances[last]) last++;
  const reach = GAP * distances[last];
  return { left: x - reach, right: x + reach, bottom: y - reach, top: y + reach };
}

/** Frames the bulk of each layer, so that a stray coordinate does not shrink the survey to a dot. `others` go with the first. */
export async function frameBulk(layers: CodedPoints[], job: Job, others: Positions[] = []): Promise<Frame> {
  const frame: Frame = { bulk: NO_BOX, all: NO_BOX, farCount: 0, far: [] };
  const fences = layers.map((layer) => fenceOf(samplePoints(layer)));
  const coded = others.map((points) => ({ ...points, codes: new Uint8Array(points.x.length).fill(1) }));
  for (const [at, layer] of [...layers, ...coded].entries()) {
    const fence = fences[at] ?? fences[0];
    await inSlices(job, layer.codes.length, (from, to) => {
      const { x: xs, y: ys, codes } = layer;
      let { left, right, bottom, top } = frame.bulk;
      for (let index = from; index < to; index++) {
        if (codes[index] === 0) continue;
        const x = xs[index];
        const y = ys[index];
        if (x >= left && x <= right && y >= bottom && y <= top) continue;
        if (x < fence.left || x > fence.right || y < fence.bottom || y > fence.top) {
          if (frame.farCount++ < MOST_FAR) frame.far.push([x, y]);
          frame.all = boxAround(frame.all, { left: x, right: x, bottom: y, top: y });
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
  return { ...frame, all: boxAround(frame.all, frame.bulk) };
}
