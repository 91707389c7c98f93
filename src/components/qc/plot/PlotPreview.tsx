import { View } from 'react-native';

import { StillPlot } from '@/src/components/plot';
import { type OpenedFile, TaskPending } from '@/src/components/shared';
import type { Plot } from '@/src/libs/plot';

import { colouringOf } from './ColourChoice';
import type { PlotKind } from './plotKinds';
import { StepPlot } from './StepPlot';
import { usePick } from './usePick';
import { type Overlays, usePlot } from './usePlot';

interface Props extends Overlays {
  file: OpenedFile;
  mostHeight: number;
  /** A tap that hits no trace. */
  onOpen(): void;
}

const STEPS_HEIGHT = 190;

function Preview({ file, kind, mostHeight, onOpen, ...overlays }: Props & { kind: Plot['kind'] }) {
  const { task, shown } = usePlot(file, { kind, colouring: colouringOf(overlays.marked), ...overlays });
  const { pick, sheet } = usePick(file);
  if (!shown) {
    return (
      <View style={{ minHeight: mostHeight }}>
        <TaskPending title="Drawing" task={task} />
      </View>
    );
  }
  return (
    <>
      <StillPlot
        plot={shown.plot}
        mostHeight={mostHeight}
        onTap={async (view, at) => (await pick(shown, view, at)) || onOpen()}
      />
      {sheet}
    </>
  );
}

/** One of a file's plots, within a page. */
export function PlotPreview({ kind, ...props }: Props & { kind: PlotKind }) {
  return kind === 'steps' ? (
    <StepPlot file={props.file} height={STEPS_HEIGHT} />
  ) : (
    <Preview kind={kind} {...props} />
  );
}
