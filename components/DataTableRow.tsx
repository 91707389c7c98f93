import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles, space, useTheme } from './theme';
import { tones, type Tone } from './tones';
import { Touchable } from './Touchable';

export interface Column {
  title: string;
  /** The most characters that a cell holds. Spare width is shared out; too little scrolls sideways. */
  chars: number;
  /** Words are left-aligned in the text face. Anything else is a figure: monospace and right-aligned. */
  words?: boolean;
  muted?: boolean;
}

export type SizedColumn = Column & { width: number };

export const cellPadding = space.sm;
export const rowPadding = space.sm;

interface Props {
  row: number;
  height: number;
  columns: SizedColumn[];
  cell(row: number, column: number): string;
  tone?: Tone;
  onPress?(row: number): void;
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
          {column.title}
        </Text>
      ))}
    </View>
  );
}

export const DataTableRow = memo(function DataTableRow({ row, height, columns, cell, tone, onPress }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const texts = columns.map((_, index) => cell(row, index));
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
