import { ScrollView, View } from 'react-native';

import { EmptyState, fonts, makeStyles, monoAdvance, space, Text } from '@/components';
import { StatedValues, useStated } from '@/src/components/loadSheet';
import { type OpenedFile, TaskPending } from '@/src/components/shared';

import { useTextPage } from './useTextPage';

interface Props {
  file: OpenedFile;
  page: number;
  width: number;
  /** Large text scrolls sideways. Otherwise the longest line just fits the width. */
  isLarge: boolean;
}

const LARGE_SIZE = 14;

/** One text record. Its rows never wrap, since headers are laid out in columns. */
export function TextCards({ file, page, width, isLarge }: Props) {
  const styles = useStyles();
  const { task, text } = useTextPage(file, page);
  const stated = useStated(file).filter(() => page === 0);
  const isDisputed = (row: number): boolean =>
    stated.some(({ card, outcome }) => card === row + 1 && outcome === 'differs');
  if (!text) return <TaskPending title="Reading the text" task={task} />;
  const columns = Math.max(...text.lines.map((line) => line.trimEnd().length));
  if (columns === 0)
    return (
      <EmptyState title="This header is blank" message="All 40 lines hold only spaces or control bytes." />
    );

  // In quarter points, and a little under, since text is laid out at rounded sizes.
  const fitting = Math.floor((4 * (width - 2 * space.sm)) / (columns * monoAdvance * 1.01)) / 4;
  const fontSize = isLarge ? LARGE_SIZE : Math.min(LARGE_SIZE, fitting);
  const size = { fontSize, lineHeight: Math.ceil(fontSize * 1.65) };
  const cards = (
    <View aria-label="Header text" style={[styles.grow, styles.cards]}>
      {text.lines.map((line, row) => (
        <Text
          key={row}
          selectable
          allowFontScaling={isLarge}
          style={[styles.line, size, row % 2 === 1 && styles.striped, isDisputed(row) && styles.disputed]}
        >
          {line.slice(0, columns)}
        </Text>
      ))}
    </View>
  );
  // In a browser, even a disabled scroll view keeps a finger's swipe from reaching the pages.
  return (
    <ScrollView>
      <StatedValues rows={stated} />
      {isLarge ? (
        <ScrollView horizontal contentContainerStyle={styles.grow}>
          {cards}
        </ScrollView>
      ) : (
        cards
      )}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grow: { flexGrow: 1 },
  cards: { paddingVertical: space.sm, backgroundColor: colors.surface },
  line: { fontFamily: fonts.mono, paddingHorizontal: space.sm },
  striped: { backgroundColor: colors.ground },
  disputed: { backgroundColor: colors.warnTint },
}));
