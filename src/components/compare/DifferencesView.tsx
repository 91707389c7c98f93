import { useCallback } from 'react';

import { Button, KeyValue, Notice, Panel, Screen, Text, useToast } from '@/components';
import { FailureNotice, TaskPending, useServices, useTask } from '@/src/components/shared';
import { isPartial } from '@/src/libs/analysis';
import { compareFiles, SECTION_TITLES, type SectionId, summaryOf } from '@/src/libs/compare';
import type { FileRecord } from '@/src/libs/db';
import { boundNotice } from '@/src/libs/report';

import { useSaveComparisonMutation } from './comparisonsApi';
import { DifferenceRow } from './DifferenceRow';

export function DifferencesView({ left, right }: { left: FileRecord; right: FileRecord }) {
  const { library } = useServices();
  const task = useTask(
    useCallback(
      async () => compareFiles(await library.openFile(left.id), await library.openFile(right.id)),
      [library, left, right],
    ),
  );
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
    const pair = { leftFileId: left.id, rightFileId: right.id };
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
        {sides.map(([side, record]) => (
          <KeyValue key={side} label={`File ${side}`} value={record.name} />
        ))}
      </Panel>
      {sides.map(
        ([side, { summary }]) =>
          isPartial(summary) && (
            <Notice
              key={side}
              tone="warn"
              title={`File ${side} is partial`}
              message={boundNotice(summary.coverage.headers)}
            />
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
