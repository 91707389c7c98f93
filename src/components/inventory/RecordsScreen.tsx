import { router } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type Column, DataTable, EmptyState, Screen, space, Text } from '@/components';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import { hasRecords, listRecords, type Records } from '@/src/libs/inventory';
import { alignedFormat, countOf, formatValue } from '@/src/utils/formatNumber';

import { useLatest } from './useLatest';

const COLUMNS: Column[] = [
  { title: 'Record', chars: 1 },
  { title: 'Channels', shortTitle: 'Chans', chars: 1 },
  { title: 'Source X', chars: 8 },
  { title: 'Source Y', chars: 8, stacks: true },
  { title: 'Offsets', chars: 1 },
];

const SAMPLED_ROWS = 200;

/** Writes a cell only when it is asked for, since a file may have a million records. */
function cellsOf({ record, channels, sourceX, sourceY, leastOffset, mostOffset }: Records) {
  const columns = [record, channels, sourceX, sourceY].map((values) => {
    const format = alignedFormat(values.subarray(0, SAMPLED_ROWS));
    return (row: number) => format(values[row]);
  });
  columns.push((row) => [...new Set([leastOffset[row], mostOffset[row]])].map(formatValue).join(' to '));
  return (row: number, column: number): string => columns[column](row);
}

function RecordTable({
  file: {
    record,
    inventory,
    analysis: { survey },
  },
}: {
  file: OpenedFile;
}) {
  const task = useTask(useCallback((job) => listRecords(inventory, survey, job), [inventory, survey]));
  const records = useLatest(task.result);
  const cell = useMemo(() => records && cellsOf(records), [records]);
  const open = useCallback(
    (row: number) => router.navigate(`/file/${record.id}/display?line=record:${records!.record[row]}`),
    [record.id, records],
  );
  if (!records || !cell || task.failure) return <TaskPending title="Reading the records" task={task} />;
  const summary = [
    `${countOf(records.count, 'record')}${survey.isPartial ? ` in the first ${countOf(survey.traces, 'trace')}; the last may go on` : ''}.`,
    survey.auxiliaryTraces > 0 && 'Auxiliary traces are not counted.',
    'Tap one to see it in Display.',
  ];
  return (
    <>
      <Text variant="caption" color="inkMuted" style={styles.summary}>
        {summary.filter(Boolean).join(' ')}
      </Text>
      <DataTable label="Records" columns={COLUMNS} rowCount={records.count} cell={cell} onRowPress={open} />
    </>
  );
}

/** The field records of a file of shots. */
export function RecordsScreen() {
  return (
    <WithFile>
      {(file) => (
        <Screen layout="fill">
          {hasRecords(file.analysis.survey) ? (
            <RecordTable file={file} />
          ) : (
            <EmptyState title="No records" message="This file is not read as numbered shot records.">
              <Button
                label="Go to File Overview"
                onPress={() => router.dismissTo(`/file/${file.record.id}`)}
              />
            </EmptyState>
          )}
        </Screen>
      )}
    </WithFile>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: space.lg, paddingVertical: space.md } });
