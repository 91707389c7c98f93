import { router, Stack, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, ErrorState, Panel, Row, Screen, SegmentedControl, Text } from '@/components';
import { FormatActions } from '@/src/components/reading';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import type { Finding } from '@/src/libs/qc';
import { describeGroups, describeListed } from '@/src/libs/report';

import { AffectedTable } from './AffectedTable';
import { FindingStatus } from './FindingRows';
import { LoadSheetFinding } from './LoadSheetFinding';
import { PlotExplorer } from './plot/PlotExplorer';
import { type PlotKind, plotKindsOf, plotTab } from './plot/plotKinds';
import { PlotPreview } from './plot/PlotPreview';
import { SidePanelLayout } from './SidePanelLayout';
import { TextButton } from './TextButton';

interface Props {
  file: OpenedFile;
  finding: Finding;
}

/** From this height, a small plot fits above the list. */
const TALL_WINDOW = 760;

function About({ file, finding }: Props) {
  const openArticle = (): void => router.navigate(`/reference/check-${finding.check}`);
  return (
    <>
      <Row wrap style={styles.head}>
        <FindingStatus finding={finding} />
        <TextButton icon={BookOpen} label="About this check" onPress={openArticle} />
      </Row>
      <Text selectable variant="caption">
        {finding.message}
      </Text>
      <FormatActions file={file} finding={finding} />
    </>
  );
}

function Affected({ file, finding }: Props) {
  const [shown, setShown] = useState<PlotKind | 'list'>('list');
  const isTall = useWindowDimensions().height >= TALL_WINDOW;
  const { survey } = file.analysis;
  const { count, cells, traceIndexes } = finding;
  const listed = cells.length + traceIndexes.length;
  // Marking the first 500 of a fault that every trace has would suggest that it is local.
  const isEverywhere = count > listed && cells.length === 0 && count >= survey.dataTraces;
  const marked = isEverywhere ? undefined : finding;
  const kinds = plotKindsOf(survey, finding);
  const options = [
    { value: 'list' as const, label: cells.length > 0 ? 'Missing' : 'Traces' },
    ...kinds.map((kind) => plotTab(survey, kind)),
  ];
  const which = describeListed(finding);
  const where = describeGroups(finding);

  const panel = {
    about: (
      <>
        <About file={file} finding={finding} />
        {which && (
          <Text variant="captionStrong">
            {which}
            {kinds.length > 0 &&
              (isEverywhere ? ' Every trace is affected, so none is marked.' : ' Only those are marked.')}
          </Text>
        )}
        {where && (
          <Text selectable variant="caption" color="inkMuted">
            {where}
          </Text>
        )}
      </>
    ),
    control: kinds.length > 0 && (
      <SegmentedControl hideLabel label="Show" options={options} value={shown} onChange={setShown} />
    ),
  };

  if (shown !== 'list')
    return <PlotExplorer key={shown} file={file} kind={shown} marked={marked} {...panel} />;
  return (
    <SidePanelLayout {...panel}>
      {isTall && marked && kinds.length > 0 && (
        <PlotPreview
          file={file}
          kind={kinds[0]}
          marked={marked}
          mostHeight={270}
          onOpen={() => setShown(kinds[0])}
        />
      )}
      <AffectedTable file={file} finding={finding} />
    </SidePanelLayout>
  );
}

function FindingOf({ file, check }: { file: OpenedFile; check?: string }) {
  if (check === 'loadSheet') return <LoadSheetFinding file={file} />;
  const finding = file.analysis.findings.find((one) => one.check === check);
  if (!finding) {
    return (
      <Screen>
        <ErrorState title="There is no such check">
          <Button label="Go to QC" onPress={() => router.dismissTo(`/file/${file.record.id}/qc`)} />
        </ErrorState>
      </Screen>
    );
  }
  return (
    <>
      <Stack.Screen options={{ title: finding.title }} />
      {finding.cells.length + finding.traceIndexes.length > 0 ? (
        <Affected file={file} finding={finding} />
      ) : (
        <Screen>
          <Panel padded>
            <About file={file} finding={finding} />
          </Panel>
        </Screen>
      )}
    </>
  );
}

/** One check's result, with its traces or cells listed and marked on the plots. */
export function FindingScreen() {
  const { check } = useLocalSearchParams<{ check?: string }>();
  return <WithFile>{(file) => <FindingOf file={file} check={check} />}</WithFile>;
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
