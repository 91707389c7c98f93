import type { OpenedFile } from '@/src/components/shared';
import { boundNotice, exportName, findingsCsv, inventoryCsv } from '@/src/libs/report';
import { countOf } from '@/src/utils/formatNumber';

import { ExportButton } from './ExportButton';

/** A table that stops at the inventory bound says so in its name, which goes wherever it is sent. */
function csvOf({ record, analysis }: OpenedFile, subject: string, holds: string) {
  const { isPartial, traces } = analysis.survey;
  return {
    title: `Export ${subject} as CSV`,
    fileId: record.id,
    name: exportName(record.name, `${subject}${isPartial ? ' (partial)' : ''}.csv`),
    description: isPartial ? `${holds} ${boundNotice(traces)}` : holds,
  };
}

export function InventoryExport({ file }: { file: OpenedFile }) {
  const holds = `The whole inventory, whatever the filter: ${countOf(file.inventory.count, 'trace')}, with scaled coordinates.`;
  return (
    <ExportButton {...csvOf(file, 'inventory', holds)} content={async (job) => inventoryCsv(file, job)} />
  );
}

export function FindingsExport({ file }: { file: OpenedFile }) {
  const holds = 'Every check, with its result and the traces affected.';
  return (
    <ExportButton
      {...csvOf(file, 'findings', holds)}
      content={async () => findingsCsv(file.record.name, file)}
    />
  );
}
