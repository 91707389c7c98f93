import { ConfirmDialog, Sheet } from '@/components';
import { FailureNotice, useDeleteFilesMutation } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { countOf } from '@/src/utils/formatNumber';
import { listSome } from '@/src/utils/words';

/** A delete ends the selection, and with it this dialog. */
export function DeleteSelection({ files, onClose }: { files: FileRecord[]; onClose(): void }) {
  const [deleteFiles, { error, isLoading }] = useDeleteFilesMutation();
  return error ? (
    <Sheet open title="Not deleted" onClose={onClose}>
      <FailureNotice error={error} />
    </Sheet>
  ) : (
    <ConfirmDialog
      open
      title={`Delete ${countOf(files.length, 'file')}?`}
      message={`The app’s copies of ${listSome(files.map(({ name }) => name))} go, with their notes, decisions, reports and saved comparisons. Your original files are not touched.`}
      confirmLabel="Delete"
      busy={isLoading}
      onConfirm={() => deleteFiles(files.map(({ id }) => id))}
      onCancel={onClose}
    />
  );
}
