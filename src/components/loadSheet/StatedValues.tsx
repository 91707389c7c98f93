import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon, makeStyles, space, Text, Touchable } from '@/components';
import { countOutcome, type HeldStatement, tallyHeld } from '@/src/libs/loadSheet';
import { STATED_CHANGES_NOTHING } from '@/src/libs/report';

import { HeldTable } from './HeldTable';

/** Stands above a text header. It starts folded unless a value differs. */
export function StatedValues({ rows }: { rows: HeldStatement[] }) {
  const styles = useStyles();
  const [choice, setChoice] = useState<boolean>();
  if (rows.length === 0) return null;
  const isOpen = choice ?? countOutcome(rows, 'differs') > 0;
  return (
    <View style={styles.panel}>
      <Touchable aria-expanded={isOpen} onPress={() => setChoice(!isOpen)} style={styles.head}>
        <View style={styles.fill}>
          <Text variant="strong">What the text header says</Text>
          <Text variant="caption" color="inkMuted">
            {tallyHeld(rows)}
          </Text>
        </View>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
      </Touchable>
      {isOpen && (
        <>
          <HeldTable rows={rows} title="Stated" alarm="warn" />
          <Text variant="caption" color="inkMuted" style={styles.note}>
            {STATED_CHANGES_NOTHING}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  panel: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.rule },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  note: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
