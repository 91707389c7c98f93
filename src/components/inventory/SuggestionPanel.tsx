import type { ReactNode } from 'react';

import { Panel, Text } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import {
  type ByteMapping,
  isSameField,
  MAPPED_FIELD_NAMES,
  MAPPED_FIELDS,
  type MappedField,
  spellMapping,
} from '@/src/libs/segy';

interface Props {
  file: OpenedFile;
  /** The buttons, given the suggested mapping and the fields that it changes. */
  children(mapping: ByteMapping, changed: MappedField[]): ReactNode;
}

/** The suggested mapping with its reasons, if there is one. */
export function SuggestionPanel({ file, children }: Props) {
  const { suggestion } = file.analysis;
  if (!suggestion) return null;
  const { mapping, reasons } = suggestion;
  const changed = MAPPED_FIELDS.filter((name) => !isSameField(mapping[name], file.options.mapping[name]));
  return (
    <Panel padded label="Suggested mapping">
      <Text variant="strong">
        {changed.map((name) => `${MAPPED_FIELD_NAMES[name]} from ${spellMapping(mapping[name])}`).join('\n')}
      </Text>
      <Text variant="caption" color="inkMuted">
        {reasons.join(' ')}
      </Text>
      {children(mapping, changed)}
    </Panel>
  );
}
