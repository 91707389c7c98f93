import { useCallback } from 'react';
import { type OpenedFile, useServices, useSettings } from '@/src/components/shared';
import { type DisplaySettings, fitSettings, openingSettings } from '@/src/libs/display';
import { type Job } from '@/src/utils/job';

/** Gives the function that loads a file's display settings: its first view, with what the user changed. */
export function useLoadSettings(): (file: OpenedFile, job: Job) => Promise<DisplaySettings> {
  const { library } = useServices();
  const { mode, colorMap } = useSettings();
  return useCallback(
    async (file, job) => {
      const saved = await library.loadDisplaySettings(file.record.id);
      return fitSettings(
        { ...(await openingSettings([file], { mode, colorMap }, job)), ...saved },
        file,
        job,
      );
    },
    [library, mode, colorMap],
  );
}
