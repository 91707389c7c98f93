import { router } from 'expo-router';
import Table from 'lucide-react-native/icons/table';

import { KeyValue, ListRow, Panel } from '@/components';
import type { OpenedFile } from '@/src/components/shared';
import { describeSurvey, listKeys } from '@/src/libs/geometry';
import { hasRecords } from '@/src/libs/inventory';
import { foldChart } from '@/src/libs/plot';

import { ChartRow } from './ChartRow';

const DOUBT = 'The line numbers are possibly unassigned: revision 0 leaves their bytes free.';

export function SurveyCard({ file: { record, analysis } }: { file: OpenedFile }) {
  const { survey } = analysis;
  const { kind, keys, numbering, possiblyUnassigned } = survey;
  const fold = kind === 'volume' || kind === 'gathers' ? numbering?.fold : undefined;
  const isDoubted = listKeys(keys).some(
    (key) => (key === 'inline' || key === 'crossline') && possiblyUnassigned[key],
  );
  return (
    <Panel label="Survey" note={numbering && isDoubted ? DOUBT : undefined}>
      {describeSurvey(survey).map((row) => (
        <KeyValue key={row.label} {...row} />
      ))}
      {fold && fold.min < fold.max && <ChartRow chart={foldChart(fold)} />}
      {hasRecords(survey) && (
        <ListRow
          icon={Table}
          title="Table of records"
          detail="Channels, source and offsets of each shot"
          onPress={() => router.navigate(`/file/${record.id}/records`)}
        />
      )}
    </Panel>
  );
}
