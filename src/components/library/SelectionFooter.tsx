import { router, useIsFocused } from 'expo-router';
import Table from 'lucide-react-native/icons/table';
import { useDispatch } from 'react-redux';

import { Button, Row, useBackButton } from '@/components';
import { selected, SelectionActions } from '@/src/components/selection';
import type { FileRecord } from '@/src/libs/db';

function BackEndsSelection() {
  const dispatch = useDispatch();
  useBackButton(() => dispatch(selected(null)));
  return null;
}

export function SelectionFooter({ files }: { files: FileRecord[] }) {
  return (
    <Row>
      {useIsFocused() && <BackEndsSelection />}
      <SelectionActions files={files} />
      <Button
        grow
        icon={Table}
        label="Table and report"
        disabled={files.length === 0}
        onPress={() => router.navigate('/delivery')}
      />
    </Row>
  );
}
