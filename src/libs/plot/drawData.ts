import type { Job } from '@/src/utils/job';

import { binCells } from './binCells';
import { binDots } from './binDots';
import { dotShapes, markShapes } from './dotShapes';
import { FEW_MARKS } from './marks';
import { CODED_PAINTS } from './palette';
import type { Plot, PlotLayer } from './Plot';
import { type Rect, type Shape, tenths } from './Shape';
import { cellSides, toScreen, type View } from './view';

/** On the map, bins further apart than this are drawn as points, each where its header puts it. */
const LEAST_DOTTED_CELL = 7;
const LEAST_SPARSE_CELL = 3;
const LEAST_DOT = 4.5;

const clamp = (value: number, least: number, most: number): number => Math.min(most, Math.max(least, value));

function showsCells({ kind, lattice }: Plot, cell: number): boolean {
  return kind === 'map' ? cell < LEAST_DOTTED_CELL : !lattice?.isSparse || cell >= LEAST_SPARSE_CELL;
}

async function drawLayer(
  plot: Plot,
  layer: PlotLayer,
  cell: number,
  view: View,
  window: Rect,
  job: Job,
): Promise<Shape[]> {
  const lattice = layer.name === 'cdp' ? plot.lattice : null;
  if (lattice && showsCells(plot, cell)) {
    const { areas, rules } = await binCells(lattice, view, window, job);
    return [...areas, ...dotShapes('paper', rules, 1)];
  }
  const { paths, count } = await binDots(layer, view, window, job);
  const diameter =
    lattice && plot.kind === 'map' ? clamp(0.72 * cell, 5, 11) : clamp(60 / Math.sqrt(count), LEAST_DOT, 9);
  if (layer.name === 'cdp') return paths.flatMap((d, code) => dotShapes(CODED_PAINTS[code], d, diameter));
  // A source often stands on a receiver's station, and must show around it.
  const isUnder = layer.name === 'source' && plot.layers.some(({ name }) => name === 'receiver');
  return dotShapes(layer.name, paths[1], isUnder ? 1.5 * diameter : diameter);
}

function drawOutline(plot: Plot, view: View): Shape[] {
  if (plot.kind !== 'map' || !plot.lattice) return [];
  const corners = plot.landmarks.map(({ at }) => toScreen(view, at).map(tenths).join(' '));
  return [{ d: `M${corners.join('L')}z`, stroke: 'inkMuted', strokeWidth: 0.6 }];
}

/** The layers and marks that fall in a window on the screen. */
export async function drawData(plot: Plot, view: View, window: Rect, job: Job): Promise<Shape[]> {
  const cell = plot.lattice ? Math.min(...cellSides(plot.lattice, view)) : 0;
  const shapes = drawOutline(plot, view);
  for (const layer of plot.layers) shapes.push(...(await drawLayer(plot, layer, cell, view, window, job)));
  for (const marks of plot.marks) {
    if (marks.x.length === 0) continue;
    const { paths, count } = await binDots(marks, view, window, job);
    const size = clamp(0.6 * cell, count <= FEW_MARKS / 10 ? 9 : count <= FEW_MARKS ? 6 : LEAST_DOT, 14);
    // A finding's marks lie under the others, and must show around them.
    const rim = marks.kind.startsWith('marked') && count <= FEW_MARKS / 10 ? 8 : 0;
    shapes.push(...markShapes(marks.kind, paths[1], size + rim));
  }
  return shapes;
}
