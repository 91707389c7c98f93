import { useLocalSearchParams } from 'expo-router';
import { type ComponentProps, useCallback } from 'react';
import { EmptyState, Screen } from '@/components';
import { TaskPending, useTask, WithFile } from '@/src/components/shared';
import { canSlice, openVolume } from '@/src/libs/slice';
import { loadDrawingTools } from '../drawing/loadDrawingTools';
import { useDrawnFile } from '../useDrawnFile';
import { useLoadSettings } from '../useLoadSettings';
import { SliceViewer } from './SliceViewer';

type Props = Pick<ComponentProps<typeof SliceViewer>, 'file' | 'headerAction'>;

function FileSlice({ headerAction, ...props }: Props) {
  const file = useDrawnFile(props.file);
  const time = Number(useLocalSearchParams<{ time?: string }>().time || NaN);
  const loadSettings = useLoadSettings();
  const task = useTask(
    useCallback(
      async (job) => ({
        file,
        font: (await loadDrawingTools()).font,
        volume: await openVolume(file, job),
        settings: await loadSettings(file, job.part(1, 1)),
      }),
      [file, loadSettings],
    ),
  );
  if (!task.result) return <TaskPending title="Placing the traces" task={task} />;
  const { top, interval, count } = task.result.volume.levels;
  const asked = Math.round((time - top) / interval);
  const firstLevel = asked >= 0 && asked < count ? asked : count >> 1;
  return <SliceViewer {...task.result} {...{ firstLevel, headerAction }} />;
}

/** A volume from above, at one time. It opens at the search parameter `time`, or halfway down. */
export function SliceScreen({ headerAction }: Pick<Props, 'headerAction'>) {
  return (
    <WithFile>
      {(file) => (
        <Screen layout="fill">
          {canSlice(file) ? (
            <FileSlice {...{ file, headerAction }} />
          ) : (
            <EmptyState
              title="No slice"
              message="A slice needs a stacked 3D volume whose samples are decoded."
            />
          )}
        </Screen>
      )}
    </WithFile>
  );
}
