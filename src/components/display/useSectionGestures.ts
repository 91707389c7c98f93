import type { SkRect } from '@shopify/react-native-skia';
import {
  type GestureTouchEvent,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { fit, pan, type Touch, type ViewLimits, type Viewport, zoom } from '@/src/libs/display';
import { glideTo } from './glideTo';

/** Fingers nearer than this along an axis do not zoom it, so a level pinch leaves time alone. */
const LEAST_SPAN = 56;
const SLOP = 8;
/** A tap takes in this many points above and below itself. */
const TAP_REACH = 3;
const FLING_SECONDS = 0.12;
const SLOWEST_FLING = 300;

/** The midpoint of the fingers, and how far apart the first two are along each axis. */
function gripOf({ allTouches }: GestureTouchEvent) {
  'worklet';
  const [a, b = a] = allTouches;
  return {
    fingers: allTouches.length,
    x: (a.x + b.x) / 2,
    y: (a.y + b.y) / 2,
    spanX: Math.max(LEAST_SPAN, Math.abs(a.x - b.x)),
    spanY: Math.max(LEAST_SPAN, Math.abs(a.y - b.y)),
  };
}

/** Pan, pinch, fling and double tap, all on the UI thread. Only a single tap reaches JavaScript. */
export function useSectionGestures(
  viewport: SharedValue<Viewport | null>,
  limits: ViewLimits,
  plot: SkRect,
  onTap: (touch: Touch) => void,
) {
  const grip = useSharedValue<ReturnType<typeof gripOf> | null>(null);
  const pinched = useSharedValue(false);

  // The pinch recogniser gives one scale for both axes, so the pan follows the fingers itself.
  const drag = usePanGesture({
    minDistance: SLOP,
    onBegin: () => {
      cancelAnimation(viewport);
      pinched.set(false);
    },
    onTouchesDown: (event) => grip.set(gripOf(event)),
    onTouchesUp: () => grip.set(null),
    onTouchesMove: (event) => {
      const view = viewport.get();
      const from = grip.get();
      const to = gripOf(event);
      grip.set(to);
      if (!view || from?.fingers !== to.fingers) return;
      if (to.fingers > 1) pinched.set(true);
      const factor = { x: to.spanX / from.spanX, y: to.spanY / from.spanY };
      const about = { x: (from.x - plot.x) / plot.width, y: (from.y - plot.y) / plot.height };
      const zoomed = zoom(view, limits, factor, about);
      viewport.set(pan(zoomed, limits, (to.x - from.x) / plot.width, (to.y - from.y) / plot.height));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      const view = viewport.get();
      if (!view || pinched.get() || Math.hypot(velocityX, velocityY) < SLOWEST_FLING) return;
      const [x, y] = [velocityX / plot.width, velocityY / plot.height];
      glideTo(viewport, pan(view, limits, FLING_SECONDS * x, FLING_SECONDS * y));
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 220,
    maxDistance: 4 * SLOP,
    onActivate: () => glideTo(viewport, fit(limits)),
  });
  const tap = useTapGesture({
    maxDistance: SLOP,
    onActivate: (event) => {
      const view = viewport.get();
      const x = (event.x - plot.x) / plot.width;
      const y = (event.y - plot.y) / plot.height;
      if (!view || pinched.get() || x < 0 || x > 1 || y < 0 || y > 1) return;
      const height = view.bottom - view.top;
      scheduleOnRN(onTap, {
        column: view.left + x * (view.right - view.left),
        time: view.top + y * height,
        reach: (TAP_REACH * height) / plot.height,
      });
    },
  });
  return useCompetingGestures(drag, useExclusiveGestures(doubleTap, tap));
}
