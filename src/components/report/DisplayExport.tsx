import FilePlus from 'lucide-react-native/icons/file-plus';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button, IconButton, Notice } from '@/components';
import type { Capture, Snapshot } from '@/src/components/display';
import { type OpenedFile, useServices } from '@/src/components/shared';
import { LibraryError, VIEW_NOT_ADDED } from '@/src/libs/library';
import { pictureName } from '@/src/libs/report';
import { createJob, type Job } from '@/src/utils/job';

import { ExportSheet } from './ExportButton';
import { useOutputAction } from './useOutputAction';
import { viewsUtil } from './viewsApi';

const TITLE = 'Export display as PNG';

function required(snapshot: Snapshot | null, title: string): Snapshot {
  if (!snapshot) throw new LibraryError({ title, reason: 'There are no traces on screen.' });
  return snapshot;
}

function AddToReport({ fileId, captured }: { fileId: string; captured: Capture }) {
  const { library } = useServices();
  const dispatch = useDispatch();
  const { running, outcome, run } = useOutputAction();
  // Closing the sheet does not cancel it, since the user has asked for the view.
  const add = (): Promise<void> =>
    run('Adding the view', async () => {
      const snapshot = await captured.snapshot({ isUncaptioned: true, job: createJob() });
      const number = await library.views.add(fileId, required(snapshot, VIEW_NOT_ADDED));
      dispatch(viewsUtil.invalidateTags(['Views']));
      return {
        tone: 'pass',
        title: `Added as View ${number}`,
        message: 'A note can refer to it by that name.',
      };
    });
  return (
    <>
      {outcome && <Notice {...outcome} />}
      {outcome?.tone !== 'pass' && (
        <Button
          variant="secondary"
          icon={FilePlus}
          label="Add this view to the report"
          busy={!!running}
          onPress={add}
        />
      )}
    </>
  );
}

/** Shares what is on screen as a PNG, or adds it to the file's report. */
export function DisplayExport({ file: { record }, capture }: { file: OpenedFile; capture(): Capture }) {
  const [started, setStarted] = useState<{
    captured: Capture;
    name: string;
    content(job: Job): Promise<Uint8Array>;
  }>();

  function start(): void {
    const captured = capture();
    setStarted({
      captured,
      name: pictureName(record.name, captured.subject, new Date()),
      content: async (job) => required(await captured.snapshot({ job }), 'Nothing was exported').png,
    });
  }

  return (
    <>
      <IconButton icon={Share} label={TITLE} onPress={start} />
      {started && (
        <ExportSheet
          title={TITLE}
          fileId={record.id}
          name={started.name}
          description="What is on screen, with its axes and settings."
          content={started.content}
          onClose={() => setStarted(undefined)}
        >
          <AddToReport fileId={record.id} captured={started.captured} />
        </ExportSheet>
      )}
    </>
  );
}
