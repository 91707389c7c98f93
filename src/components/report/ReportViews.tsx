import { Stack } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { Button, IconButton, ListRow, Panel, Row, Sheet, space, Text } from '@/components';
import { failureIn, FailureNotice } from '@/src/components/shared';

import { useRemoveViewMutation, useViewsQuery } from './viewsApi';

/** A button in the header, which lists the views that were added to a report and removes them. */
export function ReportViews({ fileId, onRemoved }: { fileId: string; onRemoved(): void }) {
  const [isOpen, setOpen] = useState(false);
  const [doomed, setDoomed] = useState<string>();
  const { data: views = [], error } = useViewsQuery(fileId);
  const [remove, removal] = useRemoveViewMutation();
  const failure = failureIn(error ?? removal.error);

  function close(): void {
    setOpen(false);
    setDoomed(undefined);
  }

  return (
    <>
      <Stack.Screen
        options={{
          headerRight: () => <IconButton icon={Images} label="Added views" onPress={() => setOpen(true)} />,
        }}
      />
      <Sheet open={isOpen} title="Added views" onClose={close}>
        {failure && <FailureNotice error={failure} />}
        {views.map(({ id, number, caption }) => (
          <Panel key={id}>
            <ListRow
              title={`View ${number}`}
              detail={caption.slice(1).join(' · ')}
              action={
                <IconButton
                  icon={Trash}
                  color="fail"
                  label={`Remove view ${number}`}
                  onPress={() => setDoomed(id)}
                />
              }
            />
            {id === doomed && (
              <Row style={{ padding: space.md }}>
                <Button grow variant="secondary" label="Keep" onPress={() => setDoomed(undefined)} />
                <Button
                  grow
                  variant="danger"
                  label="Remove"
                  busy={removal.isLoading}
                  onPress={() => remove({ fileId, id }).then(onRemoved)}
                />
              </Row>
            )}
          </Panel>
        ))}
        <Text variant="caption" color="inkMuted">
          To add a view, zoom to it in the Display, press the export button and choose “Add this view to the
          report”.
        </Text>
      </Sheet>
    </>
  );
}
