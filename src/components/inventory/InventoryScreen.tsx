import { router, Stack } from 'expo-router';
import Columns3Cog from 'lucide-react-native/icons/columns-3-cog';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  DataTable,
  type DataTableHandle,
  EmptyState,
  makeStyles,
  Notice,
  NumberField,
  Row,
  Screen,
  space,
  Text,
} from '@/components';
import { TraceHeaderSheet } from '@/src/components/headers';
import { InventoryExport } from '@/src/components/report';
import { type OpenedFile, TaskPending, WithFile } from '@/src/components/shared';
import { formatTraceCount } from '@/src/libs/analysis';
import { countOf, formatCount } from '@/src/utils/formatNumber';
import { readNumber } from '@/src/utils/readNumber';

import { inventoryColumns } from './inventoryColumns';
import { EVERY_INLINE, INLINE_BOUND, useInlineFilter } from './useInlineFilter';
import { PAGE_ROWS, useInventoryPage } from './useInventoryPage';

function describeRows({ segy, inventory, analysis }: OpenedFile, matching: number | null): string {
  const { inline, crossline, coordinates } = analysis.survey.possiblyUnassigned;
  const doubted = [inline && 'inline', crossline && 'crossline', coordinates && 'X and Y'].filter(Boolean);
  const scanned = analysis.survey.isPartial
    ? `the first ${countOf(inventory.count, 'trace')} of ${formatTraceCount(segy.layout)}`
    : countOf(inventory.count, 'trace');
  const shown = `Showing ${matching === null ? '' : `${formatCount(matching)} of `}${scanned}.`;
  return doubted.length > 0 ? `${shown} In revision 0, possibly unassigned: ${doubted.join(', ')}.` : shown;
}

function Inventory({ file }: { file: OpenedFile }) {
  const styles = useStyles();
  const { inventory, segy, record } = file;
  const table = useRef<DataTableHandle>(null);
  const { survey } = file.analysis;
  const { range, setRange, bounds } = useInlineFilter();
  const [soughtText, setSoughtText] = useState('');
  const [opened, setOpened] = useState<number | null>(null);
  const soughtRule = { min: 1, max: segy.layout.traceCount, optional: true };
  const sought = (readNumber(soughtText, soughtRule).value ?? 0) - 1;
  const isBeyond = sought >= inventory.count;
  const reached = Math.max(0, Math.min(sought, inventory.count - 1));

  const [page, task] = useInventoryPage(file, bounds, reached - (reached % PAGE_ROWS));
  const columns = useMemo(() => (page ? inventoryColumns(page, survey) : []), [page, survey]);
  const cell = useCallback((row: number, column: number) => columns[column].text(row), [columns]);
  const openRow = useCallback((row: number) => setOpened(page!.traces[row]), [page]);
  useEffect(
    () => table.current?.scrollToRow(page?.matching === null ? reached % PAGE_ROWS : 0),
    [reached, page],
  );

  const filterBy = (change: Partial<typeof range>): void => {
    setSoughtText('');
    setRange({ ...range, ...change });
  };
  return (
    <Screen layout="fill">
      <Stack.Screen options={{ headerRight: () => <InventoryExport file={file} /> }} />
      <View style={styles.tools}>
        <Row>
          <NumberField
            grow
            label="Inline from"
            rule={INLINE_BOUND}
            value={range.from}
            onChangeText={(from) => filterBy({ from })}
          />
          <NumberField
            grow
            label="Inline to"
            rule={INLINE_BOUND}
            value={range.to}
            error={bounds.from > bounds.to ? 'It is below the first inline.' : undefined}
            onChangeText={(to) => filterBy({ to })}
          />
          <NumberField
            grow
            label="Go to trace"
            rule={soughtRule}
            returnKeyType="go"
            value={soughtText}
            onChangeText={(text) => {
              setRange(EVERY_INLINE);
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
            {describeRows(file, page?.matching ?? null)}
          </Text>
          <Button
            variant="secondary"
            icon={Columns3Cog}
            label="Byte Mapping"
            onPress={() => router.navigate(`/file/${record.id}/mapping`)}
          />
        </Row>
      </View>
      {!page || task.failure ? (
        <TaskPending title="Reading the inventory" task={task} />
      ) : page.matching === 0 ? (
        <EmptyState title="No trace in that range">
          <Button variant="secondary" label="Clear the filter" onPress={() => setRange(EVERY_INLINE)} />
        </EmptyState>
      ) : (
        <DataTable
          ref={table}
          label="Trace inventory"
          columns={columns}
          rowCount={page.traces.length}
          cell={cell}
          rowTone={(row) => (page.traces[row] === sought ? 'info' : undefined)}
          onRowPress={openRow}
        />
      )}
      <TraceHeaderSheet file={file} trace={opened} onClose={() => setOpened(null)} />
    </Screen>
  );
}

export function InventoryScreen() {
  return (
    <WithFile>
      {(file) =>
        file.inventory.count > 0 ? (
          <Inventory file={file} />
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
