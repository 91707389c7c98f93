import { useCallback, useState } from 'react';

import { type OpenedFile, useTask } from '@/src/components/shared';
import type { Survey } from '@/src/libs/geometry';
import { expectedOutlines } from '@/src/libs/loadSheet';
import {
  markFinding,
  type Plot,
  plotOf,
  type PlotRequest,
  type PlotSource,
  plotSource,
  withOutlines,
} from '@/src/libs/plot';
import type { Finding } from '@/src/libs/qc';
import type { Inventory } from '@/src/libs/segy';
import { createJob } from '@/src/utils/job';

/** What is drawn over a file's own plot. A new object draws it again. */
export interface Overlays {
  marked?: Finding;
}

export interface PreparedPlot {
  plot: Plot;
  source: PlotSource;
}

// Every plot of a file shares one source, so no single screen may cancel it. It goes when the file's survey does.
const sources = new WeakMap<Survey, Promise<PlotSource>>();

export function sharedSource(inventory: Inventory, survey: Survey): Promise<PlotSource> {
  if (!sources.has(survey)) {
    const source = plotSource({ inventory, analysis: { survey } }, createJob());
    source.catch(() => sources.delete(survey));
    sources.set(survey, source);
  }
  return sources.get(survey)!;
}

/** Prepares a file's map or grid plot. The last stays `shown` until the next is ready, so that it keeps its zoom. */
export function usePlot(
  { inventory, samples, loadSheet, analysis: { survey } }: OpenedFile,
  { kind, layers, colouring, marked }: PlotRequest & Overlays,
) {
  const task = useTask<PreparedPlot>(
    useCallback(
      async (job) => {
        const source = await sharedSource(inventory, survey);
        let plot = await plotOf(source, samples, { kind, layers, colouring }, job);
        if (!plot) throw new Error('The headers hold nothing to plot.');
        // An outline far away would shrink the places that a finding marks to a dot.
        if (plot.kind === 'map' && !marked)
          plot = await withOutlines(plot, expectedOutlines(loadSheet?.expected, survey), job);
        return { source, plot: marked ? await markFinding(plot, source, marked, job) : plot };
      },
      [inventory, samples, survey, kind, layers, colouring, marked, loadSheet],
    ),
  );
  const [last, setLast] = useState<PreparedPlot>();
  if (task.result && task.result !== last) setLast(task.result);
  return { task, shown: task.failure ? undefined : last };
}
