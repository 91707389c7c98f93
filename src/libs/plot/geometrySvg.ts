import type { Job } from '@/src/utils/job';

import { drawLegend, LEGEND_LINE } from './drawLegend';
import { describeFar, drawPlot } from './drawPlot';
import { gridPlot } from './gridPlot';
import { defaultLayers, mapPlot } from './mapPlot';
import type { Plot } from './Plot';
import { plotSource, type PlottedFile } from './plotSource';
import { FONT_SIZE, type Shape } from './Shape';
import { svgOf, svgShapes } from './svg';
import { areaOf, fitView, heightFor } from './view';

export interface GeometryPicture {
  kind: Plot['kind'];
  svg: string;
}

const WIDTH = 640;
const MOST_HEIGHT = 440;
const MARGIN = 12;

/**
 * A file's default map, or its grid plot where it has no positions, as a light picture that needs nothing else.
 * Null when it has no line numbers either.
 */
export async function geometrySvg(file: PlottedFile, job: Job): Promise<GeometryPicture | null> {
  const source = await plotSource(file, job);
  const plot = (await mapPlot(source, defaultLayers(source.survey), job)) ?? (await gridPlot(source, job));
  if (!plot) return null;

  const height = heightFor(plot, WIDTH, MOST_HEIGHT);
  const area = areaOf(plot, { width: WIDTH, height });
  const { data, furniture } = await drawPlot(plot, fitView(plot, area, 'bulk'), area, job);
  const notes = [describeFar(plot), ...plot.notes].filter((note) => note !== null);
  const legend = drawLegend(plot.legend, { x: MARGIN, y: height + 2, width: WIDTH - 2 * MARGIN });
  const lines = notes.map((text, line): Shape => ({
    text,
    x: MARGIN,
    y: legend.bottom + line * LEGEND_LINE + FONT_SIZE,
    anchor: 'start',
    fill: 'inkMuted',
  }));
  const svg = svgOf(
    plot.kind === 'map' ? 'Map' : 'Inline/crossline grid',
    { width: WIDTH, height: legend.bottom + lines.length * LEGEND_LINE + 4 },
    `<svg x="${area.x}" y="${area.y}" width="${area.width}" height="${area.height}">${svgShapes(data)}</svg>` +
      svgShapes([...furniture, ...legend.shapes, ...lines]),
  );
  return { kind: plot.kind, svg };
}
