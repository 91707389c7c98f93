import Share from 'lucide-react-native/icons/share';

import { Button, Notice, Row, useToast } from '@/components';
import { useOutputAction } from '@/src/components/report';
import { FailureNotice, type OpenedFile, useServices } from '@/src/components/shared';
import { type Comparison, comparisonHtml, type Pair, summaryOf } from '@/src/libs/compare';
import { exportName } from '@/src/libs/report';
import { createJob } from '@/src/utils/job';

import { useSaveComparisonMutation } from './comparisonsApi';

export function ComparisonActions({
  files,
  comparison,
}: {
  files: Pair<OpenedFile>;
  comparison: Comparison;
}) {
  const { library } = useServices();
  const [saveComparison, { error, isLoading }] = useSaveComparisonMutation();
  const { running, outcome, share } = useOutputAction();
  const toast = useToast();
  const [a, b] = files.map(({ record }) => record);

  async function save(): Promise<void> {
    const diffSummary = summaryOf(comparison.sections);
    if (!(await saveComparison({ leftFileId: a.id, rightFileId: b.id, diffSummary })).error)
      toast('Comparison saved');
  }

  async function print(): Promise<string> {
    const html = await comparisonHtml(comparison, [a.name, b.name], new Date().toISOString(), createJob());
    return library.saveJointReport(exportName(b.name, 'comparison'), html);
  }

  return (
    <>
      <FailureNotice error={error} />
      {outcome && <Notice {...outcome} />}
      <Row>
        <Button
          variant="secondary"
          icon={Share}
          label="Share"
          busy={!!running}
          onPress={() => share(print)}
        />
        <Button grow label="Save comparison" busy={isLoading} onPress={save} />
      </Row>
    </>
  );
}
