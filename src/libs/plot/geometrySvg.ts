import { escape } from 'html-escaper';

import type { Job } from '@/src/utils/job';

import { describeFar, drawPlot } from './drawPlot';
import { gridPlot } from './gridPlot';
import { type LegendEntry, SWATCH } from './legend';
import { defaultLayers, mapPlot } from './mapPlot';
import { type Paint, PALETTES } from './palette';
import type { Plot } from './Plot';
import { plotSource, type PlottedFile } from './plotSource';
import { FONT_SIZE, type Shape, textWidth } from './Shape';
import { areaOf, fitView, heightFor } from './view';

export interface GeometryPicture {
  kind: Plot['kind'];
  svg: string;
}

const WIDTH = 640;
const MOST_HEIGHT = 440;
const MARGIN = 12;
const LINE = 20;

const colour = (paint?: Paint): string => (paint ? PALETTES.light[paint] : 'none');

function element(shape: Shape): string {
  if ('text' in shape) {
    const { x, y, anchor, fill, text } = shape;
    return `<text x="${x}" y="${y}" text-anchor="${anchor}" fill="${colour(fill)}">${escape(text)}</text>`;
  }
  const { d, fill, stroke, strokeWidth = 0, transform } = shape;
  const moved = transform ? ` transform="${transform}"` : '';
  return `<path d="${d}" fill="${colour(fill)}" stroke="${colour(stroke)}" stroke-width="${strokeWidth}"${moved}/>`;
}

/** The legend in as many lines as it needs, and then a line for each note. */
function caption(legend: LegendEntry[], notes: string[], top: number): { markup: string; bottom: number } {
  let [x, y] = [MARGIN, top];
  const entries = legend.map(({ label, swatch }) => {
    const width = SWATCH + 4 + textWidth(label);
    if (x + width > WIDTH - MARGIN) [x, y] = [MARGIN, y + LINE];
    const shapes: Shape[] = [
      ...swatch,
      { text: label, x: SWATCH + 4, y: FONT_SIZE, anchor: 'start', fill: 'ink' },
    ];
    const group = `<g transform="translate(${x} ${y})">${shapes.map(element).join('')}</g>`;
    x += Math.ceil(width) + MARGIN;
    return group;
  });
  const lines = notes.map((text) =>
    element({ text, x: MARGIN, y: (y += LINE) + FONT_SIZE, anchor: 'start', fill: 'inkMuted' }),
  );
  return { markup: [...entries, ...lines].join(''), bottom: y + LINE + 4 };
}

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
  const { markup, bottom } = caption(plot.legend, notes, height + 2);
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" role="img" viewBox="0 0 ${WIDTH} ${bottom}" width="${WIDTH}" height="${bottom}"`,
    ` font-family="'IBM Plex Mono', Menlo, monospace" font-size="${FONT_SIZE}" stroke-linecap="round" stroke-linejoin="round">`,
    `<title>${plot.kind === 'map' ? 'Map' : 'Inline/crossline grid'}</title>`,
    `<rect width="100%" height="100%" fill="${colour('paper')}"/>`,
    `<svg x="${area.x}" y="${area.y}" width="${area.width}" height="${area.height}">${data.map(element).join('')}</svg>`,
    furniture.map(element).join(''),
    markup,
    '</svg>',
  ];
  return { kind: plot.kind, svg: svg.join('') };
}
