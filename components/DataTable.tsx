import { useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { cellPadding, DataTableHead, DataTableRow, rowPadding, type Column } from './DataTableRow';
import { monoAdvance, touchTarget, typography } from './theme';
import type { Tone } from './tones';

export interface DataTableHandle {
  /** Brings a row to the top, or as near as the table's end allows. */
  scrollToRow(row: number): void;
}

interface Props {
  /** What a screen reader calls the table. */
  label: string;
  columns: Column[];
  rowCount: number;
  /** Asked only for the rows in view. Keep it, `columns` and `onRowPress` stable, and rows are not redrawn. */
  cell(row: number, column: number): string;
  rowTone?(row: number): Tone | undefined;
  onRowPress?(row: number): void;
  ref?: Ref<DataTableHandle>;
}

/** A title wraps between its words, so a column is as wide as the longest, with room for capitals. */
function charsOf({ title, chars }: Column): number {
  return Math.max(chars, ...title.split(' ').map((word) => Math.max(5, word.length)));
}

/** A virtualised table that fills its parent, which must have a height: not a scrolling screen or sheet. */
export function DataTable({ label, columns, rowCount, cell, rowTone, onRowPress, ref }: Props) {
  const list = useRef<FlatList<undefined>>(null);
  const { fontScale } = useWindowDimensions();
  const height = Math.ceil(touchTarget * Math.max(1, fontScale));
  const charWidth = typography.monoSmall.fontSize * monoAdvance * fontScale;
  const sized = useMemo(
    () =>
      columns.map((column) => ({
        ...column,
        width: Math.ceil(charsOf(column) * charWidth) + 2 * cellPadding + 1,
      })),
    [columns, charWidth],
  );
  const width = sized.reduce((sum, column) => sum + column.width, 2 * rowPadding);
  const rows = useMemo<ArrayLike<undefined>>(() => ({ length: rowCount }), [rowCount]);

  useImperativeHandle(ref, () => ({
    scrollToRow: (row) => list.current?.scrollToOffset({ offset: row * height, animated: false }),
  }));

  return (
    <ScrollView
      horizontal
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.grow}
    >
      <View aria-label={label} style={[styles.grow, { width }]}>
        <DataTableHead columns={sized} />
        <FlatList
          ref={list}
          data={rows}
          keyExtractor={(_, row) => String(row)}
          getItemLayout={(_, index) => ({ index, length: height, offset: index * height })}
          renderItem={({ index }) => (
            <DataTableRow
              row={index}
              height={height}
              columns={sized}
              cell={cell}
              tone={rowTone?.(index)}
              onPress={onRowPress}
            />
          )}
          initialNumToRender={20}
          maxToRenderPerBatch={20}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
