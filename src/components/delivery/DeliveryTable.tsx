import { max } from 'd3-array';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { type Column, DataTable, space, Text, type Tone } from '@/components';
import { type ColumnName, COLUMNS, type DeliveryRow, DIFFERS_KEY, markedCell } from '@/src/libs/delivery';
import { shortenMiddle } from '@/src/utils/shortenMiddle';

const FIGURES: ColumnName[] = ['interval', 'length', 'rms'];
/** Words take two lines beyond this. The names are kept narrower, since they stay in view. */
const MOST_CHARS = 26;
const NAME_CHARS = 14;

export function DeliveryTable({ rows }: { rows: DeliveryRow[] }) {
  const table = useMemo(() => {
    const textOf = (row: DeliveryRow, name: ColumnName): string =>
      name === 'name' ? shortenMiddle(row.name, 2 * NAME_CHARS - 2) : markedCell(row, name);
    return {
      columns: COLUMNS.map(({ name, title }): Column => {
        const longest = max(rows, (row) => textOf(row, name).length) ?? 0;
        return {
          title,
          words: !FIGURES.includes(name),
          chars: Math.min(longest, name === 'name' ? NAME_CHARS : MOST_CHARS),
        };
      }),
      cell: (row: number, column: number) => textOf(rows[row], COLUMNS[column].name),
      cellTone(row: number, column: number): Tone | undefined {
        const [{ verdict, differs }, { name }] = [rows[row], COLUMNS[column]];
        if (name === 'qc')
          return verdict.tone === 'warn' || verdict.tone === 'fail' ? verdict.tone : undefined;
        return differs.includes(name) ? 'warn' : undefined;
      },
      onRowPress: (row: number) => router.navigate(`/file/${rows[row].id}`),
    };
  }, [rows]);

  return (
    <>
      <DataTable pinsFirst label="The files" rowCount={rows.length} {...table} />
      <Text variant="caption" color="inkMuted" style={styles.key}>
        {DIFFERS_KEY}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ key: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
