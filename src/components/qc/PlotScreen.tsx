import { router, useLocalSearchParams } from 'expo-router';

import { EmptyState, Screen, SegmentedControl } from '@/components';
import { type OpenedFile, WithFile } from '@/src/components/shared';

import { PlotExplorer } from './plot/PlotExplorer';
import { plotKindsOf, plotTab } from './plot/plotKinds';

function Plots({ file }: { file: OpenedFile }) {
  const params = useLocalSearchParams<{ kind?: string }>();
  const kinds = plotKindsOf(file.analysis.survey);
  const kind = kinds.find((one) => one === params.kind) ?? kinds[0];
  if (!kind) {
    return (
      <Screen>
        <EmptyState
          title="Nothing to plot"
          message="There are no positions or line numbers at the mapped bytes."
        />
      </Screen>
    );
  }
  const options = kinds.map((one) => plotTab(file.analysis.survey, one));
  const choose = (chosen: string): void => router.setParams({ kind: chosen });
  return (
    <PlotExplorer
      key={kind}
      file={file}
      kind={kind}
      control={
        kinds.length > 1 && (
          <SegmentedControl hideLabel label="Plot" options={options} value={kind} onChange={choose} />
        )
      }
    />
  );
}

/** A file's plots, each as large as the screen. */
export function PlotScreen() {
  return <WithFile>{(file) => <Plots file={file} />}</WithFile>;
}
