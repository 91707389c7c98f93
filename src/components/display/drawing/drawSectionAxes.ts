import { columnTicks, timeTicks, type Viewport } from '@/src/libs/display';
import { CHARACTER_WIDTH, type Pen } from './createPen';
import { LABEL_ROW_HEIGHT, type SectionScene } from './SectionScene';

const TIMING_LINE = '#00587A30';
const TIME_LABEL_GAP = 44;
const TICK = 5;

function drawTimeAxis(
  pen: Pen,
  { plot, colors, shading, timeUnit, pixelRatio }: SectionScene,
  view: Viewport,
): void {
  'worklet';
  const gap = Math.max(LABEL_ROW_HEIGHT, Math.min(TIME_LABEL_GAP, plot.height / 3));
  const step = ((view.bottom - view.top) * gap) / plot.height;
  for (const { time, label } of timeTicks(view, timeUnit === 'sample' ? Math.max(1, step) : step)) {
    const y = pen.yOf(time);
    const length = label ? TICK : TICK / 2;
    pen.box(colors.inkMuted, plot.x - 1 - length, y - 0.5, length, 1);
    if (!label) continue;
    pen.write(colors.ink, label, plot.x - TICK - 4, y, 1);
    if (shading.mode !== 'density')
      pen.box(TIMING_LINE, plot.x, y, plot.width, Math.max(0.5, 1 / pixelRatio));
  }
  pen.write(colors.inkMuted, timeUnit, plot.x - TICK - 4, plot.y + plot.height + 19, 1);
}

function drawColumnAxis(pen: Pen, { plot, colors, labels, labelLength }: SectionScene, view: Viewport): void {
  'worklet';
  const rowY = (row: number): number => plot.y - TICK - 2 - (row + 0.5) * LABEL_ROW_HEIGHT;
  labels.forEach(({ name }, row) => pen.write(colors.inkMuted, name, plot.x - TICK - 4, rowY(row), 1));

  const width = labelLength * CHARACTER_WIDTH;
  for (const column of columnTicks(
    labels[0].values,
    view,
    ((width + 18) * (view.right - view.left)) / plot.width,
  )) {
    const x = pen.xOf(column);
    pen.box(colors.inkMuted, x - 0.5, plot.y - 1 - TICK, 1, TICK);
    labels.forEach(({ values }, row) => {
      const text = String(values[column]);
      const half = (text.length * CHARACTER_WIDTH) / 2;
      const within = Math.max(plot.x - 3 + half, Math.min(plot.x + plot.width + 10 - half, x));
      pen.write(colors.ink, text, within, rowY(row), 0.5);
    });
  }
}

export function drawSectionAxes(pen: Pen, scene: SectionScene, view: Viewport): void {
  'worklet';
  const { x, y, width, height } = scene.plot;
  for (const edge of [y - 1, y + height]) pen.box(scene.colors.inkMuted, x - 1, edge, width + 2, 1);
  for (const edge of [x - 1, x + width]) pen.box(scene.colors.inkMuted, edge, y, 1, height);
  drawTimeAxis(pen, scene, view);
  drawColumnAxis(pen, scene, view);
}
