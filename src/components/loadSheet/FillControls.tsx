import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, Panel, Row, space, Text } from '@/components';
import { FailureNotice, useSettings } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import { type Draft, fillDraft } from '@/src/libs/loadSheet';
import { countOf } from '@/src/utils/formatNumber';

import { type FillSource, useReadExpectedMutation } from './loadSheetsApi';

interface Props {
  files: FileRecord[];
  /** The file whose text header is offered. */
  fileId?: string;
  draft: Draft;
  onFill(draft: Draft): void;
}

/** Fills a draft's empty fields from a text header, or from what a file is found to hold. */
export function FillControls({ files, fileId, draft, onFill }: Props) {
  const settings = useSettings();
  const [readExpected, reading] = useReadExpectedMutation();
  const [isPicking, setIsPicking] = useState(false);
  const [said, setSaid] = useState('Every value is optional. Filling keeps what is already typed.');
  // Typing goes on while a file is opened.
  const latest = useRef(draft);
  useEffect(() => void (latest.current = draft));
  const own = files.find(({ id }) => id === fileId);

  async function fill(source: FillSource, from: string): Promise<void> {
    setIsPicking(false);
    const { data } = await readExpected(source);
    if (!data) return;
    const { draft: next, filled } = fillDraft(latest.current, data);
    onFill(next);
    setSaid(
      filled > 0 ? `Filled in ${countOf(filled, 'value')} from ${from}.` : `Nothing to add from ${from}.`,
    );
  }

  return (
    <View style={styles.controls}>
      <Row>
        {own && (
          <Button
            grow
            variant="secondary"
            label="From text header"
            disabled={reading.isLoading}
            onPress={() =>
              fill(
                { fileId: own.id, encoding: own.textEncoding ?? settings.textEncoding },
                `the text header of ${own.name}`,
              )
            }
          />
        )}
        <Button
          grow
          variant="secondary"
          label={isPicking ? 'Hide the files' : 'From a file'}
          disabled={reading.isLoading || files.length === 0}
          onPress={() => setIsPicking(!isPicking)}
        />
      </Row>
      {isPicking && (
        <Panel>
          {files.map(({ id, name, summary }) => (
            <ListRow
              key={id}
              title={name}
              detail={summary.kind}
              chevron={false}
              onPress={() => fill({ fileId: id }, name)}
            />
          ))}
        </Panel>
      )}
      <FailureNotice error={reading.error} />
      <Text aria-live="polite" variant="caption" color="inkMuted">
        {said}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.sm } });
