import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { Animated, FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DataTableHead, DataTableRow, type Column } from './DataTableRow';
import { touchTarget } from './theme';
import type { Tone } from './tones';
import { useColumnWidths } from './useColumnWidths';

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
  cellTone?(row: number, column: number): Tone | undefined;
  /** Keeps the first column in view while the others scroll sideways. */
  pinsFirst?: boolean;
  onRowPress?(row: number): void;
  /** Told the topmost row as the table scrolls, for rows that are loaded on demand. */
  onTopRow?(row: number): void;
  ref?: Ref<DataTableHandle>;
}

/** A virtualised table that fills its parent, which must have a height: not a scrolling screen or sheet. */
export function DataTable(props: Props) {
  const { label, columns, rowCount, cell, rowTone, cellTone, pinsFirst, onRowPress, onTopRow, ref } = props;
  const list = useRef<FlatList<undefined>>(null);
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const height = Math.ceil(touchTarget * Math.max(1, fontScale));
  const [room, setRoom] = useState(windowWidth);
  const { sized, width, widen } = useColumnWidths(columns, room);
  const rows = useMemo<ArrayLike<undefined>>(() => ({ length: rowCount }), [rowCount]);
  const [scrolled] = useState(() => new Animated.Value(0));
  const pin = pinsFirst ? scrolled : undefined;

  useImperativeHandle(ref, () => ({
    scrollToRow: (row) => list.current?.scrollToOffset({ offset: row * height, animated: false }),
  }));

  return (
    <Animated.ScrollView
      horizontal
      scrollEventThrottle={1}
      onScroll={
        pin &&
        Animated.event([{ nativeEvent: { contentOffset: { x: pin } } }], {
          useNativeDriver: Platform.OS !== 'web',
        })
      }
      bounces={false}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={styles.grow}
    >
      <View aria-label={label} style={[styles.grow, { width }]}>
        <DataTableHead columns={sized} pin={pin} />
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
              cellTone={cellTone}
              pin={pin}
              onPress={onRowPress}
              onOverflow={widen}
            />
          )}
          onScroll={({ nativeEvent }) =>
            onTopRow?.(Math.max(0, Math.floor(nativeEvent.contentOffset.y / height)))
          }
          initialNumToRender={20}
          maxToRenderPerBatch={20}
          windowSize={5}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
