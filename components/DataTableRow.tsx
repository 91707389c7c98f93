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
  /** Goes under the column before it, as a Y under its X, where even short titles leave the table too wide. */
  stacks?: boolean;
}

export type SizedColumn = Column & { heading: string; width: number; isStacked: boolean };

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

/** The cells of a row, with the text of a stacked column as a second line of the one before. */
function cellsOf(columns: SizedColumn[], texts: string[]) {
  return columns.flatMap((column, index) =>
    column.isStacked
      ? []
      : { column, lines: texts.slice(index, index + (columns[index + 1]?.isStacked ? 2 : 1)) },
  );
}

export function DataTableHead({ columns }: { columns: SizedColumn[] }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head]}>
      {cellsOf(
        columns,
        columns.map(({ heading }) => heading),
      ).map(({ column, lines }, index) => (
        <Text key={index} variant="captionStrong" color="inkMuted" style={cellLayout(column)}>
          {lines.join('\n')}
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
        {cellsOf(columns, texts).map(({ column, lines }, index) => (
          <Text
            key={index}
            variant={column.words ? 'caption' : 'monoSmall'}
            color={column.muted ? 'inkMuted' : 'ink'}
            numberOfLines={column.words ? 2 : lines.length}
            style={cellLayout(column)}
          >
            {lines.join('\n')}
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
