import { Button, Notice } from '@/components';
import { FailureNotice, type OpenedFile, useRereading } from '@/src/components/shared';
import { MOST_TRACES, TOO_MANY } from '@/src/libs/analysis';

export function WholeFileOffer({ file: { record, segy } }: { file: OpenedFile }) {
  const { apply, progress, failure } = useRereading(record.id);
  if (segy.layout.traceCount > MOST_TRACES)
    return <Notice title={TOO_MANY.title} message={TOO_MANY.reason} />;
  return (
    <>
      <FailureNotice error={failure} />
      <Button
        label="Check the whole file"
        busy={progress !== undefined}
        onPress={() => apply({ wholeFile: true })}
      />
    </>
  );
}
