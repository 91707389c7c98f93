import { imported } from '@/src/libs/analysis/testing';
import { writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { areaOf, defaultLayers, drawPlot, fitView, gridPlot, mapPlot, plotSource } from '..';
import { toScreen } from '../view';

/** A file with these trace headers, and both its plots. */
export async function plotted(headers, spec = {}) {
  const bytes = writeSegy({ samplesPerTrace: 1, traces: headers.map((header) => ({ header })), ...spec });
  const file = await imported(bytes);
  const source = await plotSource(file, createJob());
  const map = await mapPlot(source, defaultLayers(source.survey), createJob());
  return { file, source, map, grid: await gridPlot(source, createJob()) };
}

/** A plot as a phone shows it, fitted unless `change` moves the view. */
export async function onPhone(plot, change = (view, _area) => view) {
  const area = areaOf(plot, { width: 360, height: 400 });
  const view = change(fitView(plot, area, 'bulk'), area);
  const scene = await drawPlot(plot, view, area, createJob());
  return {
    ...scene,
    area,
    view,
    at: (x, y) => toScreen(view, [x, y]),
    texts: scene.furniture.flatMap((shape) => ('text' in shape ? [shape] : [])),
    /** The start of each stroke in one paint, with its diameter. */
    dots: (paint) =>
      scene.data.flatMap((shape: any) =>
        shape.stroke === paint
          ? [...shape.d.matchAll(/M(\S+) ([-\d.]+)/g)].map(([, x, y]) => ({
              x: +x,
              y: +y,
              diameter: shape.strokeWidth,
            }))
          : [],
      ),
    /** The paint of the filled cells at a point on the screen, read back from the paths. */
    fillAt: ([x, y]) =>
      (scene.data as any[]).find(({ fill, transform, d }) => {
        if (!fill) return false;
        const [a, b, c, e, left, top] = transform.slice(7, -1).split(' ').map(Number);
        const column = (e * (x - left) - c * (y - top)) / (a * e - b * c);
        const row = (a * (y - top) - b * (x - left)) / (a * e - b * c);
        return [...d.matchAll(/M(\d+) (\d+)H([\d.]+)v([\d.]+)/g)].some(
          ([, from, start, to, height]) =>
            column >= +from && column <= +to && row >= +start && row <= +start + +height,
        );
      })?.fill,
  };
}
