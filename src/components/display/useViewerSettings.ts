import { useRef, useState } from 'react';
import type { DisplaySettings } from '@/src/libs/display';

/** The viewer's settings. A pinch changes the spacing too, but that is only noted, so that it causes no render. */
export function useViewerSettings(
  initial: DisplaySettings,
  onSettings?: (settings: DisplaySettings, change: Partial<DisplaySettings>) => void,
) {
  const [settings, setSettings] = useState(initial);
  const latest = useRef(initial);

  function note(change: Partial<DisplaySettings>): void {
    latest.current = { ...latest.current, ...change };
    onSettings?.(latest.current, change);
  }
  /** Shows what has been noted. */
  const catchUp = (): void => setSettings(latest.current);
  function change(changed: Partial<DisplaySettings>): void {
    note(changed);
    catchUp();
  }
  return { settings, change, note, catchUp, notedSpacing: () => latest.current.traceSpacingPx };
}
