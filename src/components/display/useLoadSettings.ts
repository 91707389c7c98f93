import { useCallback } from 'react';
import { type OpenedFile, useServices, useSettings } from '@/src/components/shared';
import { type DisplaySettings, fitSettings, openingSettings } from '@/src/libs/display';

/** Gives the function that loads a file's display settings: its first view, with what the user changed. */
export function useLoadSettings(): (file: OpenedFile) => Promise<DisplaySettings> {
  const { library } = useServices();
  const { mode, colorMap } = useSettings();
  return useCallback(
    async (file) => {
      const saved = await library.loadDisplaySettings(file.record.id);
      return fitSettings({ ...openingSettings([file], { mode, colorMap }), ...saved }, file);
    },
    [library, mode, colorMap],
  );
}
