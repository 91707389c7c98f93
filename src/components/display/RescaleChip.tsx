import { View } from 'react-native';
import { makeStyles, radius, space, Text, Touchable } from '@/components';
import { formatTimes } from '@/src/libs/display';
import type { HeldClip } from './useHeldClip';

/** Over a section that the held clip saturates or fades: says by how much, and rescales. */
export function RescaleChip({ clip: { contrast, heldFrom, rescale } }: { clip: HeldClip }) {
  const styles = useStyles();
  if (!contrast) return null;
  return (
    <View style={styles.place}>
      <Touchable onPress={rescale} style={styles.chip}>
        <Text variant="caption" style={styles.words}>
          {`${formatTimes(contrast)} than ${heldFrom ?? 'the held clip'}`}
        </Text>
        <Text variant="captionStrong" color="accent">
          Rescale
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: 62,
    right: 20,
    bottom: 42,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
  words: { flexShrink: 1 },
}));
