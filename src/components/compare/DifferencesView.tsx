import { type ReactNode, useCallback } from 'react';
import { View } from 'react-native';

import { KeyValue, Notice, Panel, ProgressBar, Screen, space } from '@/components';
import { ChartView, StillPlot } from '@/src/components/plot';
import { type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import { isPartial } from '@/src/libs/analysis';
import { compareFiles, compareTables, isQuiet, type Pair, sectionsOf } from '@/src/libs/compare';
import { boundNotice } from '@/src/libs/report';
import { formatCount } from '@/src/utils/formatNumber';

import { ComparisonActions } from './ComparisonActions';
import { SectionPanel } from './SectionPanel';

export function DifferencesView({ a, b }: { a: OpenedFile; b: OpenedFile }) {
  const files: Pair<OpenedFile> = [a, b];
  // The tables are there at once, and can be read while the traces are compared.
  const quick = useTask(useCallback((job) => compareTables([a, b], job), [a, b]));
  const tables = quick.result;
  const full = useTask(
    useCallback(async (job) => tables && compareFiles([a, b], tables, job), [a, b, tables]),
  );
  if (!tables) {
    return (
      <Screen>
        <TaskPending title="Comparing" task={quick} />
      </Screen>
    );
  }

  const comparison = full.result;
  const sections = comparison?.sections ?? sectionsOf(tables);
  const same = sections.filter(isQuiet);
  const pictures: Record<string, ReactNode> = {
    traces: comparison?.map && <StillPlot plot={comparison.map} mostHeight={220} />,
    samples: comparison?.spectra && (
      <View style={{ padding: space.sm }}>
        <ChartView chart={comparison.spectra} height={180} />
      </View>
    ),
  };
  return (
    <Screen footer={comparison && <ComparisonActions files={files} comparison={comparison} />}>
      <Panel>
        {files.map(({ record }, side) => (
          <KeyValue key={side} label={`File ${'AB'[side]}`} value={record.name} />
        ))}
      </Panel>
      {comparison ? (
        <Notice tone={comparison.tone} title={comparison.headline} message={comparison.scope} />
      ) : full.failure ? (
        <TaskPending title="Comparing" task={full} />
      ) : (
        <ProgressBar label="Comparing the traces" fraction={full.progress} />
      )}
      {files.map(
        ({ record: { summary } }, side) =>
          isPartial(summary) && (
            <Notice
              key={side}
              tone="warn"
              title={`File ${'AB'[side]} is partial`}
              message={boundNotice(summary.coverage.headers)}
            />
          ),
      )}
      {sections.map(
        (section) =>
          !isQuiet(section) && (
            <SectionPanel key={section.id} section={section} picture={pictures[section.id]} />
          ),
      )}
      {same.length > 0 && (
        <Panel label="The same in both">
          {same.map(({ id, title, sameCount }) => (
            <KeyValue key={id} label={title} value={formatCount(sameCount)} unit="compared" />
          ))}
        </Panel>
      )}
    </Screen>
  );
}
