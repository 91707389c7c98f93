import { type CoordinateSystem, lengthScale, type Point, toPlane } from '@/src/libs/geometry';
import type { Job } from '@/src/utils/job';

import { boxAround, boxAt, NO_BOX } from './frameBulk';
import { lineEntry } from './legend';
import type { Outline } from './outlineOf';
import { SERIES_PAINTS } from './palette';
import type { DrawnOutline, MapPlot } from './Plot';

export interface LabelledOutline extends Outline {
  label: string;
}

/** Null where it cannot be told: degrees and a projection's X and Y have nothing in common. */
async function onPlane(
  { points, unit }: Outline,
  system: CoordinateSystem,
  job: Job,
): Promise<Point[] | null> {
  if ((unit === 'degrees') !== (system.kind !== 'length')) return null;
  if (unit !== 'degrees') {
    const scale = lengthScale(unit, system.lengthUnit);
    return points.map(([x, y]) => [x * scale, y * scale]);
  }
  const [longitudes, latitudes] = [0, 1].map((axis) => Float64Array.from(points, (point) => point[axis]));
  const { x, y } = await toPlane({ ...system, kind: 'degrees' }, { x: longitudes, y: latitudes }, job);
  return points.map((_, at) => [x[at], y[at]]);
}

/** A map with more outlines over it, and framed to hold them. */
export async function withOutlines(map: MapPlot, outlines: LabelledOutline[], job: Job): Promise<MapPlot> {
  const drawn: Required<DrawnOutline>[] = [];
  const caveats = [...map.caveats];
  for (const outline of outlines.filter(({ points }) => points.length > 0)) {
    const { label, shape, unit, isPartial } = outline;
    const points = await onPlane(outline, map.coordinates, job);
    if (points)
      drawn.push({ shape, points, label, paint: SERIES_PAINTS[drawn.length % SERIES_PAINTS.length] });
    if (!points)
      caveats.push(
        `${label} is left out: it is in ${unit === 'degrees' ? 'degrees' : 'X and Y'}, and this map is not.`,
      );
    else if (isPartial) caveats.push(`${label} is drawn from part of its file.`);
  }
  const box = drawn.flatMap(({ points }) => points.map(boxAt)).reduce(boxAround, NO_BOX);
  return {
    ...map,
    outlines: [...map.outlines, ...drawn],
    frame: { ...map.frame, bulk: boxAround(map.frame.bulk, box), all: boxAround(map.frame.all, box) },
    legend: [...map.legend, ...drawn.map(({ label, paint }) => lineEntry(label, paint))],
    caveats,
  };
}

/** Outlines on one map, in the units of the first. Null when there are none. */
export async function outlinesMap(outlines: LabelledOutline[], job: Job): Promise<MapPlot | null> {
  const first = outlines.find(({ points }) => points.length > 0);
  if (!first) return null;
  const { unit, points } = first;
  const coordinates: CoordinateSystem =
    unit === 'degrees'
      ? { kind: 'degrees', lengthUnit: 'm', centre: points[0], isMislabelled: false }
      : { kind: 'length', lengthUnit: unit, centre: [0, 0], isMislabelled: false };
  const blank: MapPlot = {
    kind: 'map',
    title: 'Map',
    coordinates,
    layers: [],
    lattice: null,
    marks: [],
    landmarks: [],
    outlines: [],
    frame: { bulk: NO_BOX, all: NO_BOX, farCount: 0, far: [] },
    legend: [],
    caveats: [],
    notes: [],
  };
  return withOutlines(blank, outlines, job);
}
