import type { Layout } from '@/src/libs/segy';
import { inSlices, type Job } from '@/src/utils/job';
import { median } from '@/src/utils/quantile';

import type { Positions } from './positions';

export type Point = [x: number, y: number];
type Angle = 'arcSeconds' | 'degrees' | 'packedDegrees';

export interface CoordinateSystem {
  /** What the stored coordinates are. */
  kind: 'length' | Angle;
  /** The unit of distances on the map: null where the headers do not say. */
  lengthUnit: Layout['lengthUnit'];
  /** For angles, the longitude and latitude in degrees about which they are flattened. */
  centre: Point;
  /** Bytes 89-90 say angles, but the values are too large to be. */
  isMislabelled: boolean;
}

const ANGLE_BY_UNITS_CODE: Record<number, Angle | undefined> = {
  2: 'arcSeconds',
  3: 'degrees',
  4: 'packedDegrees',
};

const TO_DEGREES: Record<Angle, (value: number) => number> = {
  arcSeconds: (value) => value / 3600,
  degrees: (value) => value,
  // DDDMMSS.ss
  packedDegrees: (value) =>
    Math.trunc(value / 1e4) + Math.trunc((value % 1e4) / 100) / 60 + (value % 100) / 3600,
};

/** Any pair of lengths is, as far as this can tell. */
export function isOnEarth(kind: CoordinateSystem['kind'], [x, y]: Point): boolean {
  return kind === 'length' || (Math.abs(TO_DEGREES[kind](x)) <= 360 && Math.abs(TO_DEGREES[kind](y)) <= 90);
}

export function coordinateSystem(
  unitsCode: number,
  lengthUnit: Layout['lengthUnit'],
  sample: Point[],
): CoordinateSystem {
  const lengths: CoordinateSystem = { kind: 'length', lengthUnit, centre: [0, 0], isMislabelled: false };
  const kind = ANGLE_BY_UNITS_CODE[unitsCode];
  if (!kind || sample.length === 0) return lengths;

  const onEarth = sample
    .filter((point) => isOnEarth(kind, point))
    .map((point) => point.map(TO_DEGREES[kind]));
  if (onEarth.length < 0.8 * sample.length) return { ...lengths, isMislabelled: true };
  // A real longitude, since the middle of two could be half a world away from a survey across the date line.
  const longitude = onEarth[onEarth.length >> 1][0];
  const latitude = median(onEarth, (point) => point[1]) ?? 0;
  const nearby = median(onEarth, (point) => wrapped(point[0] - longitude)) ?? 0;
  return { kind, lengthUnit: 'm', centre: [longitude + nearby, latitude], isMislabelled: false };
}

function wrapped(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

const RADIANS = Math.PI / 180;
const EQUATORIAL_RADIUS = 6_378_137;
const ECCENTRICITY_SQUARED = 0.00669438;
// Keeps real positions away from (0, 0), which means "not set".
const FALSE_ORIGIN = 1e8;

/** A plane that touches the WGS 84 ellipsoid at the centre: true in shape over a survey, with north up. */
function tangentPlane([centreLongitude, centreLatitude]: Point) {
  const sine = Math.sin(centreLatitude * RADIANS);
  const flattening = 1 - ECCENTRICITY_SQUARED * sine * sine;
  const eastRadius = EQUATORIAL_RADIUS / Math.sqrt(flattening);
  const northPerDegree = ((eastRadius * (1 - ECCENTRICITY_SQUARED)) / flattening) * RADIANS;
  return {
    project(longitude: number, latitude: number): Point {
      const turn = wrapped(longitude - centreLongitude) * RADIANS;
      const east = eastRadius * Math.cos(latitude * RADIANS) * turn;
      const north = northPerDegree * (latitude - centreLatitude) + (east * turn * sine) / 2;
      return [east + FALSE_ORIGIN, north + FALSE_ORIGIN];
    },
    unproject(x: number, y: number): Point {
      const [east, north] = [x - FALSE_ORIGIN, y - FALSE_ORIGIN];
      let latitude = centreLatitude;
      let turn = 0;
      for (let round = 0; round < 5; round++) {
        latitude = centreLatitude + (north - (east * turn * sine) / 2) / northPerDegree;
        turn = east / (eastRadius * Math.cos(latitude * RADIANS));
      }
      return [wrapped(centreLongitude + turn / RADIANS), latitude];
    },
  };
}

/** Positions on a plane with equal scales. Lengths already are; angles become metres. Unset ones stay unset. */
export async function toPlane(system: CoordinateSystem, positions: Positions, job: Job): Promise<Positions> {
  if (system.kind === 'length') return positions;
  const toDegrees = TO_DEGREES[system.kind];
  const { project } = tangentPlane(system.centre);
  const { x, y } = positions;
  const plane = { x: new Float64Array(x.length), y: new Float64Array(x.length) };
  await inSlices(
    job,
    x.length,
    (from, to) => {
      for (let index = from, point: Point | undefined; index < to; index++) {
        if (x[index] === 0 && y[index] === 0) point = [0, 0];
        else if (!point || x[index] !== x[index - 1] || y[index] !== y[index - 1])
          point = project(toDegrees(x[index]), toDegrees(y[index]));
        plane.x[index] = point[0];
        plane.y[index] = point[1];
      }
    },
    4096,
  );
  return plane;
}

/** X and Y, or longitude and latitude in degrees, as a point of that plane. */
export function onPlane(system: CoordinateSystem, [x, y]: Point): Point {
  return system.kind === 'length' ? [x, y] : tangentPlane(system.centre).project(x, y);
}

/** A point of that plane as the user knows it: X and Y, or longitude and latitude in degrees. */
export function fromPlane(system: CoordinateSystem, [x, y]: Point): Point {
  return system.kind === 'length' ? [x, y] : tangentPlane(system.centre).unproject(x, y);
}

const METRES_IN = { m: 1, ft: 0.3048 };

/** What a length is multiplied by to change its unit. An unstated unit is taken to be the other. */
export function lengthScale(from: Layout['lengthUnit'], to: Layout['lengthUnit']): number {
  return from && to ? METRES_IN[from] / METRES_IN[to] : 1;
}
