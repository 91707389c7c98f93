import { useCallback, useState } from 'react';

import { DataTable } from '@/components';
import { type OpenedFile, TaskPending, useTask } from '@/src/components/shared';
import type { Finding } from '@/src/libs/qc';

import { affectedColumns } from './affectedColumns';
import { TracesSheet } from './TracesSheet';

export function AffectedTable({ file, finding }: { file: OpenedFile; finding: Finding }) {
  const { traceIndexes } = finding;
  const [opened, setOpened] = useState<number | null>(null);
  const task = useTask(useCallback(() => affectedColumns(finding, file), [finding, file]));
  const columns = task.result;
  const cell = useCallback((row: number, column: number) => columns![column].texts[row], [columns]);
  if (!columns) return <TaskPending title="Reading the traces" task={task} />;
  const hasTraces = traceIndexes.length > 0;
  return (
    <>
      <DataTable
        label={hasTraces ? 'Traces affected' : finding.title}
        columns={columns}
        rowCount={columns[0].texts.length}
        cell={cell}
        onRowPress={hasTraces ? setOpened : undefined}
      />
      {opened !== null && (
        <TracesSheet
          file={file}
          traceIndexes={traceIndexes}
          start={opened}
          among="listed"
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
