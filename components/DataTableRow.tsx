import { memo, type ReactNode, useLayoutEffect } from 'react';
import { Animated, View } from 'react-native';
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
  cellTone?(row: number, column: number): Tone | undefined;
  /** How far the table has scrolled sideways, where its first column stays in view. */
  pin?: Animated.Value;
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

/** A row's cells, with the first moving against the scroll and over the others. */
function Cells({ pin, fill, children }: { pin?: Animated.Value; fill: string; children: ReactNode[] }) {
  const styles = useStyles();
  if (!pin) return children;
  return (
    <>
      <Animated.View style={[styles.pinned, { backgroundColor: fill, transform: [{ translateX: pin }] }]}>
        {children[0]}
      </Animated.View>
      {children.slice(1)}
    </>
  );
}

export function DataTableHead({ columns, pin }: Pick<Props, 'columns' | 'pin'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.head]}>
      <Cells pin={pin} fill={colors.sunken}>
        {cellsOf(
          columns,
          columns.map(({ heading }) => heading),
        ).map(({ column, lines }, index) => (
          <Text key={index} variant="captionStrong" color="inkMuted" style={cellLayout(column)}>
            {lines.join('\n')}
          </Text>
        ))}
      </Cells>
    </View>
  );
}

export const DataTableRow = memo(function DataTableRow(props: Props) {
  const { row, height, columns, cell, tone, cellTone, pin, onPress, onOverflow } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const texts = columns.map((_, index) => cell(row, index));
  useLayoutEffect(() => {
    columns.forEach(({ chars, words }, index) => {
      if (!words && texts[index].length > chars) onOverflow(index, texts[index].length);
    });
  });
  const highlight = (index: number) => {
    const own = cellTone?.(row, index);
    return (
      own && {
        color: colors[tones[own].color],
        backgroundColor: colors[tones[own].tint],
        paddingVertical: space.xs,
      }
    );
  };
  const shared = {
    accessible: true,
    'aria-label': columns.map(({ title }, index) => `${title} ${texts[index]}`).join(', '),
    style: [styles.row, { height }, tone && { backgroundColor: colors[tones[tone].tint] }],
    children: (
      <>
        {tone && <View style={[styles.mark, { backgroundColor: colors[tones[tone].color] }]} />}
        <Cells pin={pin} fill={colors.surface}>
          {cellsOf(columns, texts).map(({ column, lines }, index) => (
            <Text
              key={index}
              variant={column.words ? 'caption' : 'monoSmall'}
              color={column.muted ? 'inkMuted' : 'ink'}
              numberOfLines={column.words ? 2 : lines.length}
              style={[cellLayout(column), highlight(index)]}
            >
              {lines.join('\n')}
            </Text>
          ))}
        </Cells>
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
  pinned: {
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -rowPadding,
    paddingLeft: rowPadding,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  mark: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 3 },
}));
