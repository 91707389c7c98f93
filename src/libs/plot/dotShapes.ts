import type { Paint } from './palette';
import type { MarkKind } from './Plot';
import type { PathShape } from './Shape';

export function dotShapes(stroke: Paint, d: string, diameter: number): PathShape[] {
  return d ? [{ d, stroke, strokeWidth: diameter }] : [];
}

/** Discs from the outside in, each with its share of the mark's size. Marks differ in pattern as well as colour. */
const DISCS: Record<MarkKind, [Paint, number][]> = {
  dead: [
    ['inkMuted', 0.9],
    ['dead', 0.65],
  ],
  hole: [
    ['paper', 1.3],
    ['hole', 1.1],
    ['paper', 0.6],
  ],
  stray: [
    ['ink', 1.05],
    ['stray', 0.8],
  ],
  jump: [
    ['paper', 1.5],
    ['jump', 1.3],
    ['paper', 0.4],
  ],
  freeze: [
    ['paper', 1.5],
    ['freeze', 1.3],
    ['paper', 0.85],
    ['freeze', 0.45],
  ],
  duplicate: [
    ['paper', 1.3],
    ['duplicate', 1],
  ],
  markedGap: [
    ['paper', 1.3],
    ['marked', 1.1],
    ['paper', 0.65],
  ],
  marked: [
    ['paper', 1.3],
    ['marked', 1.1],
  ],
};

export function discCount(kind: MarkKind): number {
  return DISCS[kind].length;
}

export function markShapes(kind: MarkKind, d: string, size: number): PathShape[] {
  return DISCS[kind].flatMap(([paint, share]) => dotShapes(paint, d, size * share));
}
