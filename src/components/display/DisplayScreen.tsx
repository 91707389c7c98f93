import { Stack, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { Screen } from '@/components';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import {
  type DisplaySettings,
  type Line,
  MAX_TRACES,
  settingsAtTrace,
  type Viewport,
} from '@/src/libs/display';
import { listKeys } from '@/src/libs/geometry';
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

/** Reads "record:114", if the file's traces are known by that key. */
function readLine(text: string | undefined, { analysis }: OpenedFile): Line | null {
  const [name, digits] = String(text).split(':');
  const axis = listKeys(analysis.survey.keys).find((key) => key === name);
  const number = Number(digits || NaN);
  return axis && Number.isFinite(number) ? { axis, number } : null;
}

function FileDisplay({
  trace,
  line,
  headerAction,
  ...props
}: Props & { file: OpenedFile; trace?: number; line?: string }) {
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
        const asked = readLine(line, file);
        if (asked) {
          const whole = { firstTrace: 0, traceWindow: MAX_TRACES, traceSpacingPx: null };
          return { files: [file], initial: { ...settings, ...whole, line: asked } };
        }
        return {
          files: [file],
          initial: trace === undefined ? settings : settingsAtTrace(settings, file, trace),
        };
      },
      [loadSettings, file, trace, line],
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

/** A file's traces. The search parameter `trace`, counted from 0, opens it at that trace, and `line=record:114` at that line. */
export function DisplayScreen({ headerAction }: Props) {
  const { line, ...params } = useLocalSearchParams<{ trace?: string; line?: string }>();
  const asked = Number(params.trace || NaN);
  return (
    <WithFile>
      {(file) => {
        const trace =
          Number.isInteger(asked) && asked >= 0 && asked < file.segy.layout.traceCount ? asked : undefined;
        return (
          <Screen layout="fill">
            <FileDisplay key={`${trace} ${line}`} {...{ file, trace, line, headerAction }} />
          </Screen>
        );
      }}
    </WithFile>
  );
}
