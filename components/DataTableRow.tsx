import { memo, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, space, useTheme } from './theme';
import { tones, type Tone } from './tones';
import { Touchable } from './Touchable';

export interface Column {
  title: string;
  /** Takes the title's place where the table is too wide for its screen. */
  shortTitle?: string;
  /** The characters that a cell is expected to hold. A longer figure widens its column as it comes into view. */
  chars: number;
  /** Words are left-aligned in the text face. Anything else is a figure: monospace and right-aligned. */
  words?: boolean;
  muted?: boolean;
}

export type SizedColumn = Column & { heading: string; width: number };

export const cellPadding = 6;
export const rowPadding = space.lg - cellPadding;

interface Props {
  row: number;
  height: number;
  columns: SizedColumn[];
  cell(row: number, column: number): string;
  tone?: Tone;
  onPress?(row: number): void;
  onOverflow(column: number, chars: number): void;
}

function cellLayout({ width, words }: SizedColumn) {
  return {
    width,
    flexGrow: width,
    paddingHorizontal: cellPadding,
    textAlign: words ? 'left' : 'right',
  } as const;
}

export function DataTableHead({ columns }: { columns: SizedColumn[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head]}>
      {columns.map((column, index) => (
        <Text key={index} variant="captionStrong" color="inkMuted" style={cellLayout(column)}>
          {column.heading}
        </Text>
      ))}
    </View>
  );
}

export const DataTableRow = memo(function DataTableRow(props: Props) {
  const { row, height, columns, cell, tone, onPress, onOverflow } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const texts = columns.map((_, index) => cell(row, index));
  useLayoutEffect(() => {
    columns.forEach(({ chars, words }, index) => {
      if (!words && texts[index].length > chars) onOverflow(index, texts[index].length);
    });
  });
  const shared = {
    accessible: true,
    'aria-label': columns.map(({ title }, index) => `${title} ${texts[index]}`).join(', '),
    style: [styles.row, { height }, tone && { backgroundColor: colors[tones[tone].tint] }],
    children: (
      <>
        {tone && <View style={[styles.mark, { backgroundColor: colors[tones[tone].color] }]} />}
        {columns.map((column, index) => (
          <Text
            key={index}
            variant={column.words ? 'caption' : 'monoSmall'}
            color={column.muted ? 'inkMuted' : 'ink'}
            numberOfLines={column.words ? 2 : 1}
            style={cellLayout(column)}
          >
            {texts[index]}
          </Text>
        ))}
      </>
    ),
  };
  return onPress ? <Touchable {...shared} onPress={() => onPress(row)} /> : <View role="row" {...shared} />;
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: rowPadding,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  head: { alignItems: 'flex-end', paddingVertical: space.sm, backgroundColor: colors.sunken },
  mark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
}));
