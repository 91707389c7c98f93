import Stamp from 'lucide-react-native/icons/stamp';
import { useState } from 'react';

import { ListRow } from '@/components';
import { DecisionSheet } from '@/src/components/decision';
import type { FileRecord } from '@/src/libs/db';

/** The way to the decision. The report under it shows what was decided. */
export function ReportDecision({ record }: { record: FileRecord }) {
  const [isOpen, setOpen] = useState(false);
  const title = record.decision ? 'Change the decision' : 'Decide: accept, query or reject';
  return (
    <>
      <ListRow icon={Stamp} title={title} onPress={() => setOpen(true)} />
      {isOpen && <DecisionSheet fileIds={[record.id]} onClose={() => setOpen(false)} />}
    </>
  );
}
