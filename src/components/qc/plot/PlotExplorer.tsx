import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, space, Toggle } from '@/components';
import { useMeasuredSize } from '@/src/components/plot';
import { type OpenedFile, TaskPending } from '@/src/components/shared';
import type { Layer } from '@/src/libs/geometry';
import { defaultLayers } from '@/src/libs/plot';

import { type SidePanel, SidePanelLayout } from '../SidePanelLayout';
import { PlotLegend } from './PlotLegend';
import { type PlotChoice, usePlot } from './usePlot';
import { ZoomablePlot } from './ZoomablePlot';

const LAYER_NAMES: Record<Layer, string> = { cdp: 'CDPs', source: 'Sources', receiver: 'Receivers' };

interface Props extends Omit<PlotChoice, 'layers'>, SidePanel {
  file: OpenedFile;
}

/** A plot that fills the screen, to pan and zoom, with its legend and the map's layers. */
export function PlotExplorer({ file, kind, marked, ...panel }: Props) {
  const { survey } = file.analysis;
  const [layers, setLayers] = useState(() => defaultLayers(survey));
  const [room, measure] = useMeasuredSize();
  const task = usePlot(file, { kind, layers, marked });

  // The map is never empty: turning off its only layer turns on the others.
  const setShown = (layer: Layer, isShown: boolean): void => {
    const others = (layers.length > 1 || isShown ? layers : survey.layers).filter((other) => other !== layer);
    setLayers(isShown ? [...others, layer] : others);
  };

  const legend = (
    <>
      {task.result && <PlotLegend plot={task.result.plot} />}
      {kind === 'map' && survey.layers.length > 1 && (
        <Row wrap style={styles.layers}>
          {survey.layers.map((layer) => (
            <Toggle
              key={layer}
              label={LAYER_NAMES[layer]}
              value={layers.includes(layer)}
              onChange={(isShown) => setShown(layer, isShown)}
            />
          ))}
        </Row>
      )}
    </>
  );
  return (
    <SidePanelLayout {...panel} legend={legend}>
      <View style={styles.stage} onLayout={measure}>
        {task.result && room ? (
          <ZoomablePlot key={`${room.width} ${room.height}`} file={file} prepared={task.result} room={room} />
        ) : (
          <TaskPending title="Drawing" task={task} />
        )}
      </View>
    </SidePanelLayout>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  layers: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
