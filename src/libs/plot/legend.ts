import { countOf, formatCount } from '@/src/utils/formatNumber';

import { dotShapes, markShapes } from './dotShapes';
import { PLAIN_PAINT } from './foldClasses';
import type { Paint } from './palette';
import type { MarkKind, Marks, PlotLayer } from './Plot';
import type { PlotSource } from './plotSource';
import { type PathShape, rectPath } from './Shape';

export interface LegendEntry {
  label: string;
  /** Drawn in a square of `SWATCH` points. */
  swatch: PathShape[];
}

export const SWATCH = 14;
const CENTRE = `M${SWATCH / 2} ${SWATCH / 2}h0`;
const MARK_LABELS: Record<MarkKind, string> = {
  dead: 'Dead',
  hole: 'Hole',
  stray: 'Outside its bin',
  duplicate: 'Duplicate',
  marked: 'This finding',
  markedGap: 'This finding',
};

export function areaEntry(label: string, fill: Paint): LegendEntry {
  return { label, swatch: [{ d: rectPath({ x: 1, y: 1, width: SWATCH - 2, height: SWATCH - 2 }), fill }] };
}

export function dotEntry(label: string, paint: Paint): LegendEntry {
  return { label, swatch: dotShapes(paint, CENTRE, 8) };
}

export function markEntry(kind: MarkKind): LegendEntry {
  return { label: MARK_LABELS[kind], swatch: markShapes(kind, CENTRE, 9) };
}

export function legendOf({ folds, hasDead }: PlotSource, layers: PlotLayer[], marks: Marks[]): LegendEntry[] {
  const ofLayers = layers.flatMap(({ name }): LegendEntry[] => {
    if (name !== 'cdp') return [dotEntry(name === 'source' ? 'Source' : 'Receiver', name)];
    if (folds.length === 0) return [areaEntry('CDP', PLAIN_PAINT)];
    return folds.map(({ label, paint }, index) => areaEntry(index === 0 ? `Fold ${label}` : label, paint));
  });
  const ofMarks = marks.filter(({ x }) => x.length > 0).map(({ kind }) => markEntry(kind));
  const hasOnlyDeadAreas = hasDead && !ofMarks.some(({ label }) => label === MARK_LABELS.dead);
  return [...ofLayers, ...(hasOnlyDeadAreas ? [areaEntry(MARK_LABELS.dead, 'dead')] : []), ...ofMarks];
}

export function grainNotes({ grain }: PlotSource): string[] {
  return grain > 1
    ? [`The survey is drawn in blocks of ${grain} cells each way. Faults are marked exactly.`]
    : [];
}

export function holeNotes({ holes, survey }: PlotSource): string[] {
  const count = survey.numbering?.missing?.holes ?? 0;
  if (count <= holes.length) return [];
  return [
    `The first ${formatCount(holes.length)} of ${countOf(count, 'hole')} are marked; the rest are blank.`,
  ];
}
