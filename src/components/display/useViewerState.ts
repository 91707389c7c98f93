import { useState, useSyncExternalStore } from 'react';
import type { DisplaySettings } from '@/src/libs/display';
import { createViewerStore } from './viewerStore';

/** A viewer's store, the parts of it that render, and the way to change its settings. */
export function useViewerState(
  initial: DisplaySettings,
  onSettings?: (settings: DisplaySettings, change: Partial<DisplaySettings>) => void,
) {
  const [store] = useState(() => createViewerStore(initial));
  const settings = useSyncExternalStore(store.subscribe, () => store.getState().shown);
  const hasControls = useSyncExternalStore(store.subscribe, () => store.getState().hasControls);

  function apply(type: 'changed' | 'pinched', change: Partial<DisplaySettings>): void {
    store.dispatch({ type, change });
    onSettings?.(store.getState().latest, change);
  }
  return { store, settings, hasControls, apply };
}
