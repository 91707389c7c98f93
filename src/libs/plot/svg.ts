import { escape } from 'html-escaper';

import { type Paint, PALETTES } from './palette';
import { FONT_SIZE, type Shape, type Size } from './Shape';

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

export function svgShapes(shapes: Shape[]): string {
  return shapes.map(element).join('');
}

/** A whole picture on white, around the markup of its shapes. */
export function svgOf(title: string, { width, height }: Size, markup: string): string {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" role="img" viewBox="0 0 ${width} ${height}" width="${width}" height="${height}"`,
    ` font-family="'IBM Plex Mono', Menlo, monospace" font-size="${FONT_SIZE}" stroke-linecap="round" stroke-linejoin="round">`,
    `<title>${escape(title)}</title>`,
    `<rect width="100%" height="100%" fill="${colour('paper')}"/>`,
    markup,
    '</svg>',
  ].join('');
}
