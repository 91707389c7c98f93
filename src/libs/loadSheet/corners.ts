import { least } from 'd3-array';
import { polygonHull } from 'd3-polygon';

import {
  type Axis,
  type Cell,
  cellPosition,
  type CoordinateSystem,
  formatDistance,
  formatPosition,
  fromPlane,
  isOnEarth,
  onPlane,
  type Point,
  type Survey,
} from '@/src/libs/geometry';
import { formatValue } from '@/src/utils/formatNumber';

import { type Held, type Judged, judged, ONLY_PART, unchecked } from './Held';
import type { Corner, Expected } from './LoadSheet';
import { NO_GRID_OR_LINE } from './subjects/grid';

const writeCell = (cell: Cell): string => cell.map(formatValue).join('/');
const within = ({ first, last }: Axis, number: number): number => Math.min(last, Math.max(first, number));

/** A projection's X and Y cannot be laid over a file in degrees. */
const suits = ({ kind }: CoordinateSystem, position: Point): boolean =>
  kind === 'length' || isOnEarth('degrees', position);

/** A grid's corners, or a line's ends, as far as the file was read. */
export function cornersOf({ grid, line }: Survey): Corner[] {
  if (grid)
    return grid.corners.map(({ inline, crossline, position }) => ({ position, cell: [inline, crossline] }));
  return line ? [{ position: line.start.position }, { position: line.end.position }] : [];
}

/** Where the file has these line numbers, or the nearest that it has. */
function binNearest({ grid, numbering, coordinates }: Survey, cell?: Cell): Corner | undefined {
  if (!cell || !grid || !numbering) return undefined;
  const own: Cell = [within(numbering.rows, cell[0]), within(numbering.columns, cell[1])];
  return { cell: own, position: fromPlane(coordinates, cellPosition(grid.transform, ...own)) };
}

function judgeCorner({ position, cell }: Corner, survey: Survey, tolerance?: number): Judged {
  const { grid, line, coordinates, isPartial } = survey;
  if (!grid && !line) return unchecked(NO_GRID_OR_LINE);
  if (!suits(coordinates, position)) return unchecked('The file is in degrees, and this corner is not.');
  const [x, y] = onPlane(coordinates, position);
  function distanceTo(other: Corner): number {
    const at = onPlane(coordinates, other.position);
    return Math.hypot(at[0] - x, at[1] - y);
  }
  const bin = binNearest(survey, cell);
  const isBeyond = !!bin && writeCell(bin.cell!) !== writeCell(cell!);
  if (isPartial && (!bin || isBeyond)) return unchecked(ONLY_PART);

  const found = bin ?? least(cornersOf(survey), distanceTo)!;
  const allowed =
    tolerance ?? (grid ? Math.min(grid.inlineSpacing, grid.crosslineSpacing) : line!.spacing) / 2;
  // To the millimetre, below which there is only the noise of the fit.
  const distance = Number(distanceTo(found).toFixed(3));
  const apart = `${formatDistance(distance, coordinates)} apart; ${formatDistance(allowed, coordinates)} allowed.`;
  const note = isBeyond ? `The file ends at ${writeCell(bin.cell!)}. ${apart}` : apart;
  return judged(
    distance <= allowed,
    formatPosition(found.position, coordinates),
    distance > 0 ? note : undefined,
  );
}

export function holdCorners({ corners = [], cornerTolerance }: Expected, survey: Survey): Held[] {
  const { coordinates } = survey;
  return corners.map((corner, at) => ({
    label: `Corner ${corner.cell ? writeCell(corner.cell) : at + 1}`,
    expected: formatPosition(
      corner.position,
      suits(coordinates, corner.position) ? coordinates : { kind: 'length' },
    ),
    ...judgeCorner(corner, survey, cornerTolerance),
  }));
}

function expectedPoints({ corners = [], inlines, crosslines }: Expected, survey: Survey): Point[] {
  const { grid, numbering, coordinates } = survey;
  const typed = corners.map(({ position }) => position);
  if (typed.length === 3) return withFourth(typed, survey);
  if (typed.length > 3 || !grid || !numbering || !(inlines || crosslines))
    return typed.length > 1 ? typed : [];
  const endsOf = ({ first, last }: Axis): number[] => [first, last];
  return (inlines ?? endsOf(numbering.rows)).flatMap((inline) =>
    (crosslines ?? endsOf(numbering.columns)).map((crossline) =>
      fromPlane(coordinates, cellPosition(grid.transform, inline, crossline)),
    ),
  );
}

/** Three corners define a grid: the fourth lies across the longest side from the one that is not on it. */
function withFourth(points: Point[], { coordinates }: Survey): Point[] {
  const across = points.map((point, at) => {
    const [a, b] = points.filter((_, other) => other !== at);
    const [from, to] = [a, b].map((end) => onPlane(coordinates, end));
    const fourth: Point = [a[0] + b[0] - point[0], a[1] + b[1] - point[1]];
    return { fourth, side: Math.hypot(from[0] - to[0], from[1] - to[1]) };
  });
  return [...points, least(across, ({ side }) => -side)!.fourth];
}

export interface ExpectedOutline {
  label: string;
  shape: 'area' | 'path';
  points: Point[];
  unit: 'degrees' | CoordinateSystem['lengthUnit'];
}

/** For the map: the sheet's corners, or else its line ranges laid on the file's own grid. Empty if it has neither. */
export function expectedOutlines(expected: Expected | undefined, survey: Survey): ExpectedOutline[] {
  const { coordinates } = survey;
  const points = expected ? expectedPoints(expected, survey) : [];
  if (points.length === 0) return [];
  // Corners are listed in any order.
  const hull = polygonHull(points);
  const isDegrees = coordinates.kind !== 'length' && points.every((point) => suits(coordinates, point));
  return [
    {
      label: 'Load sheet',
      shape: hull ? 'area' : 'path',
      points: hull ?? points,
      unit: isDegrees ? 'degrees' : coordinates.lengthUnit,
    },
  ];
}
