import type { SkFont } from '@shopify/react-native-skia';
import { Stack } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { makeStyles, space, Text } from '@/components';
import { type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import { describeScale, type DisplaySettings, shadingOf } from '@/src/libs/display';
import {
  amplitudesOf,
  createSlicer,
  describeCoverage,
  describeSlice,
  type Slice,
  sliceName,
  type Volume,
} from '@/src/libs/slice';
import type { Size } from '../drawing/SectionScene';
import { type Capture, figureIn, PAGE, PAGE_SIZE, takeSnapshot } from '../drawing/takeSnapshot';
import { PaneFrame } from '../PaneFrame';
import { drawSlice, type SliceScene } from './drawSlice';
import { LevelControl } from './LevelControl';
import { SliceMap } from './SliceMap';
import { TappedBin } from './TappedBin';

interface Props {
  file: OpenedFile;
  volume: Volume;
  font: SkFont;
  /** The Display's. A slice takes its colours, polarity and clip percentile, and no gain or filter. */
  settings: DisplaySettings;
  firstLevel: number;
  headerAction?(file: OpenedFile, capture: () => Capture): ReactNode;
}

function captureOf(name: string, scene: SliceScene, font: SkFont): Capture {
  const { volume, slice, shading } = scene;
  const subject = describeSlice(volume, slice.level);
  const caption = [
    name,
    [subject, ...describeCoverage(volume)].join(' · '),
    `As stored · ${describeScale(shading)} · ${shading.polarity > 0 ? 'Normal' : 'Reversed'} polarity`,
  ];
  return {
    subject,
    snapshot: (options) =>
      takeSnapshot(PAGE_SIZE, caption, options, (canvas) =>
        drawSlice(canvas, scene, { ...figureIn(PAGE_SIZE, options.isUncaptioned), ...PAGE, font }),
      ),
  };
}

export function SliceViewer({ file, volume, font, settings, firstLevel, headerAction }: Props) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [size, setSize] = useState<Size>();
  const [level, setLevel] = useState(firstLevel);
  const [mark, setMark] = useState<number>();
  const sliceAt = useMemo(() => createSlicer(volume), [volume]);
  const task = useTask(useCallback((job) => sliceAt(level, job), [sliceAt, level]));
  // The last slice stays until the next is read.
  const [slice, setSlice] = useState<Slice>();
  if (task.result && task.result !== slice) setSlice(task.result);

  const amplitudes = useMemo(() => slice && amplitudesOf(slice), [slice]);
  const scene = useMemo(() => {
    const plain: DisplaySettings = { ...settings, mode: 'density', gainType: 'none' };
    return slice && amplitudes && { volume, slice, mark, shading: shadingOf(plain, [amplitudes]) };
  }, [volume, slice, amplitudes, settings, mark]);

  if (!scene || task.failure) return <TaskPending title="Reading the slice" task={task} />;
  const beside = screen.width > screen.height;
  const reading =
    !task.result && task.progress > 0 && `Reading the slice… ${Math.round(100 * task.progress)}%`;
  const coverage = describeCoverage(volume);
  return (
    <View style={[styles.viewer, beside && styles.row]}>
      <Stack.Screen
        options={{
          title: sliceName(volume.levels.unit),
          headerRight: () => headerAction?.(file, () => captureOf(file.record.name, scene, font)),
        }}
      />
      <PaneFrame
        remark={reading || (amplitudes?.peak === 0 ? 'Nothing but zeros or gaps here' : undefined)}
        onSize={setSize}
      >
        {size && <SliceMap {...{ scene, font, size }} onTap={(pixel) => setMark(pixel ?? undefined)} />}
      </PaneFrame>
      <ScrollView style={beside ? styles.beside : styles.under} contentContainerStyle={styles.controls}>
        {coverage.length > 0 && (
          <Text variant="caption" color={volume.survey.isPartial ? 'warn' : 'inkMuted'}>
            {coverage.join('. ')}.
          </Text>
        )}
        <TappedBin {...{ file, volume }} pixel={mark} />
        <LevelControl levels={volume.levels} level={level} onChange={setLevel} />
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.surface },
  row: { flexDirection: 'row' },
  under: { flexGrow: 0, maxHeight: '50%', borderTopWidth: 1, borderColor: colors.rule },
  beside: { flexGrow: 0, width: 340, borderLeftWidth: 1, borderColor: colors.rule },
  controls: { flexGrow: 1, justifyContent: 'flex-end', padding: space.md, gap: space.sm },
}));
