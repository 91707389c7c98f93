import { useCallback } from 'react';

import { type OpenedFile, useTask } from '@/src/components/shared';
import type { Layer, Survey } from '@/src/libs/geometry';
import {
  defaultLayers,
  gridPlot,
  mapPlot,
  markFinding,
  type Plot,
  type PlotSource,
  plotSource,
} from '@/src/libs/plot';
import type { Finding } from '@/src/libs/qc';
import { createJob } from '@/src/utils/job';

export type PlotKind = Plot['kind'];

export interface PlotChoice {
  kind: PlotKind;
  /** The map's default layers when left out. */
  layers?: Layer[];
  marked?: Finding;
}

export interface PreparedPlot {
  plot: Plot;
  source: PlotSource;
}

export const PLOT_TITLES: Record<PlotKind, string> = { map: 'Map', grid: 'Inline/crossline grid' };

export const PLOT_TABS = {
  map: { value: 'map', label: 'Map' },
  grid: { value: 'grid', label: 'Grid' },
} as const;

export function plotKindsOf({ layers, numbering }: Survey): PlotKind[] {
  return [...(layers.length > 0 ? (['map'] as const) : []), ...(numbering ? (['grid'] as const) : [])];
}

// Every plot of a file shares one source, so no single screen may cancel it. It goes when the file's survey does.
const sources = new WeakMap<Survey, Promise<PlotSource>>();

/** Prepares one of the kinds of plot that `plotKindsOf` gives. */
export function usePlot(
  { inventory, analysis: { survey } }: OpenedFile,
  { kind, layers, marked }: PlotChoice,
) {
  return useTask<PreparedPlot>(
    useCallback(
      async (job) => {
        if (!sources.has(survey))
          sources.set(survey, plotSource({ inventory, analysis: { survey } }, createJob()));
        const source = await sources.get(survey)!;
        const shown = layers ?? defaultLayers(source.survey);
        const plot = await (kind === 'map' ? mapPlot(source, shown, job) : gridPlot(source, job));
        if (!plot) throw new Error('The headers hold nothing to plot.');
        return { source, plot: marked ? await markFinding(plot, source, marked, job) : plot };
      },
      [inventory, survey, kind, layers, marked],
    ),
  );
}
