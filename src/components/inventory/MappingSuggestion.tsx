import { router } from 'expo-router';

import { Button, Panel, Row, Text, useToast } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { describeMapping, isSameField, MAPPED_FIELD_NAMES, MAPPED_FIELDS } from '@/src/libs/segy';

import { RemapStatus } from './RemapStatus';
import { useRemap } from './useRemap';

interface Props {
  file: OpenedFile;
  /** For the Byte Mapping sheet, which needs no button to itself and closes once this is applied. */
  onApplied?(): void;
}

/** The suggested mapping with its reasons, if there is one. It is only ever applied by a tap. */
export function MappingSuggestion({ file, onApplied }: Props) {
  const toast = useToast();
  const remap = useRemap(file.record.id);
  const { suggestion } = file.analysis;
  if (!suggestion) return null;

  const changes = MAPPED_FIELDS.filter((name) => !isSameField(suggestion.mapping[name], file.mapping[name]));
  const apply = (): Promise<void> =>
    remap.apply(suggestion.mapping, () => {
      toast('Mapping saved');
      onApplied?.();
    });
  return (
    <Panel padded label="Suggested mapping">
      <Text variant="mono">
        {changes
          .map((name) => `${MAPPED_FIELD_NAMES[name]}\u00a0${describeMapping(suggestion.mapping[name])}`)
          .join(', ')}
      </Text>
      <Text variant="caption" color="inkMuted">
        {suggestion.reasons.join(' ')}
      </Text>
      <RemapStatus remap={remap}>
        <Row>
          {!onApplied && (
            <Button
              variant="secondary"
              label="Byte Mapping"
              onPress={() => router.navigate(`/file/${file.record.id}/mapping`)}
            />
          )}
          <Button grow label="Apply" onPress={apply} />
        </Row>
      </RemapStatus>
    </Panel>
  );
}
