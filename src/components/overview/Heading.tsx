import prettyBytes from 'pretty-bytes';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Panel, Row, Text } from '@/components';
import { DecisionRow, DecisionSheet } from '@/src/components/decision';
import type { FileRecord } from '@/src/libs/db';
import { formatDate } from '@/src/utils/formatDate';

/** The file's name, and the reviewer's decision, which takes a row only once it is made. */
export function Heading({ record }: { record: FileRecord }) {
  const [isDeciding, setIsDeciding] = useState(false);
  const decide = (): void => setIsDeciding(true);
  return (
    <>
      <Row gap="md">
        <View style={styles.fill}>
          <Text selectable role="heading" variant="heading">
            {record.name}
          </Text>
          <Text variant="caption" color="inkMuted">
            {`${prettyBytes(record.sizeBytes)} · imported ${formatDate(record.importedAt)}`}
          </Text>
        </View>
        {!record.decision && <Button variant="secondary" label="Decide" onPress={decide} />}
      </Row>
      {record.decision && (
        <Panel>
          <DecisionRow record={record} onPress={decide} />
        </Panel>
      )}
      {isDeciding && <DecisionSheet fileIds={[record.id]} onClose={() => setIsDeciding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
