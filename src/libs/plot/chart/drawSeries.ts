import { dotShapes } from '../dotShapes';
import type { Paint } from '../palette';
import { type PathShape, rectPath, tenths } from '../Shape';
import type { Series } from './Chart';
import type { Scale } from './chartScale';

interface Column {
  x: number;
  low: number;
  high: number;
}

const LINE_WIDTH = 1.5;
const POINT = 5;
// One among thousands must still show.
const LEAST_BAR = 3;

/** Unbroken runs, with the extremes at each point of the width: a path follows the screen, and a spike still shows. */
function runsOf(xs: ArrayLike<number>, lows: ArrayLike<number>, highs: ArrayLike<number>, scale: Scale) {
  const [[first, last], [left, right]] = [scale.domain(), scale.range()];
  const perPoint = (last - first) / (right - left);
  const runs: Column[][] = [];
  let column: Column | null = null;
  for (let at = 0, count = xs.length; at < count; at++) {
    const x = xs[at];
    const low = lows[at];
    const high = highs[at];
    // The difference is NaN unless both are finite.
    if (!(x >= first && x <= last) || low - low !== high - high) column = null;
    else if (column && x - column.x < perPoint) {
      if (low < column.low) column.low = low;
      if (high > column.high) column.high = high;
    } else {
      if (!column) runs.push([]);
      runs[runs.length - 1].push((column = { x, low, high }));
    }
  }
  return runs;
}

function finitePoints({ x, y }: Series): [number, number][] {
  return Array.from(x, (across, at): [number, number] => [across, y[at]]).filter((point) =>
    point.every(Number.isFinite),
  );
}

export function drawSeries(series: Series, paint: Paint, x: Scale, y: Scale): PathShape[] {
  const place = (across: number, up: number): string => `${tenths(x(across))} ${tenths(y(up))}`;
  if (series.kind === 'points') {
    const dots = new Set(finitePoints(series).map((point) => `M${place(...point)}h0`));
    return dotShapes(paint, [...dots].join(''), POINT);
  }
  if (series.kind === 'bars') {
    const bars = finitePoints(series)
      .filter(([, value]) => value !== 0)
      .map(([middle, value]) => {
        const [left, right] = [x(middle - series.width / 2), x(middle + series.width / 2)];
        const gap = Math.min(1, (right - left) / 8);
        const height = -Math.sign(value) * Math.max(LEAST_BAR, Math.abs(y(value) - y(0)));
        return rectPath({ x: left + gap, y: y(0), width: right - left - 2 * gap, height });
      });
    return bars.length > 0 ? [{ d: bars.join(''), fill: paint }] : [];
  }
  // A line is a band of no height.
  const outlines = runsOf(series.x, series.kind === 'band' ? series.low : series.y, series.y, x).map(
    (run) => {
      const top = run.map((column) => place(column.x, column.high));
      const bottom = run.map((column) => place(column.x, column.low)).reverse();
      return `M${[...top, ...bottom].join('L')}z`;
    },
  );
  return dotShapes(paint, outlines.join(''), LINE_WIDTH).map((shape) => ({ ...shape, fill: paint }));
}
