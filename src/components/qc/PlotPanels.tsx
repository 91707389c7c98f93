import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice, Panel } from '@/components';
import type { OpenedFile } from '@/src/components/shared';

import { PlotPreview } from './plot/PlotPreview';
import { PLOT_TITLES, plotKindsOf } from './plot/usePlot';
import { TextButton } from './TextButton';

const ABSENT = {
  map: 'No map: no trace has a CDP, source or receiver position.',
  grid: 'No grid plot: there are no line numbers at the mapped bytes.',
};

/** The map and the grid plot, or why there is none. */
export function PlotPanels({ file }: { file: OpenedFile }) {
  const mostHeight = Math.min(420, Math.max(240, Math.round(0.42 * useWindowDimensions().height)));
  const kinds = plotKindsOf(file.analysis.survey);
  const absent = (['map', 'grid'] as const).filter((kind) => !kinds.includes(kind));
  const mapping = {
    label: 'Byte Mapping',
    onPress: () => router.navigate(`/file/${file.record.id}/mapping`),
  };

  return (
    <>
      {kinds.map((kind) => {
        const open = (): void => router.navigate(`/file/${file.record.id}/plot?kind=${kind}`);
        const zoom = (
          <View style={styles.zoom}>
            <TextButton icon={Maximize} label="Zoom" spoken={`Zoom the ${kind}`} onPress={open} />
          </View>
        );
        return (
          <Panel key={kind} label={PLOT_TITLES[kind]} aside={zoom}>
            <PlotPreview file={file} kind={kind} mostHeight={mostHeight} onOpen={open} />
          </Panel>
        );
      })}
      {absent.length > 0 && (
        <Notice
          tone="neutral"
          message={absent.map((kind) => ABSENT[kind]).join(' ')}
          action={file.analysis.suggestion ? undefined : mapping}
        />
      )}
    </>
  );
}

// The button keeps its full touch target, while the label's line keeps its height.
const styles = StyleSheet.create({ zoom: { marginVertical: -8 } });
