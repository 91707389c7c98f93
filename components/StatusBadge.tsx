import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { tones, type Tone } from './tones';

export function StatusBadge({ tone, label }: { tone: Tone; label: string }) {
  const { colors } = useTheme();
  const { icon, color, tint } = tones[tone];
  return (
    // The outer row keeps the badge at its own width in a column.
    <Row>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors[tint] }]}>
        <Icon icon={icon} color={color} size={14} />
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: 4 },
});
