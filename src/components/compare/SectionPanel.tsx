import EqualNot from 'lucide-react-native/icons/equal-not';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, makeStyles, Panel, Row, space, Text } from '@/components';
import type { Remark, Section } from '@/src/libs/compare';
import { formatCount } from '@/src/utils/formatNumber';

import { DifferenceRow } from './DifferenceRow';

function RemarkRow({ label, text, isDifferent }: Remark) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}${isDifferent ? ', different' : ''}: ${text}`}
      style={[styles.row, isDifferent && styles.different]}
    >
      <Row>
        {isDifferent && <Icon icon={EqualNot} color="warn" size={16} />}
        <Text
          variant={isDifferent ? 'strong' : 'caption'}
          color={isDifferent ? 'ink' : 'inkMuted'}
          style={styles.fill}
        >
          {label}
        </Text>
      </Row>
      <Text>{text}</Text>
    </View>
  );
}

export function SectionPanel({ section, picture }: { section: Section; picture?: ReactNode }) {
  const { title, remarks, rows, count, sameCount, unlisted } = section;
  const tally = (
    <Text variant="caption" color="inkMuted">
      {`${formatCount(count)} different, ${formatCount(sameCount)} the same`}
    </Text>
  );
  return (
    <Panel
      label={title}
      aside={rows.length > 0 && tally}
      note={unlisted ? `${formatCount(unlisted)} more are not listed.` : undefined}
    >
      {remarks.map((remark) => (
        <RemarkRow key={remark.label} {...remark} />
      ))}
      {rows.map((row) => (
        <DifferenceRow key={`${row.label} ${row.bytes}`} {...row} />
      ))}
      {picture}
    </Panel>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm, gap: 2 },
  different: { backgroundColor: colors.warnTint },
  fill: { flex: 1 },
}));
