import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow, makeStyles } from '@/components';
import { DecisionSheet } from '@/src/components/decision';
import type { FileRecord } from '@/src/libs/db';

/** The way to the decision. The report under it shows what was decided. */
export function ReportDecision({ record }: { record: FileRecord }) {
  const [isOpen, setOpen] = useState(false);
  const styles = useStyles();
  const title = record.decision ? 'Change the decision' : 'Decide: accept, query or reject';
  return (
    <>
      <View style={styles.bar}>
        <ListRow icon={Stamp} title={title} onPress={() => setOpen(true)} />
      </View>
      {isOpen && <DecisionSheet fileIds={[record.id]} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({ bar: { borderBottomWidth: 1, borderColor: colors.rule } }));
