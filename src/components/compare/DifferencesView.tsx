import { useCallback } from 'react';

import { Button, KeyValue, Notice, Panel, Screen, Text, useToast } from '@/components';
import { FailureNotice, type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import { compareFiles, SECTION_TITLES, type SectionId, summaryOf } from '@/src/libs/compare';
import { BOUND_NOTICE } from '@/src/libs/report';
import { isInventoryTruncated } from '@/src/libs/segy';

import { useSaveComparisonMutation } from './comparisonsApi';
import { DifferenceRow } from './DifferenceRow';

export function DifferencesView({ left, right }: { left: OpenedFile; right: OpenedFile }) {
  const task = useTask(useCallback(() => compareFiles(left, right), [left, right]));
  const [saveComparison, { error, isLoading }] = useSaveComparisonMutation();
  const toast = useToast();
  const comparison = task.result;
  if (!comparison) {
    return (
      <Screen>
        <TaskPending title="Comparing" task={task} />
      </Screen>
    );
  }

  const save = async (): Promise<void> => {
    const pair = { leftFileId: left.record.id, rightFileId: right.record.id };
    if (!(await saveComparison({ ...pair, diffSummary: summaryOf(comparison) })).error)
      toast('Comparison saved');
  };
  const sides = Object.entries({ A: left, B: right });

  return (
    <Screen
      footer={
        <>
          <FailureNotice error={error} />
          <Button label="Save comparison" busy={isLoading} onPress={save} />
        </>
      }
    >
      <Panel>
        {sides.map(([side, { record }]) => (
          <KeyValue key={side} label={`File ${side}`} value={record.name} />
        ))}
      </Panel>
      {sides.map(
        ([side, { segy }]) =>
          isInventoryTruncated(segy.layout) && (
            <Notice key={side} tone="warn" title={`File ${side} is partial`} message={BOUND_NOTICE} />
          ),
      )}
      {(Object.keys(SECTION_TITLES) as SectionId[]).map((section) => {
        const { rows, sameCount } = comparison[section];
        return (
          <Panel
            key={section}
            label={SECTION_TITLES[section]}
            aside={
              <Text
                variant="caption"
                color="inkMuted"
              >{`${rows.length} different, ${sameCount} the same`}</Text>
            }
          >
            {rows.length === 0 && <KeyValue tone="pass" label="No differences" value="" />}
            {rows.map((row) => (
              <DifferenceRow key={row.label} {...row} />
            ))}
          </Panel>
        );
      })}
    </Screen>
  );
}
