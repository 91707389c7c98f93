import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Row, space, Toggle } from '@/components';
import { PlotLegend, useMeasuredSize } from '@/src/components/plot';
import { type OpenedFile, TaskPending } from '@/src/components/shared';
import type { Layer } from '@/src/libs/geometry';
import { defaultColouring, defaultLayers, type Plot } from '@/src/libs/plot';

import { type SidePanel, SidePanelLayout } from '../SidePanelLayout';
import { ColourChoice, colouringOf } from './ColourChoice';
import type { PlotKind } from './plotKinds';
import { StepPlot } from './StepPlot';
import { type Overlays, usePlot } from './usePlot';
import { ZoomablePlot } from './ZoomablePlot';

const LAYER_NAMES: Record<Layer, string> = { cdp: 'CDPs', source: 'Sources', receiver: 'Receivers' };

/** Room under the chart for its legend and a note. */
const STEPS_FOOT = 72;

interface Props extends Overlays, SidePanel {
  file: OpenedFile;
}

function Explorer({ file, kind, marked, ...panel }: Props & { kind: Plot['kind'] }) {
  const { survey } = file.analysis;
  const [layers, setLayers] = useState(() => defaultLayers(survey));
  const [room, measure] = useMeasuredSize();
  const [colouring, setColouring] = useState(() => colouringOf(marked) ?? defaultColouring(survey, kind));
  const { task, shown } = usePlot(file, { kind, layers, colouring, marked });

  // The map is never empty: turning off its only layer turns on the others.
  const setShown = (layer: Layer, isShown: boolean): void => {
    const others = (layers.length > 1 || isShown ? layers : survey.layers).filter((other) => other !== layer);
    setLayers(isShown ? [...others, layer] : others);
  };

  const legend = (
    <>
      {shown && <PlotLegend plot={shown.plot} />}
      <Row wrap style={styles.choices}>
        {kind === 'map' &&
          survey.layers.length > 1 &&
          survey.layers.map((layer) => (
            <Toggle
              key={layer}
              label={LAYER_NAMES[layer]}
              value={layers.includes(layer)}
              onChange={(isShown) => setShown(layer, isShown)}
            />
          ))}
        <ColourChoice file={file} value={colouring} onChange={setColouring} />
      </Row>
    </>
  );
  return (
    <SidePanelLayout {...panel} legend={legend}>
      <View style={styles.stage} onLayout={measure}>
        {shown && room ? (
          <ZoomablePlot file={file} prepared={shown} room={room} />
        ) : (
          <TaskPending title="Drawing" task={task} />
        )}
        {shown && !task.result && task.progress > 0 && (
          <View style={styles.progress}>
            <ProgressBar label="Drawing" fraction={task.progress} />
          </View>
        )}
      </View>
    </SidePanelLayout>
  );
}

function Steps({ file, ...panel }: Props) {
  const [room, measure] = useMeasuredSize();
  return (
    <SidePanelLayout {...panel}>
      <View style={styles.stage} onLayout={measure}>
        {room && <StepPlot file={file} height={Math.min(0.8 * room.width, room.height - STEPS_FOOT)} />}
      </View>
    </SidePanelLayout>
  );
}

/** A plot that fills the screen. The map and the grid plot pan and zoom, over their legend, layers and colours. */
export function PlotExplorer({ kind, ...props }: Props & { kind: PlotKind }) {
  return kind === 'steps' ? <Steps {...props} /> : <Explorer kind={kind} {...props} />;
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  progress: { position: 'absolute', left: space.md, right: space.md, top: space.sm },
  choices: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
