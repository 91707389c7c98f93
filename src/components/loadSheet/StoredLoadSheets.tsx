import { useState } from 'react';

import { ListRow, Panel } from '@/components';
import type { LoadSheet } from '@/src/libs/loadSheet';

import { LoadSheetEditor } from './LoadSheetEditor';
import { useLoadSheetsQuery } from './loadSheetsApi';

/** For Settings, so that a sheet can be edited or deleted when its files are gone. Nothing while there are none. */
export function StoredLoadSheets() {
  const { data: sheets = [] } = useLoadSheetsQuery();
  const [edited, setEdited] = useState<LoadSheet>();
  return (
    <>
      {sheets.length > 0 && (
        <Panel
          label="Load sheets"
          note="They stay when their files are deleted. Tap one to edit or delete it."
        >
          {sheets.map((sheet) => (
            <ListRow key={sheet.id} title={sheet.name} onPress={() => setEdited(sheet)} />
          ))}
        </Panel>
      )}
      {edited && <LoadSheetEditor sheet={edited} fileIds={[]} onClose={() => setEdited(undefined)} />}
    </>
  );
}
