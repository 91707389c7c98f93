import { type LegendEntry, SWATCH } from './legend';
import { FONT_SIZE, type Rect, type Shape, textWidth } from './Shape';

export const LEGEND_LINE = 20;
const ENTRY_GAP = 12;

/** A legend in as many lines as it needs. */
export function drawLegend(
  entries: LegendEntry[],
  room: Omit<Rect, 'height'>,
): { shapes: Shape[]; bottom: number } {
  let { x, y } = room;
  const shapes = entries.flatMap(({ label, swatch }): Shape[] => {
    const width = Math.ceil(SWATCH + 4 + textWidth(label));
    if (x > room.x && x + width > room.x + room.width) [x, y] = [room.x, y + LEGEND_LINE];
    const left = x;
    x += width + ENTRY_GAP;
    return [
      ...swatch.map((shape) => ({ ...shape, transform: `translate(${left} ${y})` })),
      { text: label, x: left + SWATCH + 4, y: y + FONT_SIZE, anchor: 'start', fill: 'ink' },
    ];
  });
  return { shapes, bottom: entries.length > 0 ? y + LEGEND_LINE : y };
}
