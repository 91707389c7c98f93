import prettyBytes from 'pretty-bytes';
import { View } from 'react-native';

import { KeyValue, Notice, Panel, Screen, Text } from '@/components';
import { MappingSuggestion } from '@/src/components/inventory';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { FileWork } from '@/src/components/work';
import { describeRanges } from '@/src/libs/geometry';
import { boundNotice, describeFile, DISCLAIMER } from '@/src/libs/report';
import { formatDate } from '@/src/utils/formatDate';

import { DetailLinks, ReviewLinks } from './FileLinks';

function Overview({ file }: { file: OpenedFile }) {
  const { record, segy, analysis } = file;
  const { survey } = analysis;
  const { isPartial, keys, possiblyUnassigned } = survey;
  const doubts = keys?.rows === 'inline' ? [possiblyUnassigned.inline, possiblyUnassigned.crossline] : [];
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
      <FileWork file={file} />
      {isPartial && <Notice tone="warn" message={boundNotice(survey.traces)} />}
      <Panel label="Summary">
        {describeFile(segy.layout, survey).map((row) => (
          <KeyValue key={row.label} {...row} />
        ))}
        {describeRanges(survey).map(({ label, value }, axis) => (
          <KeyValue
            key={label}
            label={label}
            value={value}
            note={doubts[axis] ? 'Possibly unassigned in revision 0' : undefined}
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
