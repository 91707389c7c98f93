import { CHARACTER_WIDTH, type Pen } from './createPen';
import type { Legend, SectionScene } from './SectionScene';

const BAR = { width: 110, height: 9 };
const GAP = 6;

/** Under the plot: the colour bar, or what a wiggle's full swing stands for. */
export function drawLegend(
  pen: Pen,
  {
    plot,
    colors,
    shading,
    endLabels,
    barColors,
    isSharp,
  }: Legend & Pick<SectionScene, 'plot' | 'colors' | 'shading' | 'isSharp'>,
): void {
  'worklet';
  const [low, high] = endLabels;
  const right = plot.x + plot.width;
  const y = plot.y + plot.height + 19;
  if (!isSharp) pen.write(colors.accent, '•••', plot.x, y, 0);
  if (shading.mode !== 'density')
    return pen.write(colors.inkMuted, `One trace spacing = ${high}`, right, y, 1);

  const end = right - high.length * CHARACTER_WIDTH - GAP;
  const start = end - BAR.width;
  const top = y - BAR.height / 2;
  pen.write(colors.ink, low, start - GAP, y, 1);
  pen.write(colors.ink, high, right, y, 1);
  pen.box(colors.inkMuted, start - 1, top - 1, BAR.width + 2, BAR.height + 2);
  const step = BAR.width / barColors.length;
  barColors.forEach((color, index) => pen.box(color, start + index * step, top, step, BAR.height));
}
