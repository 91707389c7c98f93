import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { ConfirmDialog, ListRow, Panel, Screen, Text, useToast } from '@/components';
import { StoredLoadSheets } from '@/src/components/loadSheet';
import { AlwaysDecode } from '@/src/components/reading';
import { FailureNotice, useDeleteFilesMutation, useFilesQuery } from '@/src/components/shared';
import { countOf } from '@/src/utils/formatNumber';

import { DefaultsPanel } from './DefaultsPanel';

export function SettingsScreen() {
  const { data: files = [] } = useFilesQuery();
  const [deleteFiles, { error, isLoading }] = useDeleteFilesMutation();
  const [isAsking, setIsAsking] = useState(false);
  const toast = useToast();
  const count = countOf(files.length, 'file');

  async function deleteAll(): Promise<void> {
    const outcome = await deleteFiles(files.map(({ id }) => id));
    setIsAsking(false);
    if (!outcome.error) toast(`Deleted ${count}`);
  }

  return (
    <Screen>
      <DefaultsPanel />
      <Panel
        padded
        label="Import"
        note="IBM float and the rarer formats otherwise wait until you ask. Files already in the Library stay as they are."
      >
        <AlwaysDecode>
          <Text style={{ flex: 1 }}>Decode samples</Text>
        </AlwaysDecode>
      </Panel>
      <StoredLoadSheets />
      <Panel label="Storage">
        <ListRow
          danger
          icon={Trash}
          title="Delete all files"
          detail={`${count} in the Library`}
          disabledReason={files.length === 0 ? 'The Library is empty' : undefined}
          chevron={false}
          onPress={() => setIsAsking(true)}
        />
      </Panel>
      <FailureNotice error={error} />
      <Panel>
        <ListRow
          icon={Info}
          title="About"
          detail="Version, disclaimer and privacy policy"
          onPress={() => router.navigate('/about')}
        />
      </Panel>
      <ConfirmDialog
        open={isAsking}
        title="Delete all files?"
        message="Every file in the Library goes, with its decision, notes, reports, exports and saved comparisons. This cannot be undone. Your original files are not touched."
        confirmLabel="Delete all"
        busy={isLoading}
        onConfirm={deleteAll}
        onCancel={() => setIsAsking(false)}
      />
    </Screen>
  );
}
