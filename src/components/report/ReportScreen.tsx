import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';

import { Button, Notice, Row, Screen } from '@/components';
import { type OpenedFile, TaskPending, useServices, WithFile } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { exportName } from '@/src/libs/report';

import { ReportDecision } from './ReportDecision';
import { ReportPreview } from './ReportPreview';
import { ReportViews } from './ReportViews';
import { nameIn, useOutputAction } from './useOutputAction';
import { useReportHtml } from './useReportHtml';

function ReadyReport({ record, html }: { record: FileRecord; html: string }) {
  const { library, platform } = useServices();
  const { running, outcome, run, share } = useOutputAction();
  const generated = useRef<{ html: string; path: string }>(undefined);

  async function save(): Promise<string> {
    const path = await library.saveReport(record.id, exportName(record.name, 'report'), html);
    generated.current = { html, path };
    return path;
  }

  // Only a file made from the very page on screen is shared; for anything else a new one is made.
  const current = async (): Promise<string> =>
    generated.current?.html === html ? generated.current.path : save();

  const generate = (): Promise<void> =>
    run('Generate', async () => {
      const path = await save();
      platform.openPrintDialog?.(html);
      return { tone: 'pass', title: 'Report generated', message: nameIn(path) };
    });

  return (
    <Screen
      layout="fill"
      footer={
        <>
          {outcome && <Notice {...outcome} />}
          <Row>
            <Button
              grow
              variant="secondary"
              icon={FileText}
              label="Generate"
              busy={running === 'Generate'}
              onPress={generate}
            />
            <Button
              grow
              icon={Share}
              label="Share"
              busy={running === 'Share'}
              disabled={running === 'Generate'}
              onPress={() => share(current)}
            />
          </Row>
        </>
      }
    >
      <ReportPreview html={html} />
    </Screen>
  );
}

function Report({ file }: { file: OpenedFile }) {
  const task = useReportHtml(file);
  return (
    <>
      <ReportViews fileId={file.record.id} onRemoved={task.retry} />
      <ReportDecision record={file.record} />
      {task.result ? (
        <ReadyReport record={file.record} html={task.result} />
      ) : (
        <Screen>
          <TaskPending title="Preparing the report" task={task} />
        </Screen>
      )}
    </>
  );
}

export function ReportScreen() {
  return <WithFile>{(file) => <Report file={file} />}</WithFile>;
}
