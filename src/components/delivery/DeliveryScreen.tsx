import { router, Stack } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, readingWidth, Screen, SegmentedControl, space } from '@/components';
import { ExportButton } from '@/src/components/report';
import { useSelection } from '@/src/components/selection';
import { TaskPending } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { deliveryCsv } from '@/src/libs/delivery';
import { JOINT } from '@/src/libs/library';
import { countOf } from '@/src/utils/formatNumber';

import { DeliveryFooter, stemOf } from './DeliveryFooter';
import { DeliverySummary } from './DeliverySummary';
import { DeliveryTable } from './DeliveryTable';
import { type MappedDelivery, useDelivery } from './useDelivery';

const VIEWS = [
  { value: 'summary', label: 'Summary and map' },
  { value: 'table', label: 'Table' },
];

function TableExport({ shown }: { shown: MappedDelivery }) {
  return (
    <ExportButton
      title="Export table as CSV"
      fileId={JOINT}
      name={`${stemOf(shown)}.csv`}
      description={[
        'A row for each file, with what differs and why it needs attention.',
        ...shown.delivery.cautions,
      ].join(' ')}
      content={async () => deliveryCsv(shown.delivery)}
    />
  );
}

function SelectedFiles({ records }: { records: FileRecord[] }) {
  const { latest, ...task } = useDelivery(records);
  const [view, setView] = useState('summary');
  if (!latest || task.failure) {
    return (
      <Screen>
        <TaskPending title={`Opening ${countOf(records.length, 'file')}`} task={task} />
      </Screen>
    );
  }
  return (
    <Screen layout="fill" footer={<DeliveryFooter records={records} shown={latest} isStale={!task.result} />}>
      <Stack.Screen options={{ headerRight: () => <TableExport shown={latest} /> }} />
      <View style={styles.views}>
        <SegmentedControl hideLabel label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'table' ? <DeliveryTable rows={latest.delivery.rows} /> : <DeliverySummary {...latest} />}
    </Screen>
  );
}

/** The files that are selected in the Library, side by side. */
export function DeliveryScreen() {
  const records = useSelection();
  if (records?.length) return <SelectedFiles records={records} />;
  return (
    <Screen>
      <Stack.Screen options={{ headerRight: undefined }} />
      <EmptyState
        title="No files are selected"
        message="Select files in the Library to see them side by side."
      >
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: {
    width: '100%',
    maxWidth: readingWidth,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
