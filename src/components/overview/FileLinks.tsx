import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Binary from 'lucide-react-native/icons/binary';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileText from 'lucide-react-native/icons/file-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Table from 'lucide-react-native/icons/table';
import Type from 'lucide-react-native/icons/type';

import { ListRow, Panel } from '@/components';
import { type OpenedFile, VerdictBadge } from '@/src/components/shared';
import { summarise } from '@/src/libs/analysis';
import { type Finding, isRaised } from '@/src/libs/qc';
import { isDecoded, notDecodedMessage } from '@/src/libs/segy';
import { countOf } from '@/src/utils/formatNumber';

function qcDetail(findings: Finding[]): string {
  const raised = findings.filter(isRaised);
  if (raised.length > 0) return raised.map(({ title }) => title).join(', ');
  const passed = findings.filter(({ severity }) => severity === 'pass').length;
  const skipped = findings.filter(({ severity, applies }) => severity === 'skipped' && applies).length;
  return `${countOf(passed, 'check')} passed${skipped > 0 ? `, ${skipped} not checked` : ''}`;
}

function linkTo({ record }: OpenedFile, screen: string, title: string, icon: LucideIcon) {
  return { title, icon, onPress: () => router.navigate(`/file/${record.id}/${screen}`) };
}

/** The two screens that a reviewer opens first. */
export function ReviewLinks({ file }: { file: OpenedFile }) {
  const { layout } = file.segy;
  const { findings } = file.analysis;
  return (
    <Panel>
      <ListRow
        {...linkTo(file, 'qc', 'QC', ClipboardCheck)}
        detail={qcDetail(findings)}
        trailing={<VerdictBadge summary={summarise(file)} />}
      />
      <ListRow
        {...linkTo(file, 'display', 'Display', AudioWaveform)}
        detail="Wiggle or variable density"
        disabledReason={isDecoded(layout) ? undefined : notDecodedMessage(layout.formatCode)}
      />
    </Panel>
  );
}

export function DetailLinks({ file }: { file: OpenedFile }) {
  return (
    <>
      <Panel label="Headers">
        <ListRow {...linkTo(file, 'text', 'Text Header', Type)} />
        <ListRow {...linkTo(file, 'binary', 'Binary Header', Binary)} />
        <ListRow {...linkTo(file, 'inventory', 'Trace Inventory', Table)} />
        <ListRow {...linkTo(file, 'ranges', 'Header Ranges', ChartLine)} />
      </Panel>
      <Panel label="Your review">
        <ListRow {...linkTo(file, 'notes', 'Notes', NotebookPen)} />
        <ListRow {...linkTo(file, 'report', 'Report', FileText)} />
      </Panel>
    </>
  );
}
