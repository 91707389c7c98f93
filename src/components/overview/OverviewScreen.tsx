import { KeyValue, Notice, Panel, Screen, Text } from '@/components';
import { VerticalUnitOffer } from '@/src/components/display';
import { MappingSuggestion } from '@/src/components/inventory';
import { ExpectedLinks } from '@/src/components/loadSheet';
import { ReadingPanel } from '@/src/components/reading';
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { FileWork, ProbableRanges } from '@/src/components/work';
import { boundNotice, describeFile, DISCLAIMER } from '@/src/libs/report';

import { DetailLinks, DisplayLink, QcLink } from './FileLinks';
import { Heading } from './Heading';
import { Identity } from './Identity';

function Overview({ file }: { file: OpenedFile }) {
  const { record, segy, analysis } = file;
  const { survey } = analysis;
  return (
    <Screen>
      <Heading record={record} />
      <Panel>
        <Identity file={file} />
        <QcLink file={file} />
        <DisplayLink file={file} />
      </Panel>
      <DetailLinks file={file} />
      <FileWork file={file} />
      <ProbableRanges file={file} />
      {survey.isPartial && <Notice tone="warn" message={boundNotice(survey.traces)} />}
      <MappingSuggestion file={file} />
      <VerticalUnitOffer file={file} />
      <ExpectedLinks file={file} />
      <Panel label="Summary">
        {describeFile(segy.layout, survey).map((row) => (
          <KeyValue key={row.label} {...row} />
        ))}
      </Panel>
      <ReadingPanel file={file} />
      <Text variant="caption" color="inkMuted">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

export function OverviewScreen() {
  return <WithFile>{(file) => <Overview file={file} />}</WithFile>;
}
