import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, makeStyles, monoAdvance, Row, space, Text, tones, typography } from '@/components';

interface Props {
  bytes: string;
  /** The widest byte range in the table, in characters. */
  bytesChars?: number;
  name: string;
  /** Under the name, in the monospace font. */
  detail?: string;
  /** Under the name. It tints the row. */
  mark?: ReactNode;
  value: string;
  meaning?: string;
  /** Why the value is out of range. It highlights the row. */
  problem?: string | null;
  /** Recedes, so that the fields in use stand out. */
  isUnset?: boolean;
  ruled?: boolean;
}

/** One header field. Two lines rather than four columns, so that nothing scrolls sideways on a phone. */
export function FieldRow({
  bytes,
  bytesChars = 7,
  name,
  detail,
  mark,
  value,
  meaning,
  problem,
  isUnset,
  ruled,
}: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = Math.ceil(bytesChars * typography.monoSmall.fontSize * monoAdvance * fontScale) + 1;
  return (
    <View
      accessible
      style={[styles.row, ruled && styles.ruled, !!mark && styles.marked, !!problem && styles.problem]}
    >
      <View style={styles.columns}>
        <Text variant="monoSmall" color="inkMuted" style={[styles.bytes, { width }]}>
          {bytes}
        </Text>
        <View style={styles.name}>
          <Text variant={isUnset ? 'body' : 'strong'} color={isUnset ? 'inkMuted' : 'ink'}>
            {name}
          </Text>
          {detail ? (
            <Text variant="monoSmall" color="inkMuted">
              {detail}
            </Text>
          ) : null}
          {mark}
        </View>
        <View style={styles.value}>
          <Text selectable variant="mono" color={isUnset ? 'inkMuted' : 'ink'} align="right">
            {value}
          </Text>
          {meaning ? (
            <Text variant="caption" color="inkMuted" align="right">
              {meaning}
            </Text>
          ) : null}
        </View>
      </View>
      {problem ? (
        <Row>
          <Icon icon={tones.warn.icon} color="warn" size={16} />
          <Text variant="caption" color="warn" style={styles.name}>
            Out of range. {problem}
          </Text>
        </Row>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: space.xs },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  marked: { backgroundColor: colors.accentTint },
  problem: { backgroundColor: colors.warnTint },
  columns: { flexDirection: 'row', gap: space.md },
  bytes: { paddingTop: 2 },
  name: { flex: 1 },
  value: { maxWidth: '40%' },
}));
