import { useCallback, useState } from 'react';

import { useTask } from '@/src/components/shared';
import { drawScene, type Plot, type PlotView, type Rect, type Scene } from '@/src/libs/geometry/plot';

export interface DrawnScene extends Scene {
  view: PlotView;
}

/** The plot binned for a view. The last scene stays until the next is ready. */
export function useScene(plot: Plot, view: PlotView, area: Rect, overscan?: number): DrawnScene | undefined {
  const [scene, setScene] = useState<DrawnScene>();
  useTask(
    useCallback(
      async (job) => {
        const drawn = await drawScene(plot, view, area, job, overscan);
        // Throws if a newer view has taken over.
        await job.checkpoint();
        setScene({ ...drawn, view });
      },
      [plot, view, area, overscan],
    ),
  );
  return scene;
}
