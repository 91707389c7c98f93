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
import { View } from 'react-native';

import { Icon, ListRow, makeStyles, radius, Row, space, Text, Touchable } from '@/components';
import { DecodeOffer } from '@/src/components/reading';
import { type OpenedFile, VerdictBadge } from '@/src/components/shared';
import { summarise, verdictOf } from '@/src/libs/analysis';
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

/** The verdict, which opens QC. */
export function QcLink({ file }: { file: OpenedFile }) {
  const styles = useStyles();
  const summary = summarise(file);
  const { caveat } = verdictOf(summary);
  return (
    <ListRow
      {...linkTo(file, 'qc', 'QC', ClipboardCheck)}
      detail={
        <View style={styles.verdict}>
          <Row wrap style={styles.result}>
            <VerdictBadge summary={summary} />
            <Text variant="caption" style={styles.shrink}>
              {qcDetail(file.analysis.findings)}
            </Text>
          </Row>
          {caveat && (
            <Text variant="caption" color="inkMuted">
              {caveat}
            </Text>
          )}
        </View>
      }
    />
  );
}

export function DisplayLink({ file }: { file: OpenedFile }) {
  const styles = useStyles();
  const { layout } = file.segy;
  return (
    <>
      <ListRow
        {...linkTo(file, 'display', 'Display', AudioWaveform)}
        disabledReason={isDecoded(layout) ? undefined : notDecodedMessage(layout.sampleFormat)}
      />
      <DecodeOffer file={file} style={styles.offer} />
    </>
  );
}

/** The other screens, as tiles, so that all are in view without scrolling. */
export function DetailLinks({ file }: { file: OpenedFile }) {
  const styles = useStyles();
  const links = [
    linkTo(file, 'text', 'Text Header', Type),
    linkTo(file, 'binary', 'Binary Header', Binary),
    linkTo(file, 'inventory', 'Trace Inventory', Table),
    linkTo(file, 'ranges', 'Header Ranges', ChartLine),
    linkTo(file, 'notes', 'Notes', NotebookPen),
    linkTo(file, 'report', 'Report', FileText),
  ];
  return (
    <Row wrap style={styles.tiles}>
      {links.map(({ title, icon, onPress }) => (
        <Touchable key={title} onPress={onPress} style={styles.tile}>
          <Icon icon={icon} color="accent" size={20} />
          <Text variant="captionStrong" align="center">
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  verdict: { gap: space.xs, marginTop: space.xs },
  result: { rowGap: space.xs },
  shrink: { flexShrink: 1 },
  offer: { paddingHorizontal: space.lg, paddingBottom: space.md },
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
}));
