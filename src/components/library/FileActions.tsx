import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { ConfirmDialog, ListRow, Sheet } from '@/components';
import type { FileRecord } from '@/src/libs/db';

import type { FileAction } from './FileRow';
import { RenameSheet } from './RenameSheet';

interface Props {
  file: FileRecord;
  action: FileAction;
  onAction(file: FileRecord, action: FileAction): void;
  onDelete(): void;
  onClose(): void;
}

export function FileActions({ file, action, onAction, onDelete, onClose }: Props) {
  if (action === 'rename') return <RenameSheet file={file} onClose={onClose} />;
  if (action === 'delete') {
    return (
      <ConfirmDialog
        open
        title={`Delete ${file.name}?`}
        message="The app’s copy goes, with its notes, decision, reports and saved comparisons. Your original file is not touched."
        confirmLabel="Delete"
        onConfirm={onDelete}
        onCancel={onClose}
      />
    );
  }
  return (
    <Sheet open layout="flush" title={file.name} onClose={onClose}>
      <ListRow icon={Pencil} title="Rename" chevron={false} onPress={() => onAction(file, 'rename')} />
      <ListRow icon={Trash} title="Delete" danger chevron={false} onPress={() => onAction(file, 'delete')} />
    </Sheet>
  );
}
