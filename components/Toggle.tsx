import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A chip that is on or off. Put several in a `<Row wrap>`. */
export function Toggle({ label, value, onChange }: Props) {
  const styles = useStyles();
  const color = value ? 'accent' : 'inkMuted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.chip, value && styles.on]}
    >
      <Icon icon={value ? Check : Plus} color={color} size={16} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius,
  },
  on: { backgroundColor: colors.accentTint, borderColor: colors.accent },
}));
