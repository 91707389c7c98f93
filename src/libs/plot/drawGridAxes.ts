import { range, tickStep } from 'd3-array';

import type { Axis as NumberAxis } from '@/src/libs/geometry';
import { formatValue } from '@/src/utils/formatNumber';

import type { GridPlot } from './Plot';
import { type Rect, rectPath, type Shape, tenths, textWidth } from './Shape';
import { toScreen, type View } from './view';

/** Numbers of real lines from `low` to `high`, at least `gap` apart: the grid's first and last, and round ones between. */
function lineTicks({ first, last, step }: NumberAxis, low: number, high: number, gap: number): number[] {
  const stride = step * Math.max(1, tickStep(0, (1.6 * gap) / step, 1));
  const anchor = first % step === 0 ? 0 : first;
  const [from, to] = [Math.max(low, first), Math.min(high, last)];
  const ends = [...new Set([first, last])]
    .filter((line) => line >= low && line <= high)
    .filter((line, index) => index === 0 || line - first >= gap);
  const round = range(Math.ceil((from - anchor) / stride), Math.floor((to - anchor) / stride) + 1)
    .map((index) => anchor + index * stride)
    .filter((line) => ends.every((end) => Math.abs(line - end) >= gap));
  return [...ends, ...round].sort((a, b) => a - b);
}

export function drawGridAxes({ across, up }: GridPlot, view: View, area: Rect): Shape[] {
  const widest = Math.max(
    ...[across.lines.first, across.lines.last].map((line) => textWidth(formatValue(line))),
  );
  const [right, bottom] = [area.x + area.width, area.y + area.height];
  const columns = lineTicks(
    across.lines,
    view.left,
    view.left + area.width / view.scaleX,
    (1.5 * widest + 8) / view.scaleX,
  ).map((line) => ({ text: formatValue(line), x: tenths(area.x + toScreen(view, [line, 0])[0]) }));
  const rows = (
    up.title ? lineTicks(up.lines, view.top - area.height / view.scaleY, view.top, 22 / view.scaleY) : []
  ).map((line) => ({ text: formatValue(line), y: tenths(area.y + toScreen(view, [0, line])[1]) }));
  const ticks = [
    ...columns.map(({ x }) => `M${x} ${bottom}v4`),
    ...rows.map(({ y }) => `M${area.x} ${y}h-4`),
  ];
  const within = (x: number, half: number): number => Math.max(half + 2, Math.min(x, right + 10 - half));

  return [
    { d: rectPath(area) + ticks.join(''), stroke: 'rule', strokeWidth: 1 },
    ...columns.map(({ text, x }): Shape => ({
      text,
      x: within(x, textWidth(text) / 2),
      y: bottom + 16,
      anchor: 'middle',
      fill: 'ink',
    })),
    ...rows.map(({ text, y }): Shape => ({ text, x: area.x - 7, y: y + 4, anchor: 'end', fill: 'ink' })),
    { text: across.title, x: area.x + area.width / 2, y: bottom + 32, anchor: 'middle', fill: 'inkMuted' },
    { text: up.title, x: 9, y: area.y - 8, anchor: 'start', fill: 'inkMuted' },
  ];
}
