import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { space, useTheme } from './theme';
import { tones, type Tone } from './tones';

interface Props {
  label: string;
  value: string;
  unit?: string;
  /** A line under the pair: what the value means, or why it stands out. */
  note?: string;
  /** Highlights the row. */
  tone?: Tone;
}

/** A labelled figure. A value too long to stand beside its label drops under it. */
export function KeyValue({ label, value, unit, note, tone }: Props) {
  const { colors } = useTheme();
  const look = tone && tones[tone];
  return (
    <View accessible style={[styles.row, look && { backgroundColor: colors[look.tint] }]}>
      <Row wrap style={styles.pair}>
        <Row style={styles.shrink}>
          {look && <Icon icon={look.icon} color={look.color} size={16} />}
          <Text color={look?.color ?? 'inkMuted'} style={styles.shrink}>
            {label}
          </Text>
        </Row>
        <Text variant="mono" align="right" style={styles.value}>
          {value}
          {unit ? <Text variant="caption" color="inkMuted">{` ${unit}`}</Text> : null}
        </Text>
      </Row>
      {note ? (
        <Text variant="caption" color={look?.color ?? 'inkMuted'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  pair: { columnGap: space.lg, rowGap: 0, minHeight: 24 },
  shrink: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
