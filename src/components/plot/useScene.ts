import { useCallback, useState } from 'react';

import { useTask } from '@/src/components/shared';
import { drawPlot, type Plot, type PlotView, type Rect, type PlotScene } from '@/src/libs/plot';

export interface DrawnScene extends PlotScene {
  view: PlotView;
}

/** The plot binned for a view. The last scene stays until the next is ready. */
export function useScene(plot: Plot, view: PlotView, area: Rect, overscan?: number): DrawnScene | undefined {
  const [scene, setScene] = useState<DrawnScene>();
  useTask(
    useCallback(
      async (job) => {
        const drawn = await drawPlot(plot, view, area, job, overscan);
        // Throws if a newer view has taken over.
        await job.checkpoint();
        setScene({ ...drawn, view });
      },
      [plot, view, area, overscan],
    ),
  );
  return scene;
}
