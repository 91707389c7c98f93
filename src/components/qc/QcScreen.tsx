import { router, Stack } from 'expo-router';
import { View } from 'react-native';

import { Panel, Screen } from '@/components';
import { MappingSuggestion } from '@/src/components/inventory';
import { FormatActions } from '@/src/components/reading';
import { FindingsExport } from '@/src/components/report';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { FileWork } from '@/src/components/work';
import type { Severity } from '@/src/libs/qc';

import { QuietRow, RaisedRow } from './FindingRows';
import { PlotPanels } from './PlotPanels';
import { SurveyCard } from './SurveyCard';
import { Verdict } from './Verdict';

interface ListProps {
  file: OpenedFile;
  label: string;
  severities: Severity[];
  row: typeof RaisedRow;
}

function Findings({ file, label, severities, row: FindingRow }: ListProps) {
  const findings = file.analysis.findings.filter(({ severity }) => severities.includes(severity));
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

export function QcScreen() {
  return (
    <WithFile>
      {(file) => (
        <Screen>
          <Stack.Screen options={{ headerRight: () => <FindingsExport file={file} /> }} />
          <Verdict file={file} />
          <FileWork file={file} />
          <Findings file={file} label="Findings" severities={['fail', 'warn']} row={RaisedRow} />
          <MappingSuggestion file={file} />
          <PlotPanels file={file} />
          <SurveyCard survey={file.analysis.survey} />
          <Findings file={file} label="Passed" severities={['pass']} row={QuietRow} />
          <Findings file={file} label="Not checked" severities={['skipped']} row={QuietRow} />
        </Screen>
      )}
    </WithFile>
  );
}
