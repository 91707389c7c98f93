import { useWindowDimensions } from 'react-native';
import { makeStyles, monoAdvance, Row, space, Text, typography } from '@/components';
import { formatAmplitude, shorten } from '@/src/libs/display';

interface Props {
  names: string[];
  index: number;
  width: number;
}

/** The letter and the gap after it take this many characters' room. */
const LETTER_ROOM = 3;

/** "A" or "B", and as much of the file's name as fits, with the part that tells it from the other. */
export function PaneTitle({ names, index, width }: Props) {
  const styles = useStyles();
  const character = typography.monoSmall.fontSize * monoAdvance * useWindowDimensions().fontScale;
  const most = Math.floor((width - 2 * space.md) / character) - LETTER_ROOM;
  const letter = 'AB'[index];
  return (
    <Row accessible role="heading" aria-label={`File ${letter}: ${names[index]}`} style={styles.title}>
      <Text variant="captionStrong" color="accent">
        {letter}
      </Text>
      <Text variant="monoSmall" numberOfLines={1} style={styles.name}>
        {shorten(names[index], most, names[1 - index])}
      </Text>
    </Row>
  );
}

/** Over A minus B, with its largest value once that is known. */
export function DifferenceTitle({ peak }: { peak?: number }) {
  const styles = useStyles();
  const largest = peak ? `, largest ${formatAmplitude(Number(peak.toPrecision(2)))}` : '';
  return (
    <Row accessible role="heading" aria-label={`A minus B, on A's scale${largest}`} style={styles.title}>
      <Text variant="captionStrong" color="accent">
        A − B
      </Text>
      <Text variant="monoSmall" numberOfLines={1} style={styles.name}>
        {`On A's scale${largest}`}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  title: { paddingHorizontal: space.md, paddingVertical: 1, backgroundColor: colors.sunken },
  name: { flex: 1 },
}));
