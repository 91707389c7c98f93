import { View } from 'react-native';

import { Icon, makeStyles, Row, space, Text, type Tone, tones, useTheme } from '@/components';
import { type Held, OUTCOME_NAMES } from '@/src/libs/loadSheet';

type HeldRow = Held & { card?: number };

interface Props {
  rows: HeldRow[];
  /** Heads the column of what was promised. */
  title: string;
  /** The tone of a value that differs. */
  alarm: Tone;
}

function Line({ row, title, alarm }: Omit<Props, 'rows'> & { row: HeldRow }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { label, card, expected, found, outcome, note } = row;
  const differs = outcome === 'differs';
  const { icon, color, tint } = tones[differs ? alarm : outcome === 'agrees' ? 'pass' : 'neutral'];
  const remark = outcome === 'unchecked' ? `${OUTCOME_NAMES.unchecked}. ${note}` : note;
  const name = card ? `${label}, card ${card}` : label;
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${OUTCOME_NAMES[outcome]}. ${title} ${expected}, found ${found ?? 'nothing'}. ${note ?? ''}`.trim()}
      style={[styles.row, styles.ruled, differs && { backgroundColor: colors[tint] }]}
    >
      <Row style={styles.cells}>
        <Icon icon={icon} color={color} size={16} />
        <View style={styles.label}>
          <Text variant={differs ? 'captionStrong' : 'caption'} color={differs ? color : 'ink'}>
            {label}
          </Text>
          {card && <Text variant="caption" color="inkMuted">{`Card ${card}`}</Text>}
        </View>
        <Text variant="monoSmall" align="right" style={styles.value}>
          {expected}
        </Text>
        <Text variant="monoSmall" align="right" color={differs ? color : 'ink'} style={styles.value}>
          {found ?? '–'}
        </Text>
      </Row>
      {remark && (
        <Text variant="caption" color="inkMuted" style={styles.remark}>
          {remark}
        </Text>
      )}
    </View>
  );
}

/** Expected values beside those found. */
export function HeldTable({ rows, ...look }: Props) {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden style={[styles.row, styles.head]}>
        <View style={[styles.label, styles.remark]} />
        {[look.title, 'Found'].map((title) => (
          <Text key={title} variant="captionStrong" color="inkMuted" align="right" style={styles.value}>
            {title}
          </Text>
        ))}
      </Row>
      {rows.map((row, at) => (
        <Line key={at} row={row} {...look} />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.md, paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: colors.rule },
  head: { backgroundColor: colors.sunken },
  cells: { alignItems: 'flex-start' },
  label: { flex: 10.5 },
  value: { flex: 10 },
  remark: { marginLeft: 16 + space.sm },
}));
