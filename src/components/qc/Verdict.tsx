import { StyleSheet, View } from 'react-native';

import { Icon, radius, Row, space, Text, tones, useTheme } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { formatLineRange } from '@/src/libs/geometry';
import { type Finding, qcStatusOf, type Severity, statusLabel } from '@/src/libs/qc';
import { BOUND_NOTICE, formatTraceCount } from '@/src/libs/report';
import { isInventoryTruncated } from '@/src/libs/segy';

const TALLIES: [Severity, string][] = [
  ['fail', 'failed'],
  ['warn', 'warned'],
  ['pass', 'passed'],
  ['skipped', 'not checked'],
];

function tallyOf(findings: Finding[]): string {
  return TALLIES.flatMap(([severity, word]) => {
    const count = findings.filter((finding) => finding.severity === severity).length;
    return count > 0 ? [`${count}\u00a0${word}`] : [];
  }).join(', ');
}

/** The status, over the three figures that every load sheet has. */
export function Verdict({ file: { segy, analysis } }: { file: OpenedFile }) {
  const { colors } = useTheme();
  const { numbering } = analysis.survey;
  const status = qcStatusOf(analysis.findings);
  const isPartial = isInventoryTruncated(segy.layout);
  const { icon, color, tint } = tones[status];
  const lines = numbering && numbering.shape !== 'sparse' ? numbering : null;
  const scanned = isPartial ? ' read' : '';
  const figures = [
    ['Traces', formatTraceCount(segy.layout)],
    ...(lines
      ? [
          [`Inlines${scanned}`, formatLineRange(lines.inlines)],
          [`Crosslines${scanned}`, formatLineRange(lines.crosslines)],
        ]
      : []),
  ];

  return (
    <View style={[styles.card, { backgroundColor: colors[tint] }]}>
      <Row>
        <Icon icon={icon} color={color} size={28} />
        <Text role="heading" variant="title" color={color}>
          {statusLabel(status, isPartial)}
        </Text>
      </Row>
      <Text variant="caption">{tallyOf(analysis.findings)}</Text>
      {isPartial && <Text variant="caption">{BOUND_NOTICE}</Text>}
      {numbering?.isGathers && (
        <Text variant="caption">
          Read as gathers: most bins hold several offsets, so sharing a bin is not a fault.
        </Text>
      )}
      <Row wrap style={[styles.figures, { borderColor: `${colors[color]}40` }]}>
        {figures.map(([label, value]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="caption" color="inkMuted">
              {label}
            </Text>
            <Text variant="monoSmall">{value}</Text>
          </View>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: radius },
  figures: { marginTop: space.xs, paddingTop: space.sm, borderTopWidth: 1 },
  figure: { flexGrow: 1 },
});
