import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkRect,
} from '@shopify/react-native-skia';
import { tickStep } from 'd3-array';
import type { Colors } from '@/components';
import type { Shading } from '@/src/libs/display';
import { KEYS, type Point } from '@/src/libs/geometry';
import { type Frame, frameOf, paintSlice, placeOf, type Slice, type Volume } from '@/src/libs/slice';
import { formatMeasure, formatValue } from '@/src/utils/formatNumber';
import { CHARACTER_WIDTH, createPen, type Pen } from '../drawing/createPen';
import { drawLegend } from '../drawing/drawLegend';
import { MARK, NO_DATA } from '../drawing/drawTraces';
import { legendOf, type Size } from '../drawing/SectionScene';

export interface SliceScene {
  volume: Volume;
  slice: Slice;
  shading: Shading;
  /** The pixel that was tapped. */
  mark?: number;
}

interface Surface extends Size {
  font: SkFont;
  colors: Colors;
  pixelRatio: number;
}

const EDGE = 12;
const FOOT = 34;
/** Room for the corners' labels. */
const LABEL_ROOM = 22;

function areaIn({ width, height }: Size): SkRect {
  return { x: EDGE, y: EDGE, width: width - 2 * EDGE, height: height - EDGE - FOOT };
}

export function frameIn(volume: Volume, size: Size): Frame {
  const area = areaIn(size);
  return frameOf(volume, { ...area, y: area.y + LABEL_ROOM, height: area.height - 2 * LABEL_ROOM });
}

function drawPolygon(canvas: SkCanvas, points: Point[], color: string, strokeWidth?: number): void {
  const path = Skia.Path.MakeFromSVGString(`M${points.join('L')}Z`);
  if (!path) return;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStyle(strokeWidth ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidth ?? 0);
  canvas.drawPath(path, paint);
  for (const used of [paint, path]) used.dispose();
}

/** Bins are not blended, so that a dead one shows. */
function drawRaster(
  canvas: SkCanvas,
  { volume: { width, height }, slice, shading }: SliceScene,
  { origin, across, down }: Frame,
): void {
  const data = Skia.Data.fromBytes(paintSlice(slice, shading));
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    data,
    4 * width,
  );
  data.dispose();
  if (!image) throw new Error('There is not enough memory to draw the slice.');
  canvas.save();
  canvas.concat([across[0], down[0], origin[0], across[1], down[1], origin[1], 0, 0, 1]);
  canvas.drawImageOptions(image, 0, 0, FilterMode.Nearest, MipmapMode.None);
  canvas.restore();
  image.dispose();
}

/** Each corner's line numbers, above or below it and within the picture. */
function drawCorners(
  pen: Pen,
  { axes: { rows, columns } }: Volume,
  corners: Point[],
  { width, colors }: Surface,
): void {
  const numbers = [
    [rows.first, columns.first],
    [rows.first, columns.last],
    [rows.last, columns.last],
    [rows.last, columns.first],
  ];
  const middle = [0, 1].map((axis) => (corners[0][axis] + corners[2][axis]) / 2);
  corners.forEach(([x, y], corner) => {
    const [row, column] = numbers[corner].map(formatValue);
    const text = `${KEYS[rows.key!].short} ${row} ${KEYS[columns.key!].short} ${column}`;
    const length = text.length * CHARACTER_WIDTH;
    const left = Math.max(
      EDGE / 2,
      Math.min(width - EDGE / 2 - length, x < middle[0] ? x - length + 20 : x - 20),
    );
    const level = y + (y < middle[1] ? -11 : 11);
    pen.box(`${colors.surface}D9`, left - 2, level - 7, length + 4, 14);
    pen.write(colors.ink, text, left, level, 0);
  });
}

/** A north arrow and a round distance, left of the legend. */
function drawMapFurniture(
  canvas: SkCanvas,
  pen: Pen,
  { survey }: Volume,
  scale: number,
  { height, colors }: Surface,
): void {
  const y = height - FOOT + 19;
  const arrow: Point[] = [
    [5, -8],
    [10, 7],
    [5, 3],
    [0, 7],
  ];
  drawPolygon(
    canvas,
    arrow.map(([right, below]) => [EDGE + right, y + below]),
    colors.ink,
  );
  pen.write(colors.ink, 'N', EDGE + 13, y, 0);

  const distance = tickStep(0, 50 / scale, 1);
  const left = EDGE + 32;
  pen.box(colors.ink, left, y + 5, distance * scale, 2);
  pen.write(
    colors.ink,
    `${formatMeasure(distance, 8)} ${survey.coordinates.lengthUnit ?? 'units'}`,
    left,
    y - 3,
    0,
  );
}

/** A slice with its corners' numbers, scale and legend, for the screen or for a snapshot. */
export function drawSlice(canvas: SkCanvas, scene: SliceScene, surface: Surface): void {
  const { volume, shading, mark } = scene;
  const { width, height } = volume;
  const frame = frameIn(volume, surface);
  const plot = areaIn(surface);
  const pen = createPen(canvas, { ...surface, plot });
  const corners = [
    placeOf(frame, 0, 0),
    placeOf(frame, width, 0),
    placeOf(frame, width, height),
    placeOf(frame, 0, height),
  ];

  drawPolygon(canvas, corners, NO_DATA);
  drawRaster(canvas, scene, frame);
  drawPolygon(canvas, corners, surface.colors.inkMuted, 1);
  if (mark !== undefined) {
    const [column, row] = [(mark % width) + 0.5, Math.floor(mark / width) + 0.5];
    drawPolygon(canvas, [placeOf(frame, 0, row), placeOf(frame, width, row)], MARK, 1.5);
    drawPolygon(canvas, [placeOf(frame, column, 0), placeOf(frame, column, height)], MARK, 1.5);
  }
  drawCorners(pen, volume, corners, surface);
  if (frame.scale) drawMapFurniture(canvas, pen, volume, frame.scale, surface);
  drawLegend(pen, { ...legendOf(shading), plot, shading, colors: surface.colors, isSharp: true });
  pen.paint.dispose();
}
