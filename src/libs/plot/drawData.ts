import { sort, sum } from 'd3-array';

import type { Job } from '@/src/utils/job';

import { binCells } from './binCells';
import { binDots } from './binDots';
import { discCount, dotShapes, markShapes } from './dotShapes';
import { CODED_PAINTS, RAMP_CODE, RAMP_PAINTS } from './palette';
import { isOfFinding, type Marks, type Plot, type PlotLayer } from './Plot';
import { FEW_MARKS } from './plotSource';
import { type PathShape, type Rect, tenths } from './Shape';
import { cellSides, toScreen, type View } from './view';

/** On the map, bins further apart than this are drawn as points, each where its header puts it. */
const LEAST_DOTTED_CELL = 7;
const LEAST_DOT = 4.5;
/**
 * For the whole picture. react-native-svg parses, outlines and rasterises every stroke on the UI thread, in software,
 * and no touch is answered meanwhile.
 */
const MOST_STROKES = 3000;
/** A rectangle has no curves, and needs no outlining. */
const FILLS_PER_STROKE = 3;
/** Kept back for the outline and the rules between cells, which cannot be thinned. */
const RULE_STROKES = 400;
const MIDDLE_CODE = RAMP_CODE + (RAMP_PAINTS.length - 1) / 2;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

async function drawLayer(
  plot: Plot,
  layer: PlotLayer,
  cell: number,
  view: View,
  window: Rect,
  strokes: number,
  job: Job,
): Promise<PathShape[]> {
  const lattice = layer.name === 'cdp' ? plot.lattice : null;
  if (lattice && (plot.kind === 'grid' || cell < LEAST_DOTTED_CELL || lattice.grain > 1)) {
    const { areas, rules } = await binCells(lattice, view, window, strokes * FILLS_PER_STROKE, job);
    return [...areas, ...dotShapes('paper', rules, 1)];
  }
  const { paths, count, pitch } = await binDots(layer, view, window, strokes, job);
  const wanted =
    lattice && plot.kind === 'map' ? clamp(0.72 * cell, 5, 11) : clamp(60 / Math.sqrt(count), LEAST_DOT, 9);
  // Dots narrower than their bins would show gaps that the survey does not have.
  const diameter = Math.max(wanted, pitch);
  if (!layer.paint) {
    // The ends of a ramp lie over its middle.
    const height = (code: number): number => (layer.isGraded ? Math.abs(code - MIDDLE_CODE) : code);
    return sort(paths.keys(), height).flatMap((code) => dotShapes(CODED_PAINTS[code], paths[code], diameter));
  }
  // A source often stands on a receiver's station, and must show around it.
  const isUnder = layer.name === 'source' && plot.layers.some(({ name }) => name === 'receiver');
  return dotShapes(layer.paint, paths[1], isUnder ? 1.5 * diameter : diameter);
}

async function drawMarks(
  marks: Marks,
  cell: number,
  view: View,
  window: Rect,
  strokes: number,
  job: Job,
): Promise<PathShape[]> {
  const { paths, count } = await binDots(marks, view, window, strokes / discCount(marks.kind), job);
  const size = clamp(0.6 * cell, count <= FEW_MARKS / 10 ? 9 : count <= FEW_MARKS ? 6 : LEAST_DOT, 14);
  return markShapes(marks.kind, paths[1], isOfFinding(marks) && count <= FEW_MARKS / 10 ? size + 4 : size);
}

function strokesIn(shapes: PathShape[]): number {
  return sum(shapes, ({ d, stroke }) => (d.split('M').length - 1) / (stroke ? 1 : FILLS_PER_STROKE));
}

function drawOutlines(plot: Plot, view: View): PathShape[] {
  if (plot.kind !== 'map') return [];
  return plot.outlines.flatMap(({ shape, points, paint, label }) => {
    const places = points.map((point) => toScreen(view, point).map(tenths).join(' '));
    const line = dotShapes(paint, `M${places.join('L')}${shape === 'area' ? 'z' : ''}`, label ? 2 : 0.6);
    // A dot at its start keeps an outline in sight however small it gets.
    return label ? [...line, ...dotShapes(paint, `M${places[0]}h0`, 7)] : line;
  });
}

/** The layers and marks that fall in a window on the screen. */
export async function drawData(plot: Plot, view: View, window: Rect, job: Job): Promise<PathShape[]> {
  const cell = plot.lattice ? Math.min(...cellSides(plot.lattice, view)) : 0;
  const parts = [...plot.layers, ...plot.marks].filter(({ x }) => x.length > 0);
  const drawn = new Map<PlotLayer | Marks, PathShape[]>();
  let left = MOST_STROKES - RULE_STROKES;
  // Each part may take an equal share of what is left. The smallest go first, so that what they spare is passed on.
  for (const part of sort(parts, ({ x }) => x.length)) {
    const share = left / (parts.length - drawn.size);
    const shapes = await ('kind' in part
      ? drawMarks(part, cell, view, window, share, job)
      : drawLayer(plot, part, cell, view, window, share, job));
    drawn.set(part, shapes);
    left -= Math.min(share, strokesIn(shapes));
  }
  const [layers, marks] = [plot.layers, plot.marks].map((some) =>
    some.flatMap((part) => drawn.get(part) ?? []),
  );
  return [...layers, ...drawOutlines(plot, view), ...marks];
}
