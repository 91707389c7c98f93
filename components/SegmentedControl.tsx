import { View } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  /** Leaves the label to screen readers, where the options explain themselves. */
  hideLabel?: boolean;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** More than this take two rows, so that no word is broken on a phone. */
const MOST_IN_A_ROW = 4;

export function SegmentedControl<T>({ label, hideLabel, options, value, onChange }: Props<T>) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {!hideLabel && <FieldLabel label={label} />}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                options.length > MOST_IN_A_ROW && styles.third,
                chosen && styles.chosen,
              ]}
            >
              <Text variant="captionStrong" color={chosen ? 'accent' : 'inkMuted'} align="center">
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  field: { gap: space.xs },
  track: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.sunken, borderRadius: radius },
  segment: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius,
  },
  third: { flexBasis: '33%' },
  chosen: { backgroundColor: dark ? colors.accentTint : colors.surface, borderColor: colors.accent },
}));
