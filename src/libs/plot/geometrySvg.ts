import { expectedOutlines, type LoadSheet } from '@/src/libs/loadSheet';
import type { Job } from '@/src/utils/job';

import { drawLegend, LEGEND_LINE } from './drawLegend';
import { drawPlot } from './drawPlot';
import { withOutlines } from './outlinesMap';
import type { Plot } from './Plot';
import { plotOf } from './plotOf';
import { plotSource, type PlottedFile } from './plotSource';
import { FONT_SIZE, type Shape, textWidth } from './Shape';
import { svgOf, svgShapes } from './svg';
import { areaOf, fitView, heightFor } from './view';

export interface GeometryPicture extends Pick<Plot, 'kind' | 'title'> {
  svg: string;
}

const WIDTH = 640;
const MOST_HEIGHT = 440;
const MARGIN = 12;
const LETTERS = Math.floor((WIDTH - 2 * MARGIN) / textWidth(' '));
const ONE_LINE = new RegExp(`\\S.{0,${LETTERS - 1}}(?=\\s|$)|\\S{${LETTERS}}`, 'g');

/** A plot with its legend and notes, as a light picture that needs nothing else. */
export async function plotSvg(plot: Plot, job: Job): Promise<string> {
  const height = heightFor(plot, WIDTH, MOST_HEIGHT);
  const area = areaOf(plot, { width: WIDTH, height });
  const { data, furniture } = await drawPlot(plot, fitView(plot, area, 'bulk'), area, job);
  const { ramp, caveats, notes } = plot;
  const legend = drawLegend(plot.legend, {
    x: MARGIN,
    y: height + 2 + (ramp?.height ?? 0),
    width: WIDTH - 2 * MARGIN,
  });
  const lines = [...caveats, ...notes]
    .flatMap((note, at) =>
      (note.match(ONE_LINE) ?? []).map((text) => ({ text, isCaveat: at < caveats.length })),
    )
    .map(({ text, isCaveat }, line): Shape => ({
      text,
      x: MARGIN,
      y: legend.bottom + line * LEGEND_LINE + FONT_SIZE,
      anchor: 'start',
      fill: isCaveat ? 'ink' : 'inkMuted',
    }));
  return svgOf(
    plot.title,
    { width: WIDTH, height: legend.bottom + lines.length * LEGEND_LINE + 4 },
    `<svg x="${area.x}" y="${area.y}" width="${area.width}" height="${area.height}">${svgShapes(data)}</svg>` +
      (ramp ? `<g transform="translate(${MARGIN} ${height})">${svgShapes(ramp.shapes)}</g>` : '') +
      svgShapes([...furniture, ...legend.shapes, ...lines]),
  );
}

/** A file's default map, or its grid plot where it has no positions. Null when it has no numbers either. */
export async function geometrySvg(
  file: PlottedFile & { loadSheet?: LoadSheet | null },
  job: Job,
): Promise<GeometryPicture | null> {
  const kind = file.analysis.survey.layers.length > 0 ? 'map' : 'grid';
  let plot = await plotOf(await plotSource(file, job), file.samples, { kind }, job);
  if (plot?.kind === 'map')
    plot = await withOutlines(plot, expectedOutlines(file.loadSheet?.expected, file.analysis.survey), job);
  return plot && { kind, title: plot.title, svg: await plotSvg(plot, job) };
}
