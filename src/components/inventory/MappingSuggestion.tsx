import { router } from 'expo-router';

import { Button, Row, useToast } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading } from '@/src/components/shared';

import { SuggestionPanel } from './SuggestionPanel';

/** Offers the suggested mapping, if there is one. It is only ever applied by a tap. */
export function MappingSuggestion({ file }: { file: OpenedFile }) {
  const toast = useToast();
  const rereading = useRereading(file.record.id);
  return (
    <SuggestionPanel file={file}>
      {(mapping) => (
        <RereadingStatus rereading={rereading}>
          <Row>
            <Button
              variant="secondary"
              label="Byte Mapping"
              onPress={() => router.navigate(`/file/${file.record.id}/mapping`)}
            />
            <Button
              grow
              label="Apply"
              onPress={() => rereading.apply({ mapping }, () => toast('Mapping saved'))}
            />
          </Row>
        </RereadingStatus>
      )}
    </SuggestionPanel>
  );
}
