import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Notice, Row, Screen, Text, TextField } from '@/components';
import { useServices } from '@/src/components/shared';
import { NOTE_MAX_LENGTH } from '@/src/libs/db';
import { fitEdit } from '@/src/utils/fitEdit';
import { countOf, formatCount } from '@/src/utils/formatNumber';

interface Props {
  fileId: string;
  fileName: string;
  initialText: string;
}

const LIMIT = formatCount(NOTE_MAX_LENGTH);

export function NoteEditor({ fileId, fileName, initialText }: Props) {
  const { notes } = useServices().library;
  const [{ text, leftOut }, setEdit] = useState({ text: initialText, leftOut: 0 });
  const [hasFailed, setHasFailed] = useState(() => notes.hasFailed(fileId));

  function save(latest: string): void {
    notes.save(fileId, latest).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }

  function change(typed: string): void {
    const fitted = fitEdit(text, typed, NOTE_MAX_LENGTH);
    setEdit({ text: fitted, leftOut: typed.length - fitted.length });
    save(fitted);
  }

  return (
    <Screen layout="column">
      {hasFailed && (
        <Notice
          tone="fail"
          title="The note is not saved"
          message="The device may be full. Your text is kept here: free some space and try again."
          action={{ label: 'Try again', onPress: () => save(text) }}
        />
      )}
      <TextField
        grow
        multiline
        hideLabel
        label="Note"
        placeholder="What you saw, and what to ask for. It goes into the report."
        value={text}
        onChangeText={change}
        error={
          leftOut > 0
            ? `A note holds ${LIMIT} characters, so the last ${countOf(leftOut, 'character')} of what you added did not fit.`
            : undefined
        }
      />
      <Row>
        <Text variant="caption" color="inkMuted" numberOfLines={1} style={styles.status}>
          {hasFailed ? fileName : `Saved as you type · ${fileName}`}
        </Text>
        <Text variant="monoSmall" color="inkMuted">{`${formatCount(text.length)} / ${LIMIT}`}</Text>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ status: { flex: 1 } });
