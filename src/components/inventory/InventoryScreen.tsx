import { router, Stack } from 'expo-router';
import Columns3Cog from 'lucide-react-native/icons/columns-3-cog';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  makeStyles,
  Notice,
  NumberField,
  Row,
  Screen,
  SegmentedControl,
  space,
  Text,
} from '@/components';
import { TraceHeaderSheet } from '@/src/components/headers';
import { InventoryExport } from '@/src/components/report';
import { type OpenedFile, TaskPending, useTask, WithFile } from '@/src/components/shared';
import { formatTraceCount } from '@/src/libs/analysis';
import { type Field, type KindFields, kindFields } from '@/src/libs/inventory';
import { countOf, formatCount } from '@/src/utils/formatNumber';
import { readNumber } from '@/src/utils/readNumber';

import { isDoubted } from './inventoryColumns';
import { InventoryTable } from './InventoryTable';
import { useLatest } from './useLatest';
import { useTraceFilter } from './useTraceFilter';

const DOUBTED_NAMES: Record<string, string> = { inline: 'inline', crossline: 'crossline', x: 'X and Y' };

function describeRows(
  { segy, inventory, analysis: { survey } }: OpenedFile,
  fields: Field[],
  matching?: number,
): string {
  const doubted = fields.flatMap(({ column }) => (isDoubted(column, survey) && DOUBTED_NAMES[column]) || []);
  const scanned = survey.isPartial
    ? `the first ${countOf(inventory.count, 'trace')} of ${formatTraceCount(segy.layout)}`
    : countOf(inventory.count, 'trace');
  const shown = `Showing ${matching === undefined ? '' : `${formatCount(matching)} of `}${scanned}.`;
  return doubted.length > 0 ? `${shown} In revision 0, possibly unassigned: ${doubted.join(', ')}.` : shown;
}

function Inventory({ file, fields: { shown, filters } }: { file: OpenedFile; fields: KindFields }) {
  const styles = useStyles();
  const { inventory, segy, record } = file;
  const filter = useTraceFilter(inventory, filters);
  const { list } = filter;
  const [soughtText, setSoughtText] = useState('');
  const [opened, setOpened] = useState<number | null>(null);
  const soughtRule = { min: 1, max: segy.layout.traceCount, optional: true };
  const sought = (readNumber(soughtText, soughtRule).value ?? 0) - 1;
  const isBeyond = sought >= inventory.count;

  const filterBy: typeof filter.change = (change) => {
    setSoughtText('');
    filter.change(change);
  };
  return (
    <Screen layout="fill">
      <Stack.Screen options={{ headerRight: () => <InventoryExport file={file} /> }} />
      <View style={styles.tools}>
        {filters.length > 1 && (
          <SegmentedControl
            hideLabel
            label="Filter by"
            options={filters.map(({ column, title }) => ({ value: column, label: title }))}
            value={filter.field.column}
            onChange={(by) => filterBy({ by, from: '', to: '' })}
          />
        )}
        <Row>
          <NumberField
            grow
            label={`${filter.field.title} from`}
            rule={filter.rule}
            value={filter.from}
            onChangeText={(from) => filterBy({ from })}
          />
          <NumberField
            grow
            label={`${filter.field.title} to`}
            rule={filter.rule}
            value={filter.to}
            error={filter.isBackwards ? 'It is below the start of the range.' : undefined}
            onChangeText={(to) => filterBy({ to })}
          />
          <NumberField
            grow
            label="Go to trace"
            rule={soughtRule}
            returnKeyType="go"
            value={soughtText}
            onChangeText={(text) => {
              filter.clear();
              setSoughtText(text);
            }}
            onSubmitEditing={() => isBeyond && setOpened(sought)}
          />
        </Row>
        {isBeyond && (
          <Notice
            message="That trace is beyond the inventory, so it has no row."
            action={{ label: `Open trace ${formatCount(sought + 1)}`, onPress: () => setOpened(sought) }}
          />
        )}
        <Row>
          <Text variant="caption" color="inkMuted" style={styles.fill}>
            {describeRows(file, shown, filter.isSet ? list?.count : undefined)}
          </Text>
          <Button
            variant="secondary"
            icon={Columns3Cog}
            label="Byte Mapping"
            onPress={() => router.navigate(`/file/${record.id}/mapping`)}
          />
        </Row>
      </View>
      {!list ? (
        <TaskPending title="Finding the traces" task={filter.task} />
      ) : list.count === 0 ? (
        <EmptyState title="No trace in that range">
          <Button variant="secondary" label="Clear the filter" onPress={filter.clear} />
        </EmptyState>
      ) : (
        <InventoryTable
          key={filter.key}
          file={file}
          fields={shown}
          list={list}
          sought={sought}
          onOpen={setOpened}
        />
      )}
      <TraceHeaderSheet file={file} trace={opened} onClose={() => setOpened(null)} />
    </Screen>
  );
}

function WithFields({ file }: { file: OpenedFile }) {
  const { inventory, analysis } = file;
  const task = useTask(useCallback(() => kindFields(inventory, analysis.survey), [inventory, analysis]));
  const fields = useLatest(task.result);
  if (fields && !task.failure) return <Inventory file={file} fields={fields} />;
  return (
    <Screen>
      <TaskPending title="Reading the inventory" task={task} />
    </Screen>
  );
}

export function InventoryScreen() {
  return (
    <WithFile>
      {(file) =>
        file.inventory.count > 0 ? (
          <WithFields file={file} />
        ) : (
          <Screen>
            <EmptyState title="No traces" message="The file holds its headers and nothing more." />
          </Screen>
        )
      }
    </WithFile>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tools: { gap: space.sm, padding: space.md, backgroundColor: colors.surface },
  fill: { flex: 1 },
}));
