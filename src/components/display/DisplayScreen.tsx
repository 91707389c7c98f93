import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Screen } from '@/components';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import { type DisplaySettings, settingsAtTrace, type Viewport } from '@/src/libs/display';
import type { Job } from '@/src/utils/job';
import { SectionViewer } from './SectionViewer';
import { type Snapshot, snapshotSection } from './snapshotSection';
import { useDrawnFile } from './useDrawnFile';
import { useLoadSettings } from './useLoadSettings';
import { useSaveSettings } from './useSaveSettings';

interface Props {
  /** A button for the header while there is a picture. It is given the file, and a function that takes a snapshot. */
  headerAction?(file: OpenedFile, snapshot: (job: Job) => Promise<Snapshot | null>): ReactNode;
}

function FileDisplay({ trace, headerAction, ...props }: Props & { file: OpenedFile; trace?: number }) {
  const file = useDrawnFile(props.file);
  const [hasPicture, setHasPicture] = useState(false);
  const save = useSaveSettings(file.record.id);
  const loadSettings = useLoadSettings();
  const changed = useRef<DisplaySettings | null>(null);
  const view = useRef<Viewport | undefined>(undefined);
  const task = useTask(
    useCallback(
      async (job) => {
        const settings = await loadSettings(file, job);
        return {
          files: [file],
          initial: trace === undefined ? settings : settingsAtTrace(settings, file, trace),
        };
      },
      [loadSettings, file, trace],
    ),
  );

  if (!task.result) return <TaskPending title="Reading traces" task={task} />;
  const { files, initial } = task.result;
  const snapshot = (job: Job) =>
    snapshotSection(file, changed.current ?? initial, { view: view.current, job });
  return (
    <>
      {headerAction && (
        <Stack.Screen options={{ headerRight: () => hasPicture && headerAction(file, snapshot) }} />
      )}
      <SectionViewer
        files={files}
        initial={initial}
        markedTrace={trace}
        onViewport={(shown) => void (view.current = shown)}
        onHasPicture={setHasPicture}
        onSettings={(settings, change) => {
          changed.current = settings;
          save(settings, change);
        }}
      />
    </>
  );
}

/** A file's traces. The search parameter `trace`, counted from 0, opens it at that trace. */
export function DisplayScreen({ headerAction }: Props) {
  const asked = Number(useLocalSearchParams<{ trace?: string }>().trace || NaN);
  return (
    <WithFile>
      {(file) => {
        const trace =
          Number.isInteger(asked) && asked >= 0 && asked < file.segy.layout.traceCount ? asked : undefined;
        return (
          <Screen layout="fill">
            <FileDisplay key={trace} {...{ file, trace, headerAction }} />
          </Screen>
        );
      }}
    </WithFile>
  );
}
