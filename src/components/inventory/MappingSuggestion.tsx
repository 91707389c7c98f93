import { router } from 'expo-router';

import { Button, Row, useToast } from '@/components';
import type { OpenedFile } from '@/src/components/shared';

import { RemapStatus } from './RemapStatus';
import { SuggestionPanel } from './SuggestionPanel';
import { useRemap } from './useRemap';

/** Offers the suggested mapping, if there is one. It is only ever applied by a tap. */
export function MappingSuggestion({ file }: { file: OpenedFile }) {
  const toast = useToast();
  const remap = useRemap(file.record.id);
  return (
    <SuggestionPanel file={file}>
      {(mapping) => (
        <RemapStatus remap={remap}>
          <Row>
            <Button
              variant="secondary"
              label="Byte Mapping"
              onPress={() => router.navigate(`/file/${file.record.id}/mapping`)}
            />
            <Button grow label="Apply" onPress={() => remap.apply(mapping, () => toast('Mapping saved'))} />
          </Row>
        </RemapStatus>
      )}
    </SuggestionPanel>
  );
}
