import { router, Stack } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Panel, readingWidth, Screen, space, Text } from '@/components';
import { MappingSuggestion } from '@/src/components/inventory';
import { LoadSheetPanel } from '@/src/components/loadSheet';
import { FormatActions } from '@/src/components/reading';
import { FindingsExport } from '@/src/components/report';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { FileWork } from '@/src/components/work';
import type { Severity } from '@/src/libs/qc';
import { describeInapplicable } from '@/src/libs/report';

import { QuietRow, RaisedRow } from './FindingRows';
import { PlotPanels } from './PlotPanels';
import { SampleCard } from './SampleCard';
import { SurveyCard } from './SurveyCard';
import { Verdict } from './Verdict';

interface ListProps {
  file: OpenedFile;
  label: string;
  severities: Severity[];
  row: typeof RaisedRow;
}

function Findings({ file, label, severities, row: FindingRow }: ListProps) {
  const findings = file.analysis.findings.filter(
    ({ severity, applies }) => applies && severities.includes(severity),
  );
  if (findings.length === 0) return null;
  return (
    <Panel label={label}>
      {findings.map((finding) => (
        <View key={finding.check}>
          <FindingRow
            finding={finding}
            onPress={() => router.navigate(`/file/${file.record.id}/finding?check=${finding.check}`)}
          />
          <FormatActions inset file={file} finding={finding} />
        </View>
      ))}
    </Panel>
  );
}

function Checks({ file }: { file: OpenedFile }) {
  const inapplicable = describeInapplicable(file.analysis.findings);
  return (
    <>
      <Findings file={file} label="Passed" severities={['pass']} row={QuietRow} />
      <Findings file={file} label="Not checked" severities={['skipped']} row={QuietRow} />
      {inapplicable && (
        <Text variant="caption" color="inkMuted">
          {inapplicable}
        </Text>
      )}
    </>
  );
}

/** One column on a phone. With room for two, the pictures stand beside the words. */
function Qc({ file }: { file: OpenedFile }) {
  const isWide = useWindowDimensions().width > readingWidth;
  const column = [styles.column, isWide && styles.half];
  return (
    <Screen wide>
      <Stack.Screen options={{ headerRight: () => <FindingsExport file={file} /> }} />
      <View style={[styles.column, isWide && styles.beside]}>
        <View style={column}>
          <Verdict file={file} />
          <FileWork file={file} />
          <Findings file={file} label="Findings" severities={['fail', 'warn']} row={RaisedRow} />
          <MappingSuggestion file={file} />
          <LoadSheetPanel file={file} label="Load sheet" />
          <SurveyCard file={file} />
          {isWide && <Checks file={file} />}
        </View>
        <View style={column}>
          <PlotPanels file={file} />
          <SampleCard file={file} />
          {!isWide && <Checks file={file} />}
        </View>
      </View>
    </Screen>
  );
}

export function QcScreen() {
  return <WithFile>{(file) => <Qc file={file} />}</WithFile>;
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  beside: { flexDirection: 'row' },
  half: { flex: 1 },
});
