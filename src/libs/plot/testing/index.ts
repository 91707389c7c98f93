import { analysed, imported } from '@/src/libs/analysis/testing';
import { writeSegy } from '@/src/libs/synthetic';
import { createJob } from '@/src/utils/job';

import { areaOf, drawPlot, fitView, plotOf, plotSource } from '..';
import { toScreen } from '../view';

export { lineHeaders, shotHeaders } from './headers';

/** A file with these trace headers, and both its plots. */
export async function plotted(headers, spec = {}) {
  const bytes = writeSegy({ samplesPerTrace: 1, traces: headers.map((header) => ({ header })), ...spec });
  return plotsOf(await imported(bytes));
}

/** A file whose traces are `{ header, samples }`, with its samples read. */
export function measured(traces, options = {}) {
  return analysed(writeSegy({ samplesPerTrace: traces[0].samples.length, traces }), options);
}

/** `mostPoints` thins a small file as a large one is. */
export async function plotsOf(file, { mostPoints = undefined, ...request }: any = {}) {
  const source = await plotSource(file, createJob(), mostPoints);
  const plot = (kind): Promise<any> => plotOf(source, file.samples, { kind, ...request }, createJob());
  return { file, source, map: await plot('map'), grid: await plot('grid') };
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

export const labelsOf = (plot) => plot.legend.map(({ label }) => label);
export const isNear = (dot, [x, y]) => Math.hypot(dot.x - x, dot.y - y) < 0.3;
