import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ListRow, Panel, space } from '@/components';
import { type OpenedFile, RereadingStatus, useRereading } from '@/src/components/shared';
import { factsOf, holdSheet, mappingFor, tallyHeld } from '@/src/libs/loadSheet';

import { HeldTable } from './HeldTable';
import { LoadSheetChooser } from './LoadSheetChooser';
import { LoadSheetEditor } from './LoadSheetEditor';

/** The attached load sheet, expected against found. Nothing for a file that has none. */
export function LoadSheetPanel({ file, label }: { file: OpenedFile; label?: string }) {
  const { loadSheet, record, options } = file;
  const rereading = useRereading(record.id);
  const [open, setOpen] = useState<'chooser' | 'editor'>();
  const sheets = { fileIds: [record.id], onClose: () => setOpen(undefined) };
  const rows = loadSheet ? holdSheet(loadSheet.expected, factsOf(file)) : [];
  const mapping = loadSheet && mappingFor(loadSheet.expected, options.mapping);
  return (
    <>
      {loadSheet && (
        <Panel label={label}>
          <ListRow
            title={loadSheet.name}
            detail={tallyHeld(rows)}
            action={
              <IconButton icon={Pencil} label={`Edit ${loadSheet.name}`} onPress={() => setOpen('editor')} />
            }
            onPress={() => setOpen('chooser')}
          />
          {rows.length > 0 && <HeldTable rows={rows} title="Expected" alarm="fail" />}
          {mapping && (
            <View style={styles.offer}>
              <RereadingStatus rereading={rereading}>
                <Button
                  variant="secondary"
                  label="Read at the sheet’s byte positions"
                  onPress={() => rereading.apply({ mapping })}
                />
              </RereadingStatus>
            </View>
          )}
        </Panel>
      )}
      {open === 'chooser' && <LoadSheetChooser {...sheets} />}
      {open === 'editor' && loadSheet && <LoadSheetEditor sheet={loadSheet} {...sheets} />}
    </>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.sm, padding: space.md } });
