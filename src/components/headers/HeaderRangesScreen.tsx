import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ListRow, Notice, Panel, Row, Screen, Sheet, Text } from '@/components';
import { ChartView } from '@/src/components/plot';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import { formatTraceCount } from '@/src/libs/analysis';
import { headerChart } from '@/src/libs/plot';
import { boundNotice } from '@/src/libs/report';
import { byteRange, type HeaderRange, headerRanges } from '@/src/libs/segy';
import { countOf, formatValue } from '@/src/utils/formatNumber';

import { MappedMark } from './MappedMark';

function Figure({ name, value }: { name: string; value: number }) {
  return (
    <Row style={styles.fill}>
      <Text variant="caption" color="inkMuted">
        {name}
      </Text>
      <Text variant="monoSmall" align="right" style={styles.fill}>
        {formatValue(value)}
      </Text>
    </Row>
  );
}

function Figures({ range: { min, max, first, last } }: { range: HeaderRange }) {
  if (min === max) return <Figure name="In every trace" value={min} />;
  return (
    <View>
      <Row gap="lg">
        <Figure name="Min" value={min} />
        <Figure name="Max" value={max} />
      </Row>
      <Row gap="lg">
        <Figure name="First" value={first} />
        <Figure name="Last" value={last} />
      </Row>
    </View>
  );
}

function HeaderRanges({ file: { segy, inventory, options, analysis } }: { file: OpenedFile }) {
  const { mapping } = options;
  const [plotted, setPlotted] = useState<HeaderRange>();
  const task = useTask(
    useCallback((job) => headerRanges(segy, mapping, inventory.count, job), [segy, mapping, inventory]),
  );
  const traces = countOf(inventory.count, 'trace');
  if (!task.result)
    return <TaskPending title={`Reading ${countOf(inventory.count, 'trace header')}`} task={task} />;
  if (task.result.length === 0) {
    const message =
      inventory.count === 0 ? 'The file holds no traces.' : `Every byte is zero in the headers of ${traces}.`;
    return <EmptyState title="No field is in use" message={message} />;
  }

  const { isPartial } = analysis.survey;
  const groups = [
    { label: 'Changing fields', ranges: task.result.filter(({ min, max }) => min !== max) },
    { label: 'Constant fields', ranges: task.result.filter(({ min, max }) => min === max) },
  ];
  const titleOf = ({ field }: HeaderRange): string => `${field.name}, ${byteRange(field)}`;
  const detailOf = (range: HeaderRange) => (
    <View>
      {range.field.mappedAs && <MappedMark mapping={mapping} field={range.field.mappedAs} />}
      <Figures range={range} />
    </View>
  );
  return (
    <>
      <Text variant="caption" color="inkMuted">
        {`Raw values over ${isPartial ? `the first ${traces} of ${formatTraceCount(segy.layout)}` : traces}, for each field that is mapped or not zero throughout. Tap one to plot it.`}
      </Text>
      {isPartial && <Notice tone="warn" message={boundNotice(inventory.count)} />}
      {groups.map(
        ({ label, ranges }) =>
          ranges.length > 0 && (
            <Panel key={label} label={label}>
              {ranges.map((range) => (
                <ListRow
                  key={`${range.field.start} ${range.field.mappedAs}`}
                  title={titleOf(range)}
                  detail={detailOf(range)}
                  onPress={() => setPlotted(range)}
                />
              ))}
            </Panel>
          ),
      )}
      {plotted && (
        <Sheet open title={titleOf(plotted)} onClose={() => setPlotted(undefined)}>
          <ChartView chart={headerChart(plotted, inventory.count)} />
          {detailOf(plotted)}
        </Sheet>
      )}
    </>
  );
}

export function HeaderRangesScreen() {
  return (
    <WithFile>
      {(file) => (
        <Screen>
          <HeaderRanges file={file} />
        </Screen>
      )}
    </WithFile>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
