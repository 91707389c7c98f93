import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { snapshotSection, useLoadSettings } from '@/src/components/display';
import { type OpenedFile, useServices, useSettings, useTask } from '@/src/components/shared';
import { summarise } from '@/src/libs/analysis';
import { describeDecision } from '@/src/libs/decision';
import { reportHtml } from '@/src/libs/report';

/** The file's report as it stands now. */
export function useReportHtml(file: OpenedFile): ReturnType<typeof useTask<string>> {
  const { notes, views } = useServices().library;
  const loadDisplaySettings = useLoadSettings();
  const defaults = useSettings();
  const encoding = file.record.textEncoding ?? defaults.textEncoding;

  const task = useTask(
    useCallback(
      async (job) =>
        reportHtml(
          {
            file,
            name: file.record.name,
            textEncoding: encoding === 'automatic' ? file.segy.layout.textEncoding : encoding,
            snapshot: await snapshotSection(file, await loadDisplaySettings(file, job), {
              isUncaptioned: true,
              job: job.part(0, 0.8),
            }),
            // Against the findings on this page, which the record may be ahead of.
            decision: describeDecision({ ...file.record, summary: summarise(file) }),
            note: await notes.load(file.record.id),
            views: await views.load(file.record.id),
            createdAt: new Date().toISOString(),
          },
          job.part(0.8, 1),
        ),
      [file, encoding, notes, views, loadDisplaySettings],
    ),
  );

  // The note or the display may have been changed on a screen that lay over this one.
  const { retry } = task;
  const wasCovered = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (wasCovered.current) retry();
      return () => void (wasCovered.current = true);
    }, [retry]),
  );
  return task;
}
