import EqualNot from 'lucide-react-native/icons/equal-not';
import { View } from 'react-native';

import { Icon, makeStyles, Row, space, Text } from '@/components';
import type { Difference, Reading } from '@/src/libs/compare';

const spoken = ({ value, meaning }: Reading): string => (meaning ? `${value} (${meaning})` : value);

export function DifferenceRow({ label, bytes, detail, isText, left, right }: Difference) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} differs: A ${spoken(left)}, B ${spoken(right)}${detail ? `. ${detail}` : ''}`}
      style={styles.row}
    >
      <Row>
        <Icon icon={EqualNot} color="warn" size={16} />
        <Text variant="strong" style={styles.fill}>
          {label}
        </Text>
        {bytes ? (
          <Text variant="monoSmall" color="inkMuted">
            {bytes}
          </Text>
        ) : null}
      </Row>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      <View style={!isText && styles.sides}>
        {Object.entries({ A: left, B: right }).map(([side, { value, meaning }]) => (
          <View key={side} style={[!isText && styles.fill, styles.side]}>
            <Text variant="captionStrong" color="warn" style={styles.letter}>
              {side}
            </Text>
            <View style={styles.fill}>
              <Text variant={isText ? 'monoSmall' : 'mono'}>{value}</Text>
              {meaning ? (
                <Text variant="caption" color="inkMuted">
                  {meaning}
                </Text>
              ) : null}
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: 2, backgroundColor: colors.warnTint },
  sides: { flexDirection: 'row', gap: space.md },
  side: { flexDirection: 'row', gap: space.sm },
  letter: { minWidth: 16, paddingTop: 2, textAlign: 'center' },
  fill: { flex: 1 },
}));
