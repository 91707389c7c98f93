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
import { type OpenedFile, WithFile } from '@/src/components/shared';
import { formatTraceCount } from '@/src/libs/report';
import { isInventoryTruncated } from '@/src/libs/segy';
import { countOf, formatCount } from '@/src/utils/formatNumber';
import { readNumber } from '@/src/utils/readNumber';

import { inventoryColumns } from './inventoryColumns';
import { EVERY_INLINE, INLINE_BOUND, useInlineFilter } from './useInlineFilter';

function describeRows({ segy, inventory, analysis }: OpenedFile, matching?: number): string {
  const { inline, crossline, coordinates } = analysis.survey.possiblyUnassigned;
  const doubted = [inline && 'inline', crossline && 'crossline', coordinates && 'X and Y'].filter(Boolean);
  const scanned = isInventoryTruncated(segy.layout)
    ? `the first ${countOf(inventory.count, 'trace')} of ${formatTraceCount(segy.layout)}`
    : countOf(inventory.count, 'trace');
  const shown = `Showing ${matching === undefined ? '' : `${formatCount(matching)} of `}${scanned}.`;
  return doubted.length > 0 ? `${shown} In revision 0, possibly unassigned: ${doubted.join(', ')}.` : shown;
}

function Inventory({ file }: { file: OpenedFile }) {
  const styles = useStyles();
  const { inventory, segy, record } = file;
  const table = useRef<DataTableHandle>(null);
  const { range, setRange, isReversed, traces } = useInlineFilter(inventory);
  const [soughtText, setSoughtText] = useState('');
  const [opened, setOpened] = useState<number | null>(null);
  const columns = useMemo(() => inventoryColumns(file), [file]);
  const traceAt = useCallback((row: number) => traces?.[row] ?? row, [traces]);
  const cell = useCallback(
    (row: number, column: number) => columns[column].text(traceAt(row)),
    [columns, traceAt],
  );
  const openRow = useCallback((row: number) => setOpened(traceAt(row)), [traceAt]);

  const soughtRule = { min: 1, max: segy.layout.traceCount, optional: true };
  const sought = (readNumber(soughtText, soughtRule).value ?? 0) - 1;
  const isBeyond = sought >= inventory.count;
  useEffect(() => table.current?.scrollToRow(traces ? 0 : Math.max(0, sought)), [sought, traces]);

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
            error={isReversed ? 'It is below the first inline.' : undefined}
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
            {describeRows(file, traces?.length)}{' '}
          </Text>
          <Button
            variant="secondary"
            icon={Columns3Cog}
            label="Byte Mapping"
            onPress={() => router.navigate(`/file/${record.id}/mapping`)}
          />
        </Row>
      </View>
      {traces?.length === 0 ? (
        <EmptyState title="No trace in that range">
          <Button variant="secondary" label="Clear the filter" onPress={() => setRange(EVERY_INLINE)} />
        </EmptyState>
      ) : (
        <DataTable
          ref={table}
          label="Trace inventory"
          columns={columns}
          rowCount={traces?.length ?? inventory.count}
          cell={cell}
          rowTone={(row) => (traceAt(row) === sought ? 'info' : undefined)}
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
