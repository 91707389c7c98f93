import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { makeStyles, radius, space, useTheme, type ColorName } from './theme';
import { Touchable } from './Touchable';

const looks = {
  primary: { fill: 'accent', edge: 'accent', ink: 'onFill' },
  secondary: { fill: 'surface', edge: 'rule', ink: 'accent' },
  danger: { fill: 'fail', edge: 'fail', ink: 'onFill' },
  disabled: { fill: 'sunken', edge: 'sunken', ink: 'inkMuted' },
} satisfies Record<string, Record<string, ColorName>>;

interface Props {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `Row` with its neighbours. */
  grow?: boolean;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, grow }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, edge, ink } = looks[disabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        grow && styles.grow,
        { backgroundColor: colors[fill], borderColor: colors[edge] },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text variant="strong" color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
}));
