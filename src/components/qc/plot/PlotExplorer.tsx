import { useState } from 'react';
import { View } from 'react-native';

import { makeStyles, Row, space, Toggle } from '@/components';
import { type OpenedFile, TaskPending } from '@/src/components/shared';
import type { Layer } from '@/src/libs/geometry';
import { defaultLayers, type Size } from '@/src/libs/geometry/plot';

import { PlotLegend } from './PlotLegend';
import { type PlotChoice, usePlot } from './usePlot';
import { TOOLS_HEIGHT, ZoomablePlot } from './ZoomablePlot';

const LAYER_NAMES: Record<Layer, string> = { cdp: 'CDPs', source: 'Sources', receiver: 'Receivers' };

/** A plot that fills its parent, to pan and zoom, with its legend and the map's layers. */
export function PlotExplorer({ file, kind, marked }: { file: OpenedFile } & Omit<PlotChoice, 'layers'>) {
  const styles = useStyles();
  const { survey } = file.analysis;
  const [layers, setLayers] = useState(() => defaultLayers(survey));
  const [size, setSize] = useState<Size>();
  const task = usePlot(file, { kind, layers, marked });

  // The map is never empty: turning off its only layer turns on the others.
  const setShown = (layer: Layer, isShown: boolean): void => {
    const others = (layers.length > 1 || isShown ? layers : survey.layers).filter((other) => other !== layer);
    setLayers(isShown ? [...others, layer] : others);
  };

  return (
    <View style={styles.explorer}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.width > 0 && setSize({ width: layout.width, height: layout.height - TOOLS_HEIGHT })
        }
      >
        {task.result && size ? (
          <ZoomablePlot key={`${size.width} ${size.height}`} file={file} prepared={task.result} size={size} />
        ) : (
          <TaskPending title="Drawing" task={task} />
        )}
      </View>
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
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  explorer: { flex: 1, backgroundColor: colors.surface },
  stage: { flex: 1, overflow: 'hidden' },
  layers: { paddingHorizontal: space.md, paddingBottom: space.sm },
}));
