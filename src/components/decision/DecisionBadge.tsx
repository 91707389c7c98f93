import Stamp from 'lucide-react-native/icons/stamp';
import { StyleSheet } from 'react-native';

import { Icon, Row, space, Text, tones, useTheme } from '@/components';
import { type DecidedFile, describeDecision } from '@/src/libs/decision';

/** Outlined like a stamp, so that it is not taken for the QC status. Nothing for a file without a decision. */
export function DecisionBadge({ record }: { record: DecidedFile }) {
  const { colors } = useTheme();
  const words = describeDecision(record);
  if (!words) return null;
  const { color } = tones[words.tone];
  return (
    <Row style={styles.shrink}>
      <Row gap="xs" style={[styles.stamp, styles.shrink, { borderColor: colors[color] }]}>
        <Icon icon={Stamp} color={color} size={14} />
        <Text variant="captionStrong" color={color} style={styles.shrink}>
          {words.label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  stamp: { paddingHorizontal: space.sm, paddingVertical: 2, borderWidth: 1, borderRadius: 4 },
  shrink: { flexShrink: 1 },
});
