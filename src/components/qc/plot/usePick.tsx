import { useState } from 'react';

import { useToast } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import type { Point } from '@/src/libs/geometry';
import { nameCell, pickAt, type PlotView } from '@/src/libs/plot';
import { createJob } from '@/src/utils/job';

import { TracesSheet } from '../TracesSheet';
import type { PreparedPlot } from './usePlot';

/** Answers a tap on a plot with the header of the trace there. `pick` says whether the tap hit anything. */
export function usePick(file: OpenedFile) {
  const toast = useToast();
  const [traceIndexes, setTraceIndexes] = useState<number[] | null>(null);

  async function pick({ plot, source }: PreparedPlot, view: PlotView, tap: Point): Promise<boolean> {
    const picked = await pickAt(plot, source, view, tap, createJob());
    if (!picked) return false;
    if ('traceIndexes' in picked) setTraceIndexes(picked.traceIndexes);
    else toast(`No trace at ${nameCell(source.survey, picked.emptyCell)}`);
    return true;
  }
  const sheet = traceIndexes && (
    <TracesSheet
      file={file}
      traceIndexes={traceIndexes}
      among="at this place"
      onClose={() => setTraceIndexes(null)}
    />
  );
  return { pick, sheet };
}
