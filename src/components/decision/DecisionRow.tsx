import Stamp from 'lucide-react-native/icons/stamp';

import { ListRow, Text } from '@/components';
import { CHOICES, type DecidedFile, describeDecision } from '@/src/libs/decision';
import { formatDate } from '@/src/utils/formatDate';

/** A file's decision in full: who, when, and any caution. */
export function DecisionRow({ record, onPress }: { record: DecidedFile; onPress(): void }) {
  const words = describeDecision(record);
  if (!words) return null;
  const { choice, reviewer, decidedAt } = record.decision!;
  return (
    <ListRow
      icon={Stamp}
      title={`${CHOICES[choice].past} by ${reviewer}`}
      detail={
        <Text variant="caption" color={words.caution ? 'warn' : 'inkMuted'}>
          {[formatDate(decidedAt), words.caution].filter(Boolean).join(' · ')}
        </Text>
      }
      onPress={onPress}
    />
  );
}
