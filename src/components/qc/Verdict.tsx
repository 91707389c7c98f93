import { StyleSheet, View } from 'react-native';

import { Icon, radius, Row, space, Text, tones, useTheme } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { formatTraceCount, summarise, verdictOf } from '@/src/libs/analysis';
import { describeRanges } from '@/src/libs/geometry';
import { type Finding, type Severity } from '@/src/libs/qc';
import { CANNOT_JUDGE } from '@/src/libs/report';

const TALLIES: [Severity, string][] = [
  ['fail', 'failed'],
  ['warn', 'warned'],
  ['pass', 'passed'],
  ['skipped', 'not checked'],
];

function tallyOf(findings: Finding[]): string {
  return TALLIES.flatMap(([severity, word]) => {
    const count = findings.filter((finding) => finding.applies && finding.severity === severity).length;
    return count > 0 ? [`${count}\u00a0${word}`] : [];
  }).join(', ');
}

/** The status, over the three figures that every load sheet has. */
export function Verdict({ file }: { file: OpenedFile }) {
  const { colors } = useTheme();
  const { segy, analysis } = file;
  const { tone, label: verdict, caveat } = verdictOf(summarise(file));
  const { icon, color, tint } = tones[tone];
  const figures = [
    { label: 'Traces', value: formatTraceCount(segy.layout) },
    ...describeRanges(analysis.survey),
  ];
  return (
    <View style={[styles.card, { backgroundColor: colors[tint] }]}>
      <Row>
        <Icon icon={icon} color={color} size={28} />
        <Text role="heading" variant="title" color={color} style={styles.label}>
          {verdict}
        </Text>
      </Row>
      <Text variant="caption">{tallyOf(analysis.findings)}</Text>
      {caveat && <Text variant="caption">{caveat}</Text>}
      <Row wrap style={[styles.figures, { borderColor: `${colors[color]}40` }]}>
        {figures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="caption" color="inkMuted">
              {label}
            </Text>
            <Text variant="monoSmall">{value}</Text>
          </View>
        ))}
      </Row>
      <Text variant="caption" color="inkMuted">
        {CANNOT_JUDGE}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius },
  figures: { marginVertical: space.xs, paddingTop: space.sm, borderTopWidth: 1 },
  figure: { flexGrow: 1 },
  label: { flex: 1 },
});
