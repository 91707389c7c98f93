import prettyBytes from 'pretty-bytes';
import { View } from 'react-native';

import { KeyValue, Notice, Panel, Screen, Text } from '@/components';
import { MappingSuggestion } from '@/src/components/inventory';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { formatLineRange } from '@/src/libs/geometry';
import { BOUND_NOTICE, describeFile, DISCLAIMER } from '@/src/libs/report';
import { formatDate } from '@/src/utils/formatDate';

import { DetailLinks, ReviewLinks } from './FileLinks';

function Overview({ file }: { file: OpenedFile }) {
  const { record, segy, analysis } = file;
  const { numbering, possiblyUnassigned, isPartial } = analysis.survey;
  const lines = numbering && [
    { label: 'Inlines', range: numbering.inlines, isDoubtful: possiblyUnassigned.inline },
    { label: 'Crosslines', range: numbering.crosslines, isDoubtful: possiblyUnassigned.crossline },
  ];

  return (
    <Screen>
      <View>
        <Text selectable role="heading" variant="heading">
          {record.name}
        </Text>
        <Text variant="caption" color="inkMuted">
          {`${prettyBytes(record.sizeBytes)} · imported ${formatDate(record.importedAt)}`}
        </Text>
      </View>
      <ReviewLinks file={file} />
      {isPartial && <Notice tone="warn" message={BOUND_NOTICE} />}
      <Panel label="Summary">
        {describeFile(segy.layout).map((row) => (
          <KeyValue key={row.label} {...row} />
        ))}
        {lines?.map(({ label, range, isDoubtful }) => (
          <KeyValue
            key={label}
            label={label}
            value={formatLineRange(range, isPartial)}
            note={isDoubtful ? 'Possibly unassigned in revision 0' : undefined}
          />
        ))}
      </Panel>
      {segy.layout.notes.length > 0 && (
        <Panel padded label="How this file was read">
          {segy.layout.notes.map((note) => (
            <Text key={note}>{note}</Text>
          ))}
        </Panel>
      )}
      <MappingSuggestion file={file} />
      <DetailLinks file={file} />
      <Text variant="caption" color="inkMuted">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

export function OverviewScreen() {
  return <WithFile>{(file) => <Overview file={file} />}</WithFile>;
}
