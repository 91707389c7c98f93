import { router, Stack, useLocalSearchParams } from 'expo-router';
import Expand from 'lucide-react-native/icons/expand';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Screen } from '@/components';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import {
  describeLine,
  type DisplaySettings,
  type Line,
  MAX_TRACES,
  settingsAtTrace,
  type Viewport,
} from '@/src/libs/display';
import { listKeys } from '@/src/libs/geometry';
import { canSlice, sliceName } from '@/src/libs/slice';
import { verticalUnitOf } from '@/src/libs/segy';
import type { Capture } from './drawing/takeSnapshot';
import { SectionViewer } from './SectionViewer';
import { type ScreenLook, snapshotSection } from './snapshotSection';
import { useDrawnFile } from './useDrawnFile';
import { useLoadSettings } from './useLoadSettings';
import { useSaveSettings } from './useSaveSettings';

interface Props {
  /** A button for the header while there is a picture. It is given the file, and a function that captures the view. */
  headerAction?(file: OpenedFile, capture: () => Capture): ReactNode;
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
  const look = useRef<ScreenLook | undefined>(undefined);
  const [wantsFullScreen, setFullScreen] = useState(false);
  const { top } = useSafeAreaInsets();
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
  function capture(): Capture {
    const settings = changed.current ?? initial;
    const shown = { view: view.current, look: look.current };
    return {
      subject: settings.line ? describeLine(settings.line) : 'display',
      snapshot: (options) => snapshotSection(file, settings, { ...shown, ...options }),
    };
  }
  function openSlice(): void {
    const time = look.current?.mark?.time ?? (view.current && (view.current.top + view.current.bottom) / 2);
    router.navigate(`/file/${file.record.id}/slice?time=${time ?? ''}`);
  }
  // A failure must not leave the user without a way back.
  const isFullScreen = wantsFullScreen && hasPicture;
  const actions = () => (
    <Row gap="xs">
      {canSlice(file) && (
        <IconButton icon={Layers} label={sliceName(verticalUnitOf(file.options))} onPress={openSlice} />
      )}
      <IconButton icon={Expand} label="Full screen" onPress={() => setFullScreen(true)} />
      {headerAction?.(file, capture)}
    </Row>
  );
  return (
    <>
      <Stack.Screen options={{ headerShown: !isFullScreen, headerRight: () => hasPicture && actions() }} />
      {isFullScreen && <View style={{ height: top }} />}
      <SectionViewer
        files={files}
        initial={initial}
        markedTrace={trace}
        onViewport={(shown) => void (view.current = shown)}
        onLook={(shown) => void (look.current = shown)}
        onLeaveFullScreen={isFullScreen ? () => setFullScreen(false) : undefined}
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
