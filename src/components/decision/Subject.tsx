import { StyleSheet, View } from 'react-native';

import { Row, space, Text } from '@/components';
import { VerdictBadge } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { describeDecision } from '@/src/libs/decision';
import { countOf, formatCount } from '@/src/utils/formatNumber';

function describeStanding(files: FileRecord[]): string | null {
  if (files.length === 1) {
    const words = describeDecision(files[0]);
    return words && `${words.signature}. ${words.tone === 'neutral' ? words.caution : ''}`.trim();
  }
  const decided = files.filter(({ decision }) => decision).length;
  if (decided === 0) return null;
  return `${formatCount(decided)} of them already ${decided === 1 ? 'has' : 'have'} a decision, which this replaces.`;
}

/** What is being decided, and any decision that stands. */
export function Subject({ files }: { files: FileRecord[] }) {
  const only = files.length === 1 ? files[0] : null;
  const standing = describeStanding(files);
  return (
    <View style={styles.subject}>
      <Text variant="strong">{only?.name ?? countOf(files.length, 'file')}</Text>
      {only && (
        <Row wrap>
          <Text variant="caption" color="inkMuted">
            QC status
          </Text>
          <VerdictBadge summary={only.isPending ? null : only.summary} />
        </Row>
      )}
      {standing && (
        <Text variant="caption" color="inkMuted">
          {standing}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ subject: { gap: space.xs } });
