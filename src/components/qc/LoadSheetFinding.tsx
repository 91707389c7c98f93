import { router, Stack } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';

import { Panel, Row, Screen } from '@/components';
import { ExpectedLinks, LoadSheetPanel } from '@/src/components/loadSheet';
import type { OpenedFile } from '@/src/components/shared';
import { expectedOutlines } from '@/src/libs/loadSheet';

import { FindingStatus } from './FindingRows';
import { PlotPreview } from './plot/PlotPreview';
import { TextButton } from './TextButton';

/** Expected against found, and on the map. The sheet can be detached from here, and then another is offered. */
export function LoadSheetFinding({ file }: { file: OpenedFile }) {
  const { loadSheet, record, analysis } = file;
  const { survey, findings } = analysis;
  const finding = findings.find(({ check }) => check === 'loadSheet');
  const isMapped = survey.layers.length > 0 && expectedOutlines(loadSheet?.expected, survey).length > 0;
  return (
    <Screen>
      <Stack.Screen options={{ title: 'Load sheet' }} />
      {finding ? (
        <Row wrap style={styles.head}>
          <FindingStatus finding={finding} />
          <TextButton
            icon={BookOpen}
            label="About this check"
            onPress={() => router.navigate('/reference/check-loadSheet')}
          />
        </Row>
      ) : (
        <ExpectedLinks file={file} />
      )}
      <LoadSheetPanel file={file} />
      {isMapped && (
        <Panel label="Map">
          <PlotPreview
            file={file}
            kind="map"
            mostHeight={360}
            onOpen={() => router.navigate(`/file/${record.id}/plot?kind=map`)}
          />
        </Panel>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { justifyContent: 'space-between' } });
