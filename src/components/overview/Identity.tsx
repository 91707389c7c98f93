import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, space, Text } from '@/components';
import { KindSheet } from '@/src/components/reading';
import type { OpenedFile } from '@/src/components/shared';
import { formatTraceCount } from '@/src/libs/analysis';
import { describeRanges, kindName } from '@/src/libs/geometry';

import { Thumbnail } from './Thumbnail';

/** What the file is: its picture, its kind with the reason, and the ranges that a load sheet gives. */
export function Identity({ file }: { file: OpenedFile }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const { survey } = file.analysis;
  const { inline, crossline } = survey.possiblyUnassigned;
  const isDoubted = survey.keys?.rows === 'inline' && (inline || crossline);
  const figures = [...describeRanges(survey), { label: 'Traces', value: formatTraceCount(file.segy.layout) }];
  return (
    <View style={styles.card}>
      <Row gap="md" style={styles.top}>
        <Thumbnail file={file} />
        <View style={styles.fill}>
          <Row style={styles.kind}>
            <Text role="heading" variant="heading" style={styles.fill}>
              {kindName(survey)}
            </Text>
            <IconButton icon={Pencil} label="Change the kind of data" onPress={() => setIsChoosing(true)} />
          </Row>
          {figures.map(({ label, value }) => (
            <Row key={label} accessible wrap style={styles.figure}>
              <Text variant="caption" color="inkMuted">
                {label}
              </Text>
              <Text variant="monoSmall" align="right" style={styles.value}>
                {value}
              </Text>
            </Row>
          ))}
        </View>
      </Row>
      <Text variant="caption" color="inkMuted">
        {survey.kindReason}
        {isDoubted && ' The line numbers are possibly unassigned in revision 0.'}
      </Text>
      {isChoosing && <KindSheet file={file} onClose={() => setIsChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  top: { alignItems: 'flex-start' },
  fill: { flex: 1 },
  kind: { marginRight: -space.md, marginTop: -space.xs },
  figure: { rowGap: 0, paddingVertical: 2 },
  value: { flexGrow: 1, flexShrink: 1 },
});
