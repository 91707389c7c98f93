import { type ReactNode, useState } from 'react';

import { Button, NumberField, Row, SegmentedControl, Sheet } from '@/components';
import type { LayoutOverrides } from '@/src/libs/segy';

import { FormatChoice } from './FormatChoice';
import { type Draft, draftOf, readDraft, TYPED_RULES, type TypedOverride } from './overridesDraft';
import { PreviewOutcome, PreviewPicture } from './Preview';
import { type Previewer, usePreview } from './usePreview';

interface Props {
  initial: LayoutOverrides;
  /** Wrap it in `useCallback`. */
  preview: Previewer;
  onClose(): void;
  /** The main button. It is given the overrides once they are changed and the file is seen to open with them. */
  children(overrides: LayoutOverrides | undefined): ReactNode;
}

const DISCARD = { title: 'Discard your changes?', message: 'Nothing is read with these values.' };
const BYTE_ORDERS = [
  { value: undefined, label: 'Automatic' },
  { value: 'big', label: 'Big-endian' },
  { value: 'little', label: 'Little-endian' },
] as const;

const isSame = (a: Draft, b: Draft): boolean => JSON.stringify(a) === JSON.stringify(b);

/** Overrides what the headers say of a file's layout, under a live preview. */
export function ReadAsSheet({ initial, preview, onClose, children }: Props) {
  const [draft, setDraft] = useState(() => draftOf(initial));
  const { overrides, problems } = readDraft(draft);
  const previewed = usePreview(preview, overrides);
  const isChanged = !isSame(draft, draftOf(initial));
  const opens = Object.keys(problems).length === 0 && previewed.isCurrent && !previewed.failure;

  function typed(name: TypedOverride) {
    const inUse = previewed.result?.layout[name];
    const isFound = inUse && previewed.result?.layout.overrides[name] === undefined;
    return {
      rule: TYPED_RULES[name],
      value: draft[name],
      error: problems[name],
      placeholder: isFound ? `Auto: ${inUse}` : 'Auto',
      onChangeText: (text: string) => setDraft({ ...draft, [name]: text }),
    };
  }

  return (
    <Sheet
      open
      title="Read as…"
      onClose={onClose}
      unsaved={isChanged ? DISCARD : undefined}
      footer={
        <>
          <PreviewOutcome {...previewed} />
          {children(isChanged && opens ? overrides : undefined)}
        </>
      }
    >
      <PreviewPicture {...previewed} />
      <FormatChoice value={draft.formatCode} onChange={(formatCode) => setDraft({ ...draft, formatCode })} />
      <SegmentedControl
        label="Byte order"
        options={BYTE_ORDERS}
        value={draft.byteOrder}
        onChange={(byteOrder) => setDraft({ ...draft, byteOrder })}
      />
      <Row gap="md">
        <NumberField grow label="Samples per trace" {...typed('samplesPerTrace')} />
        <NumberField grow label="Interval (µs)" {...typed('sampleIntervalUs')} />
      </Row>
      <NumberField label="Bytes before the first trace" {...typed('firstTraceOffset')} />
      <Button
        variant="secondary"
        label="Back to automatic"
        disabled={isSame(draft, draftOf({}))}
        onPress={() => setDraft(draftOf({}))}
      />
    </Sheet>
  );
}
