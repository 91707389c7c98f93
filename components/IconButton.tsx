import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { radius, type ColorName } from './theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'accent', disabled }: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon icon={icon} color={disabled ? 'inkMuted' : color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius },
  disabled: { opacity: 0.45 },
});
