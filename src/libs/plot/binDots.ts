import type { Positions } from '@/src/libs/geometry';
import { inSlices, type Job } from '@/src/utils/job';

import { CODED_PAINTS } from './palette';
import type { CodedPoints } from './Plot';
import { type Rect, tenths } from './Shape';
import { createTally } from './tally';
import type { View } from './view';

export interface Dots {
  /** A path for each code, to be stroked with round ends. */
  paths: string[];
  count: number;
  /** The side of a bin, in points. */
  pitch: number;
}

// Points closer than this overlap as dots, so one of them stands for all.
const FINEST_PITCH = 2;
// Dots of different colours must not cover each other.
const FINEST_GRADED_PITCH = 4;

/**
 * Bins points to the screen, and joins neighbours along each row of bins into one stroke, so that a path grows
 * with the screen and never with the traces. The bins widen until `mostStrokes` are enough.
 * Without codes, every point has code 1.
 */
export async function binDots(
  points: Positions & Partial<CodedPoints>,
  view: View,
  window: Rect,
  mostStrokes: number,
  job: Job,
  pitch: number = points.isGraded ? FINEST_GRADED_PITCH : FINEST_PITCH,
): Promise<Dots> {
  const { x, y } = points;
  const columns = Math.ceil(window.width / pitch);
  const rows = Math.ceil(window.height / pitch);
  const codeAt = new Uint8Array(columns * rows);
  const pointAt = new Int32Array(columns * rows);
  const rowHasDots = new Uint8Array(rows);
  const tally = points.isGraded ? createTally(columns, rows) : null;

  await inSlices(job, x.length, (from, to) => {
    const { x: xs, y: ys, codes } = points;
    const [left, top] = [view.left + window.x / view.scaleX, view.top - window.y / view.scaleY];
    const [perX, perY] = [view.scaleX / pitch, view.scaleY / pitch];
    for (let index = from, width = columns, height = rows, add = tally?.add; index < to; index++) {
      const column = (xs[index] - left) * perX;
      if (column < 0 || column >= width) continue;
      const row = (top - ys[index]) * perY;
      if (row < 0 || row >= height) continue;
      const bin = (row | 0) * width + (column | 0);
      const code = codes ? codes[index] : 1;
      if (add) add(bin, code);
      if (code <= codeAt[bin]) continue;
      codeAt[bin] = code;
      pointAt[bin] = index;
      rowHasDots[row | 0] = 1;
    }
  });
  await tally?.settle(codeAt, job);

  const strokes = CODED_PAINTS.map((): string[] => []);
  const place = (bin: number): string =>
    `${tenths((x[pointAt[bin]] - view.left) * view.scaleX)} ${tenths((view.top - y[pointAt[bin]]) * view.scaleY)}`;
  let count = 0;
  let strokeCount = 0;
  const strokeRows = (from: number, to: number): void => {
    for (let row = from; row < to && strokeCount <= mostStrokes; row++) {
      if (!rowHasDots[row]) continue;
      for (let bin = row * columns, end = bin + columns, codes = codeAt; bin < end; bin++) {
        const code = codes[bin];
        if (code === 0) continue;
        const first = bin;
        while (bin + 1 < end && codes[bin + 1] === code) bin++;
        strokes[code].push(bin === first ? `M${place(bin)}h0` : `M${place(first)}L${place(bin)}`);
        count += bin - first + 1;
        strokeCount++;
      }
    }
  };
  await inSlices(job, rows, strokeRows, 16);
  if (strokeCount > mostStrokes) return binDots(points, view, window, mostStrokes, job, pitch * 1.5);
  return { paths: strokes.map((parts) => parts.join('')), count, pitch };
}
