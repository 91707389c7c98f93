import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useToast } from '@/components';
import { useServices } from '@/src/components/shared';
import type { DisplaySettings } from '@/src/libs/display';

const DRAG_PAUSE_MS = 400;
const DRAGGED = ['gainValue', 'agcWindowMs', 'clipPct', 'traceSpacingPx', 'line'];

/** Gives the function that saves a change with its file: at once, or for a slider's drag when it pauses. */
export function useSaveSettings(fileId: string) {
  const { library } = useServices();
  const toast = useToast();
  const unsaved = useRef<Partial<DisplaySettings>>({});
  const write = useDebouncedCallback(
    () => {
      const change = unsaved.current;
      unsaved.current = {};
      library.saveDisplaySettings(fileId, change).catch(() => toast('Display settings could not be saved'));
    },
    DRAG_PAUSE_MS,
    { leading: true, flushOnExit: true },
  );
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => write.flush());
    return () => listener.remove();
  }, [write]);

  return ({ line }: DisplaySettings, change: Partial<DisplaySettings>): void => {
    // A first trace means nothing without the line along which it is counted.
    unsaved.current = { ...unsaved.current, ...('firstTrace' in change && { line }), ...change };
    write();
    if (Object.keys(change).some((key) => !DRAGGED.includes(key))) write.flush();
  };
}
