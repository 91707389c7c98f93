import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Notice, Panel } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { isGrid } from '@/src/libs/geometry';

import { type PlotKind, plotKindsOf, plotNames } from './plot/plotKinds';
import { PlotPreview } from './plot/PlotPreview';
import { TextButton } from './TextButton';

const NO_MAP = 'No map: no trace has a CDP, source or receiver position.';
const NO_GRID = 'No grid plot: there are no line numbers at the mapped bytes.';

/** A line's strip is an even bar unless numbers are missing or repeated. Beside a map it is then left to Zoom. */
function isWorthRoom({ samples, analysis: { survey } }: OpenedFile, kind: PlotKind): boolean {
  const { numbering, layers } = survey;
  if (kind !== 'grid' || !numbering || isGrid(numbering)) return true;
  const { missing, fold } = numbering;
  return !!missing?.holes || fold.min < fold.max || (layers.length === 0 && samples !== null);
}

/** A file's plots, or why it lacks one. */
export function PlotPanels({ file }: { file: OpenedFile }) {
  const { survey } = file.analysis;
  const mostHeight = Math.min(520, Math.max(240, Math.round(0.42 * useWindowDimensions().height)));
  const kinds = plotKindsOf(survey).filter((kind) => isWorthRoom(file, kind));
  // A line or a shot without numbers lacks nothing that its kind should have.
  const lacksGrid = !survey.numbering && survey.kind !== 'line' && survey.kind !== 'shots';
  const absent = [...(survey.layers.length === 0 ? [NO_MAP] : []), ...(lacksGrid ? [NO_GRID] : [])];
  const mapping = {
    label: 'Byte Mapping',
    onPress: () => router.navigate(`/file/${file.record.id}/mapping`),
  };

  return (
    <>
      {kinds.map((kind) => {
        const { title, tab } = plotNames(survey, kind);
        const open = (): void => router.navigate(`/file/${file.record.id}/plot?kind=${kind}`);
        const zoom = kind !== 'steps' && (
          <View style={styles.zoom}>
            <TextButton
              icon={Maximize}
              label="Zoom"
              spoken={`Zoom the ${tab.toLowerCase()}`}
              onPress={open}
            />
          </View>
        );
        return (
          <Panel key={kind} label={title} aside={zoom}>
            <PlotPreview file={file} kind={kind} mostHeight={mostHeight} onOpen={open} />
          </Panel>
        );
      })}
      {absent.length > 0 && (
        <Notice
          tone="neutral"
          message={absent.join(' ')}
          action={file.analysis.suggestion ? undefined : mapping}
        />
      )}
    </>
  );
}

// The button keeps its full touch target, while the label's line keeps its height.
const styles = StyleSheet.create({ zoom: { marginVertical: -8 } });
