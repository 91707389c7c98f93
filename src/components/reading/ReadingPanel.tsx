import { StyleSheet, View } from 'react-native';

import { KeyValue, Panel, space, Text } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { describeReadOptions } from '@/src/libs/analysis';

import { ReadAsButton } from './ReadAsButton';

/** What the user chose and what was inferred, with the way to overrule it. */
export function ReadingPanel({ file }: { file: OpenedFile }) {
  const chosen = describeReadOptions(file);
  const { notes } = file.segy.layout;
  return (
    <Panel label="How this file was read">
      {chosen.map((row) => (
        <KeyValue key={row.label} {...row} />
      ))}
      <View key="inferred" style={styles.inferred}>
        {notes.map((note) => (
          <Text key={note}>{note}</Text>
        ))}
        {notes.length + chosen.length === 0 && <Text color="inkMuted">As its headers say.</Text>}
        <ReadAsButton file={file} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ inferred: { padding: space.lg, gap: space.md } });
