import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { constrain, openingView, spacingOf, type ViewLimits, type Viewport } from '@/src/libs/display';
import type { ViewerStore } from './viewerStore';

interface ViewportSettings {
  /** Null until there is a section and a size. */
  limits: ViewLimits | null;
  spacing: number;
  /** The place of the window's first column in the file or line. */
  firstColumn: number;
  /** A column to bring to the middle when the display opens. */
  focus?: number;
}

/** The one value that gestures move and every canvas draws. It follows the settings and keeps its place. */
export function useViewport(
  store: ViewerStore,
  { limits, spacing, firstColumn, focus }: ViewportSettings,
): SharedValue<Viewport | null> {
  const viewport = useSharedValue<Viewport | null>(null);

  useEffect(() => {
    if (!limits) return;
    const { bounds, opening, plotWidth } = limits;
    const before = store.getState().laidOut;
    const view = viewport.get();
    store.dispatch({ type: 'laidOut', layout: { limits, spacing, firstColumn } });
    if (!view || !before) return viewport.set(openingView(limits, spacing, focus));

    const old = before.limits.bounds;
    // A pinch holds until another spacing is set.
    const width = plotWidth / (spacing === before.spacing ? spacingOf(view, before.limits) : spacing);
    const staysLeft = firstColumn !== before.firstColumn || view.left <= old.left;
    const left = staysLeft ? bounds.left : (view.left + view.right - width) / 2;
    const { opening: oldTimes } = before.limits;
    const { top, bottom } =
      oldTimes.top === opening.top && oldTimes.bottom === opening.bottom ? view : opening;
    viewport.set(constrain({ left, right: left + width, top, bottom }, limits));
  }, [store, viewport, limits, spacing, firstColumn, focus]);

  return viewport;
}
