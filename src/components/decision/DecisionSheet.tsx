import { useState } from 'react';

import { Button, Notice, Row, SegmentedControl, Sheet, TextField } from '@/components';
import { FailureNotice, useChangeSettings, useFilesQuery, useSettings } from '@/src/components/shared';
import type { FileRecord } from '@/src/libs/db';
import {
  againstAccepting,
  type Choice,
  CHOICES,
  type Decision,
  decisionOn,
  REVIEWER_MAX_LENGTH,
} from '@/src/libs/decision';
import { formatDate } from '@/src/utils/formatDate';
import { capitalise } from '@/src/utils/words';

import { useDecideMutation } from './decisionsApi';
import { Subject } from './Subject';

const OPTIONS = Object.entries(CHOICES).map(([value, { verb }]) => ({ value: value as Choice, label: verb }));
const DISCARD = { title: 'Discard this decision?', message: 'It has not been signed.' };

/** Signs, changes or withdraws the decision on one file or many. */
export function DecisionSheet({ fileIds, onClose }: { fileIds: string[]; onClose(): void }) {
  const { data: all = [] } = useFilesQuery();
  const files = all.filter(({ id }) => fileIds.includes(id));
  const remembered = useSettings().reviewer;
  const settings = useChangeSettings();
  const [decide, { error, isLoading }] = useDecideMutation();
  const [choice, setChoice] = useState<Choice>();
  const [name, setName] = useState(remembered);
  const [wasRefused, setWasRefused] = useState(false);
  const reviewer = name.trim();
  const against = choice === 'accept' && againstAccepting(files);

  async function save(decisionFor: (file: FileRecord) => Decision | null): Promise<void> {
    if (!(await decide(files.map((file) => [file.id, decisionFor(file)]))).error) onClose();
  }

  async function sign(): Promise<void> {
    setWasRefused(!reviewer);
    if (!choice || !reviewer) return;
    // A name that could not be remembered is only asked for again.
    void settings.change({ reviewer });
    const decidedAt = new Date().toISOString();
    await save((file) => decisionOn(file, { choice, reviewer, decidedAt }));
  }

  return (
    <Sheet
      open
      title="Decision"
      onClose={onClose}
      unsaved={choice || reviewer !== remembered ? DISCARD : undefined}
      footer={
        <Row>
          {files.some(({ decision }) => decision) && (
            <Button
              variant="secondary"
              label="Withdraw"
              disabled={isLoading}
              onPress={() => save(() => null)}
            />
          )}
          <Button grow label="Sign" disabled={!choice} busy={isLoading} onPress={sign} />
        </Row>
      }
    >
      <Subject files={files} />
      <SegmentedControl hideLabel label="Decision" options={OPTIONS} value={choice} onChange={setChoice} />
      {against && (
        <Notice
          tone="warn"
          message={`${capitalise(against)}. You can still accept, and the report will say so.`}
        />
      )}
      <TextField
        label="Reviewer"
        value={name}
        onChangeText={setName}
        maxLength={REVIEWER_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        error={wasRefused && !reviewer ? 'Enter your name.' : undefined}
        hint={`Dated ${formatDate(new Date().toISOString())}. The name is remembered.`}
      />
      <FailureNotice error={error} />
    </Sheet>
  );
}
