import type { Survey } from '@/src/libs/geometry';
import { countOf, formatCount } from '@/src/utils/formatNumber';

import { dotShapes, markShapes } from './dotShapes';
import { PLAIN_PAINT } from './foldClasses';
import type { Paint } from './palette';
import type { MarkKind, Marks, Plot, PlotLayer, Shading } from './Plot';
import type { PlotSource } from './plotSource';
import { type PathShape, rectPath } from './Shape';
import { hasFold, markLabel } from './words';

export interface LegendEntry {
  label: string;
  /** Drawn in a square of `SWATCH` points. */
  swatch: PathShape[];
}

export const SWATCH = 14;
const CENTRE = `M${SWATCH / 2} ${SWATCH / 2}h0`;

export function areaEntry(label: string, fill: Paint): LegendEntry {
  return { label, swatch: [{ d: rectPath({ x: 1, y: 1, width: SWATCH - 2, height: SWATCH - 2 }), fill }] };
}

export function dotEntry(label: string, paint: Paint): LegendEntry {
  return { label, swatch: dotShapes(paint, CENTRE, 8) };
}

export function lineEntry(label: string, paint: Paint): LegendEntry {
  return { label, swatch: dotShapes(paint, `M2 ${SWATCH / 2}H${SWATCH - 2}`, 2.5) };
}

export function markEntry(survey: Survey, kind: MarkKind): LegendEntry {
  return { label: markLabel(survey, kind), swatch: markShapes(kind, CENTRE, 9) };
}

function foldEntries({ survey, folds }: PlotSource, kind: Plot['kind']): LegendEntry[] {
  if (folds.length === 0) return [areaEntry(kind === 'map' ? 'CDP' : 'Trace', PLAIN_PAINT)];
  return folds.map(({ label, paint, most }, index) => {
    if (hasFold(survey)) return areaEntry(index === 0 ? `Fold ${label}` : label, paint);
    return areaEntry(`${label} ${most === 1 ? 'trace' : 'traces'}`, paint);
  });
}

export function partialCaveats({ isPartial, traces }: Survey): string[] {
  return isPartial ? [`Only the first ${countOf(traces, 'trace')} are drawn. The file has more.`] : [];
}

/** What a plot says of itself: its key, and what it leaves out. */
export function captionsOf(
  source: PlotSource,
  { kind, layers, marks }: { kind: Plot['kind']; layers: PlotLayer[]; marks: Marks[] },
  shading?: Shading,
): Pick<Plot, 'legend' | 'ramp' | 'caveats' | 'notes'> {
  const { survey, hasDead, holes, blocks } = source;
  const ofLayers = layers.flatMap(({ name, paint }): LegendEntry[] => {
    if (!paint) return shading ? shading.legend : foldEntries(source, kind);
    return [dotEntry(name === 'source' ? 'Source' : 'Receiver', paint)];
  });
  const kinds = marks.filter(({ x }) => x.length > 0).map((one) => one.kind);
  const hasOnlyDeadAreas =
    hasDead && !shading && !kinds.includes('dead') && layers.some(({ paint }) => !paint);
  const missing = kinds.includes('hole') ? (survey.numbering?.missing?.holes ?? 0) : 0;
  return {
    legend: [
      ...ofLayers,
      ...(hasOnlyDeadAreas ? [areaEntry(markLabel(survey, 'dead'), 'dead')] : []),
      ...kinds.map((one) => markEntry(survey, one)),
    ],
    ramp: shading?.ramp,
    caveats: [...partialCaveats(survey), ...(shading?.caveats ?? [])],
    notes: [
      ...(missing > holes.length
        ? [
            `The first ${formatCount(holes.length)} of ${formatCount(missing)} missing are marked; the rest are blank.`,
          ]
        : []),
      ...(blocks
        ? [
            `Traces are drawn in blocks of about ${formatCount(blocks.traces)}. Each shows its most unusual one.`,
          ]
        : []),
    ],
  };
}
