import { polygonHull } from 'd3-polygon';

import { type CoordinateSystem, fromPlane, type Point } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';

import type { Box } from './frameBulk';
import { defaultLayers, mapPlot, withoutStrays } from './mapPlot';
import type { CodedPoints } from './Plot';
import { plotSource, type PlottedFile } from './plotSource';

/** Where something lies, in a few points. Plain data, so it can be stored or typed in from a load sheet. */
export interface Outline {
  shape: 'area' | 'path';
  /** X and Y, or longitude and latitude. */
  points: Point[];
  unit: 'degrees' | CoordinateSystem['lengthUnit'];
  /** It is of part of a file. */
  isPartial?: boolean;
}

const MOST_POINTS = 200;

/** Of the points in a box, the one with the least `rank` and the one with the greatest in each of some equal slots. */
async function extremes(
  { x, y, codes }: CodedPoints,
  box: Box,
  { values, least, most }: { values: Float64Array; least: number; most: number },
  rank: Float64Array,
  job: Job,
): Promise<Point[]> {
  const slots = MOST_POINTS / 2;
  const perValue = (slots - 1) / (most - least || 1);
  const picks = new Int32Array(2 * slots).fill(-1);
  await inSlices(job, x.length, (from, to) => {
    for (let at = from, { left, right, bottom, top } = box; at < to; at++) {
      if (codes[at] === 0 || x[at] < left || x[at] > right || y[at] < bottom || y[at] > top) continue;
      const slot = 2 * (((values[at] - least) * perValue) | 0);
      if (!(rank[at] >= rank[picks[slot]])) picks[slot] = at;
      if (!(rank[at] <= rank[picks[slot + 1]])) picks[slot + 1] = at;
    }
  });
  return [...new Set(picks)].filter((at) => at >= 0).map((at) => [x[at], y[at]]);
}

/** A grid's corners, a line's path, or else the hull of the positions, all without strays. Null if there are none. */
export async function outlineOf(file: PlottedFile, job: Job): Promise<Outline | null> {
  const { survey } = file.analysis;
  const { grid, line, kind, numbering, coordinates, isPartial } = survey;
  const unit = coordinates.kind === 'length' ? coordinates.lengthUnit : 'degrees';
  if (grid) return { shape: 'area', points: grid.corners.map(({ position }) => position), unit, isPartial };
  if (survey.layers.length === 0) return null;

  const source = await plotSource(file, job);
  const isPath = line !== null && kind !== 'shots';
  const map = (await mapPlot(source, isPath ? [line.layer] : defaultLayers(survey), job))!;
  const { bulk } = map.frame;
  const stations = numbering ? source.traces.cell : source.traces.trace;
  const along = { values: stations, least: 0, most: (source.course?.steps.stations ?? 1) - 1 };
  const found: Point[] = [];
  for (const layer of map.layers) {
    const sound = { ...layer, codes: await withoutStrays(source, layer.codes, job) };
    const across = { values: layer.x, least: bulk.left, most: bulk.right };
    found.push(
      ...(await (isPath
        ? extremes(sound, bulk, along, stations, job)
        : extremes(sound, bulk, across, layer.y, job))),
    );
  }
  if (found.length === 0) return null;
  const points = isPath ? found : (polygonHull(found) ?? found);
  return {
    shape: isPath ? 'path' : 'area',
    points: points.map((point) => fromPlane(coordinates, point)),
    unit,
    isPartial,
  };
}
