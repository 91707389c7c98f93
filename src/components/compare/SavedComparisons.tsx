import Trash from 'lucide-react-native/icons/trash';
import { sum } from 'd3-array';
import { useState } from 'react';

import { ConfirmDialog, IconButton, ListRow, Panel } from '@/components';
import { FailureNotice } from '@/src/components/shared';
import { formatDate } from '@/src/utils/formatDate';
import { countOf } from '@/src/utils/formatNumber';

import { useComparisonsQuery, useDeleteComparisonMutation } from './comparisonsApi';
import { openComparison } from './openComparison';

export function SavedComparisons() {
  const { data: saved = [], error } = useComparisonsQuery();
  const [remove, removal] = useDeleteComparisonMutation();
  const [askedId, setAskedId] = useState<string | null>(null);
  const asked = saved.find(({ id }) => id === askedId);
  return (
    <>
      <FailureNotice error={error ?? removal.error} />
      {saved.length > 0 && (
        <Panel label="Saved comparisons">
          {saved.map(({ id, leftFileId, rightFileId, leftName, rightName, createdAt, diffSummary }) => (
            <ListRow
              key={id}
              title={`${leftName} and ${rightName}`}
              detail={`${countOf(sum(Object.values(diffSummary)), 'difference')} when saved, ${formatDate(createdAt)}`}
              onPress={() => openComparison(leftFileId, rightFileId)}
              action={
                <IconButton
                  icon={Trash}
                  color="fail"
                  label={`Delete the comparison of ${leftName} and ${rightName}`}
                  onPress={() => setAskedId(id)}
                />
              }
            />
          ))}
        </Panel>
      )}
      {asked && (
        <ConfirmDialog
          open
          title="Delete this comparison?"
          message={`${asked.leftName} and ${asked.rightName} stay in the Library.`}
          confirmLabel="Delete"
          onConfirm={() => {
            setAskedId(null);
            remove(asked.id);
          }}
          onCancel={() => setAskedId(null)}
        />
      )}
    </>
  );
}
