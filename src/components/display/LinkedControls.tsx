import { useWindowDimensions, View } from 'react-native';
import { makeStyles, SegmentedControl, space, Text, Touchable } from '@/components';
import { formatTimes } from '@/src/libs/display';

/** The one pane on show, by its place among A, B and their difference. Null shows A and B together. */
export type Solo = number | null;
export const DIFFERENCE = 2;

const SOLOS = [
  { value: null, label: 'Both' },
  { value: 0, label: 'A' },
  { value: 1, label: 'B' },
  { value: DIFFERENCE, label: 'A − B' },
];

interface Props {
  solo: Solo;
  /** Left out while the controls need the room. */
  onSolo?(solo: Solo): void;
  /** B's clip level over A's, if they are far apart. */
  apart: number | null;
  hasOneScale: boolean;
  onOneScale(hasOneScale: boolean): void;
}

/** What only two files have: the choice of what is shown, and of one scale or two. */
export function LinkedControls({ solo, onSolo, apart, hasOneScale, onOneScale }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const place = width > height && styles.beside;
  return (
    <>
      {apart !== null && solo !== DIFFERENCE && (
        <Touchable onPress={() => onOneScale(!hasOneScale)} style={[styles.scale, place]}>
          <Text variant="caption" style={styles.words}>
            {`${hasOneScale ? 'On one scale' : 'Scaled separately'}: B is ${formatTimes(apart)}`}
          </Text>
          <Text variant="captionStrong" color="accent">
            {hasOneScale ? 'Scale each' : 'Use one scale'}
          </Text>
        </Touchable>
      )}
      {onSolo && (
        <View style={[styles.solo, place]}>
          <SegmentedControl<Solo> hideLabel label="Sections" options={SOLOS} value={solo} onChange={onSolo} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
  words: { flex: 1 },
  solo: { paddingHorizontal: space.md, paddingVertical: 2 },
  beside: { flexGrow: 1, flexBasis: 240 },
}));
