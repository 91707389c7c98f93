import { pairs, range } from 'd3-array';

import { extentOf } from '@/src/utils/extentOf';

import { drawLegend } from '../drawLegend';
import { areaEntry, dotEntry } from '../legend';
import { SERIES_PAINTS } from '../palette';
import { type Picture, type Shape, type Size, tenths, textWidth } from '../Shape';
import { svgOf, svgShapes } from '../svg';
import type { Chart, ChartAxis, Series } from './Chart';
import { chartScale, type Scale, ticksOf } from './chartScale';
import { drawSeries } from './drawSeries';

const MARGINS = { top: 26, right: 8, bottom: 38 };
const TICK_SPACING = { across: 60, up: 36 };
const LABEL_GAP = 8;

function valuesAcross(series: Series): ArrayLike<number> {
  if (series.kind !== 'bars') return series.x;
  const { min, max } = extentOf(series.x);
  return [min - series.width / 2, max + series.width / 2];
}

function valuesUp(series: Series): ArrayLike<number>[] {
  return [series.y, series.kind === 'band' ? series.low : series.kind === 'bars' ? [0] : []];
}

/** As many ticks as leave their labels apart, with each label kept inside the picture. */
function ticksAcross(axis: ChartAxis, scale: Scale, width: number) {
  const labelled = (count: number) =>
    ticksOf(axis, scale, count).map((tick) => {
      const half = textWidth(tick.text) / 2;
      return { ...tick, half, middle: Math.max(half, Math.min(width - half, tick.at)) };
    });
  return (
    range(Math.ceil(width / TICK_SPACING.across), 0, -1)
      .map(labelled)
      .find((ticks) => pairs(ticks).every(([a, b]) => b.middle - a.middle >= a.half + b.half + LABEL_GAP)) ??
    []
  );
}

/** A chart of this size, with its legend added beneath. */
export function drawChart(chart: Chart, { width, height }: Size): Picture {
  const [top, right, bottom] = [MARGINS.top, width - MARGINS.right, height - MARGINS.bottom];
  const rowCount = Math.max(2, Math.round((bottom - top) / TICK_SPACING.up));
  const y = chartScale(chart.y, chart.series.flatMap(valuesUp)).range([bottom, top]);
  if (!chart.y.domain) y.nice(rowCount);
  const rows = ticksOf(chart.y, y, rowCount);
  const left = Math.ceil(Math.max(0, ...rows.map(({ text }) => textWidth(text)))) + LABEL_GAP;
  const x = chartScale(chart.x, chart.series.map(valuesAcross)).range([left, right]);
  const columns = ticksAcross(chart.x, x, width);

  const rules = [
    ...rows.map(({ at }) => `M${left} ${tenths(at)}H${right}`),
    ...columns.map(({ at }) => `M${tenths(at)} ${top}V${bottom + 4}`),
  ];
  const axes: Shape[] = [
    { d: `M${left} ${bottom}H${right}${rules.join('')}`, stroke: 'rule', strokeWidth: 1 },
    ...rows.map(({ text, at }): Shape => ({
      text,
      x: left - 6,
      y: tenths(at + 4),
      anchor: 'end',
      fill: 'ink',
    })),
    ...columns.map(({ text, middle }): Shape => ({
      text,
      x: tenths(middle),
      y: bottom + 16,
      anchor: 'middle',
      fill: 'ink',
    })),
    { text: chart.x.title, x: (left + right) / 2, y: bottom + 32, anchor: 'middle', fill: 'inkMuted' },
    { text: chart.y.title, x: 0, y: top - 13, anchor: 'start', fill: 'inkMuted' },
  ];
  const painted = chart.series.map((series, index) => ({
    ...series,
    paint: series.paint ?? SERIES_PAINTS[index % SERIES_PAINTS.length],
  }));
  const entries = painted.flatMap(({ kind, label, paint }) =>
    label ? (kind === 'points' ? dotEntry : areaEntry)(label, paint) : [],
  );
  const legend = drawLegend(entries, { x: 0, y: height, width });
  return {
    shapes: [
      ...axes,
      ...painted.flatMap((series) => drawSeries(series, series.paint, x, y)),
      ...legend.shapes,
    ],
    width,
    height: legend.bottom,
  };
}

/** A chart as a light picture that needs nothing else. */
export function chartSvg(chart: Chart, size: Size): string {
  const picture = drawChart(chart, size);
  return svgOf(chart.description, picture, svgShapes(picture.shapes));
}
