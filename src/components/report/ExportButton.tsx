import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useCallback, useState } from 'react';

import { Button, IconButton, Notice, ProgressBar, Sheet, Text } from '@/components';
import { FailureNotice, useServices, useTask } from '@/src/components/shared';
import type { FileContent } from '@/src/libs/platform';
import type { Job } from '@/src/utils/job';

import { useOutputAction } from './useOutputAction';

interface Export {
  title: string;
  fileId: string;
  name: string;
  /** What the file holds. */
  description: string;
  content(job: Job): Promise<FileContent>;
  /** Another thing to do with what is exported. */
  children?: ReactNode;
}

/** Writes the export while it is open, so closing it cancels. */
export function ExportSheet({
  title,
  fileId,
  name,
  description,
  content,
  children,
  onClose,
}: Export & { onClose(): void }) {
  const { library } = useServices();
  const { running, outcome, share } = useOutputAction();
  const {
    result: path,
    failure,
    progress,
    retry,
  } = useTask(
    useCallback(
      async (job) => library.saveExport(fileId, name, await content(job)),
      [library, fileId, name, content],
    ),
  );

  let action = <Button variant="secondary" label="Cancel" onPress={onClose} />;
  if (failure) action = <Button label="Try again" onPress={retry} />;
  if (path)
    action = <Button icon={Share} label="Share" busy={!!running} onPress={() => share(async () => path)} />;

  return (
    <Sheet open title={title} onClose={onClose} footer={action}>
      <Text variant="strong">{name}</Text>
      <Text variant="caption" color="inkMuted">
        {description}
      </Text>
      {failure ? (
        <FailureNotice error={failure} />
      ) : (
        <ProgressBar label={path ? 'Ready to share' : 'Writing'} fraction={progress} />
      )}
      {outcome && <Notice {...outcome} />}
      {children}
    </Sheet>
  );
}

export function ExportButton(props: Export) {
  // Held from the press on, so that a redraw of the header does not start the export again.
  const [started, setStarted] = useState<Export>();
  return (
    <>
      <IconButton icon={Share} label={props.title} onPress={() => setStarted(props)} />
      {started && <ExportSheet {...started} onClose={() => setStarted(undefined)} />}
    </>
  );
}
