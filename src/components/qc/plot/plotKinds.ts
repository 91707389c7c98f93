import type { Survey } from '@/src/libs/geometry';
import { gridNames, type Plot } from '@/src/libs/plot';
import type { Finding } from '@/src/libs/qc';

export type PlotKind = Plot['kind'] | 'steps';

/** The plots that a file has. A finding gets the steps only if it is about them, and then first. */
export function plotKindsOf({ layers, numbering, line }: Survey, finding?: Finding): PlotKind[] {
  const kinds: (PlotKind | false | null)[] = [
    line && finding?.check === 'navigation' && 'steps',
    layers.length > 0 && 'map',
    numbering && 'grid',
    line && !finding && 'steps',
  ];
  return kinds.filter((kind) => !!kind) as PlotKind[];
}

export function plotNames(survey: Survey, kind: PlotKind): { title: string; tab: string } {
  if (kind === 'grid') return gridNames(survey);
  if (kind === 'map') return { title: 'Map', tab: 'Map' };
  return { title: survey.kind === 'shots' ? 'Steps between shots' : 'Steps along the line', tab: 'Steps' };
}

export function plotTab(survey: Survey, kind: PlotKind): { value: PlotKind; label: string } {
  return { value: kind, label: plotNames(survey, kind).tab };
}
