import type { Snapshot } from '@/src/components/display';
import type { OpenedFile } from '@/src/components/shared';
import { LibraryError } from '@/src/libs/library';
import { boundNotice, exportName, findingsCsv, inventoryCsv } from '@/src/libs/report';
import { countOf } from '@/src/utils/formatNumber';
import type { Job } from '@/src/utils/job';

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

export function DisplayExport({
  file: { record },
  snapshot,
}: {
  file: OpenedFile;
  snapshot(job: Job): Promise<Snapshot | null>;
}) {
  async function content(job: Job): Promise<Uint8Array> {
    const taken = await snapshot(job);
    if (!taken)
      throw new LibraryError({ title: 'Nothing was exported', reason: 'There are no traces on screen.' });
    return taken.png;
  }
  return (
    <ExportButton
      title="Export display as PNG"
      fileId={record.id}
      name={exportName(record.name, 'display.png')}
      description="The traces on screen, with their axes and settings."
      content={content}
    />
  );
}
