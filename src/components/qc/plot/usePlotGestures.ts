import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/src/libs/geometry';
import { moveView, type PlotView, type Rect, type ViewLimits } from '@/src/libs/plot';

interface Handlers {
  onSettle(): void;
  onDoubleTap(): void;
  onTap(at: Point): void;
}

const SLOP = 8;

/** Pan and pinch move the view on the UI thread. JavaScript hears only of taps, and of a gesture's end. */
export function usePlotGestures(
  view: SharedValue<PlotView>,
  limits: ViewLimits,
  area: Rect,
  { onSettle, onDoubleTap, onTap }: Handlers,
) {
  const pan = usePanGesture({
    minDistance: SLOP,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => view.set(moveView(view.get(), limits, 1, [0, 0], [changeX, changeY])),
    onDeactivate: () => scheduleOnRN(onSettle),
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const about: Point = [focalX - area.x, focalY - area.y];
      view.set(moveView(view.get(), limits, scaleChange, about, about));
    },
    onDeactivate: () => scheduleOnRN(onSettle),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 220,
    maxDistance: 4 * SLOP,
    onActivate: () => scheduleOnRN(onDoubleTap),
  });
  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: ({ x, y }) => scheduleOnRN(onTap, [x - area.x, y - area.y] as Point),
  });
  return useCompetingGestures(useSimultaneousGestures(pan, pinch), useExclusiveGestures(doubleTap, tap));
}
