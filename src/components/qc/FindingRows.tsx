import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, space, Text, tones, Touchable } from '@/components';
import { QcBadge, toneOf } from '@/src/components/shared';
import { countAffected, type Finding, SEVERITY_NAMES } from '@/src/libs/qc';
import { formatCount } from '@/src/utils/formatNumber';

interface Props {
  finding: Finding;
  onPress(): void;
}

export function FindingStatus({ finding }: { finding: Finding }) {
  return (
    <Row wrap>
      <QcBadge status={finding.severity} />
      {finding.count > 0 && <Text variant="monoSmall">{countAffected(finding)}</Text>}
    </Row>
  );
}

/** A fail or a warning, in full. */
export function RaisedRow({ finding, onPress }: Props) {
  return (
    <Touchable onPress={() => onPress()} style={styles.raised}>
      <Row>
        <Text variant="strong" style={styles.fill}>
          {finding.title}
        </Text>
        <FindingStatus finding={finding} />
      </Row>
      <Row>
        <Text variant="caption" color="inkMuted" style={styles.fill}>
          {finding.message}
        </Text>
        <Icon icon={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

/** A pass on one line, or a check that was not made, with why. */
export function QuietRow({ finding: { title, severity, message, count }, onPress }: Props) {
  const { icon, color } = tones[toneOf(severity)];
  const isPass = severity === 'pass';
  return (
    <Touchable onPress={() => onPress()} style={styles.quiet}>
      <Icon icon={icon} color={color} size={16} />
      <View style={styles.fill}>
        <Text>{title}</Text>
        {!isPass && (
          <Text variant="caption" color="inkMuted">
            {message}
          </Text>
        )}
      </View>
      {isPass && (
        <>
          <Text variant="captionStrong" color={color}>
            {SEVERITY_NAMES[severity]}
          </Text>
          <Text variant="caption" color="inkMuted">
            {`${formatCount(count)} affected`}
          </Text>
        </>
      )}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  raised: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.md },
  quiet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
