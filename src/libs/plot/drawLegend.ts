import { type LegendEntry, SWATCH } from './legend';
import type { Paint } from './palette';
import type { Ramp } from './Plot';
import { FONT_SIZE, type Rect, rectPath, type Shape, textWidth } from './Shape';

export const LEGEND_LINE = 20;
const ENTRY_GAP = 12;

const RAMP_WIDTH = 280;
const WIDEST_STEP = 56;

/** A bar of the colours in use, rising, with as many of their values as fit. */
export function drawRamp(title: string, steps: { paint: Paint; label: string }[]): Ramp {
  const width = Math.min(WIDEST_STEP, RAMP_WIDTH / steps.length);
  const labels: { text: string; x: number; half: number }[] = [];
  // The ends have the first claim on the room, and then the middle.
  for (const at of steps.length > 0 ? [0, steps.length - 1, steps.length >> 1, ...steps.keys()] : []) {
    const text = steps[at].label;
    const half = textWidth(text) / 2;
    const x = Math.max(half, Math.min(RAMP_WIDTH - half, (at + 0.5) * width));
    if (labels.every((other) => Math.abs(other.x - x) >= other.half + half + 10))
      labels.push({ text, x, half });
  }
  const ends = new Set([steps[0], steps[steps.length - 1]].flatMap((step) => step?.label ?? []));
  return {
    description: `${title} ${[...ends].join(' to ')}`.trim(),
    width: RAMP_WIDTH,
    height: steps.length > 0 ? 46 : 18,
    shapes: [
      { text: title, x: 0, y: FONT_SIZE, anchor: 'start', fill: 'inkMuted' },
      ...steps.map(({ paint }, at) => ({
        d: rectPath({ x: at * width, y: 17, width, height: 10 }),
        fill: paint,
      })),
      ...labels.map(({ text, x }): Shape => ({ text, x, y: 40, anchor: 'middle', fill: 'ink' })),
    ],
  };
}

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
