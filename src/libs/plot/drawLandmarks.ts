import { cross, least, mean } from 'd3-array';
import { polygonContains } from 'd3-polygon';

import type { Point } from '@/src/libs/geometry';
import { spreadIndexes } from '@/src/utils/spreadIndexes';

import type { Paint } from './palette';
import { isOfFinding, type MapPlot } from './Plot';
import { FONT_SIZE, type Rect, rectPath, type Shape, type Size, tenths, textWidth } from './Shape';
import { toScreen, type View } from './view';

const LINE_HEIGHT = FONT_SIZE + 2;
const CLEARANCE = 8;
const SAMPLE = 64;
const LONGEST_LABEL = 22;

function around([x, y]: Point): Rect {
  return { x: x - 5, y: y - 5, width: 10, height: 10 };
}

function shortened(label: string): string {
  return label.length > LONGEST_LABEL ? `${label.slice(0, LONGEST_LABEL - 1)}…` : label;
}

function overlaps(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

/** Places beside, above and below a point, all within the area. */
function placesAround([x, y]: Point, { width, height }: Size, area: Size): Rect[] {
  const lefts = [x - width / 2, x - width - CLEARANCE, x + CLEARANCE];
  const tops = [
    y - height / 2,
    ...[1, 2, 3].flatMap((far) => [y - height - far * CLEARANCE, y + far * CLEARANCE]),
  ];
  return cross(lefts, tops, (left, top) => ({
    x: Math.max(2, Math.min(area.width - width - 2, left)),
    y: top,
    width,
    height,
  })).filter((box) => box.y >= 0 && box.y + height <= area.height);
}

/** Each label stands near its corner, off the survey where there is room, and clear of the other labels. */
export function drawLandmarks(
  { landmarks, outlines, layers, marks }: MapPlot,
  view: View,
  area: Size,
): Shape[] {
  const outline = landmarks.map(({ at }) => toScreen(view, at));
  const [middleX, middleY] = [0, 1].map(
    (axis) => mean(outline, (corner) => corner[axis]) ?? [area.width, area.height][axis] / 2,
  );
  // The corners of a survey that has shrunk to a dot cannot be told apart.
  const isDot = outline.every(([x, y]) => Math.hypot(x - middleX, y - middleY) < CLEARANCE);
  const labels: { at: Point; lines: string[]; paint?: Paint }[] = [
    ...outlines.flatMap(({ points, label, paint }) =>
      label ? [{ at: points[0], lines: [shortened(label)], paint }] : [],
    ),
    ...(isDot ? [] : landmarks),
  ];
  const dots = [...layers, ...marks.filter(isOfFinding)].flatMap(({ x, y }) =>
    spreadIndexes(x.length, SAMPLE).map((at) => around(toScreen(view, [x[at], y[at]]))),
  );
  const taken: Rect[] = labels.map(({ at }) => around(toScreen(view, at)));

  return labels.flatMap(({ at, lines, paint = 'ink' }): Shape[] => {
    const [x, y] = toScreen(view, at);
    if (x < 0 || y < 0 || x > area.width || y > area.height) return [];
    const size = { width: Math.max(...lines.map(textWidth)) + 4, height: lines.length * LINE_HEIGHT + 2 };
    const free = placesAround([x, y], size, area).filter(
      (box) => !taken.some((other) => overlaps(box, other)),
    );
    const box = least(free, (place) => {
      const { x: left, y: top, width, height } = place;
      const corners = cross([left - 3, left + width + 3], [top - 3, top + height + 3]);
      const covered = corners.filter(
        (corner) => outline.length > 0 && polygonContains(outline, corner),
      ).length;
      const from = (fromX: number, fromY: number): number =>
        Math.hypot(left + width / 2 - fromX, top + height / 2 - fromY);
      const hidden = dots.filter((dot) => overlaps(place, dot)).length;
      return 1000 * (covered + hidden) + from(x, y) - 0.4 * from(middleX, middleY);
    });
    if (!box) return [];
    taken.push(box);
    return [
      { d: rectPath(box), fill: 'paper' },
      ...lines.map((text, line): Shape => ({
        text,
        x: tenths(box.x + 2),
        y: tenths(box.y + FONT_SIZE + line * LINE_HEIGHT),
        anchor: 'start',
        fill: paint,
      })),
    ];
  });
}
