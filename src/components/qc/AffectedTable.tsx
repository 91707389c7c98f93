import { useCallback, useMemo, useState } from 'react';

import { DataTable } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import type { Finding } from '@/src/libs/qc';

import { affectedColumns } from './affectedColumns';
import { TracesSheet } from './TracesSheet';

export function AffectedTable({ file, finding }: { file: OpenedFile; finding: Finding }) {
  const { inventory, analysis } = file;
  const { traceIndexes } = finding;
  const [opened, setOpened] = useState<number | null>(null);
  const columns = useMemo(
    () => affectedColumns(finding, inventory, analysis),
    [finding, inventory, analysis],
  );
  const hasTraces = traceIndexes.length > 0;
  return (
    <>
      <DataTable
        label={hasTraces ? 'Traces affected' : 'Missing cells'}
        columns={columns}
        rowCount={columns[0].texts.length}
        cell={useCallback((row: number, column: number) => columns[column].texts[row], [columns])}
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
