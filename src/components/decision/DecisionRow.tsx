import Stamp from 'lucide-react-native/icons/stamp';

import { ListRow, Text } from '@/components';
import { type DecidedFile, describeDecision } from '@/src/libs/decision';

/** A file's decision in full: who, when, and any caution. */
export function DecisionRow({ record, onPress }: { record: DecidedFile; onPress(): void }) {
  const words = describeDecision(record);
  if (!words) return null;
  return (
    <ListRow
      icon={Stamp}
      title={words.signature}
      detail={
        words.caution && (
          <Text variant="caption" color="warn">
            {words.caution}
          </Text>
        )
      }
      onPress={onPress}
    />
  );
}
