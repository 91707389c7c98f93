import { useCallback } from 'react';

import { Notice, Panel, Screen } from '@/components';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import { describeBinaryHeader, revisionLabel } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';

import { FieldRow } from './FieldRow';

function BinaryHeader({ file: { segy } }: { file: OpenedFile }) {
  const task = useTask(useCallback(() => describeBinaryHeader(segy), [segy]));
  if (!task.result) return <TaskPending title="Reading the header" task={task} />;

  const outOfRange = task.result.filter(({ problem }) => problem).map(({ name }) => name);
  return (
    <>
      {outOfRange.length > 0 && (
        <Notice
          tone="warn"
          title={`${countOf(outOfRange.length, 'value')} out of range`}
          message={outOfRange.join(', ')}
        />
      )}
      <Panel
        label={`Revision ${revisionLabel(segy.layout)} fields`}
        note="Each row gives the byte range, the field, its raw value and what that means."
      >
        {task.result.map(({ key, raw, ...row }) => (
          <FieldRow key={key} bytesChars={9} value={raw} isUnset={raw === '0' && !row.problem} {...row} />
        ))}
      </Panel>
    </>
  );
}

export function BinaryHeaderScreen() {
  return (
    <WithFile>
      {(file) => (
        <Screen>
          <BinaryHeader file={file} />
        </Screen>
      )}
    </WithFile>
  );
}
