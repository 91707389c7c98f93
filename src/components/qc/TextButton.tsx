import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon, radius, space, Text, Touchable } from '@/components';

interface Props {
  label: string;
  /** What a screen reader says, where the label alone leaves out what it acts on. */
  spoken?: string;
  icon?: LucideIcon;
  onPress(): void;
}

/** A light action that stands in a line of other things. */
export function TextButton({ label, spoken, icon, onPress }: Props) {
  return (
    <Touchable aria-label={spoken} onPress={() => onPress()} style={styles.button}>
      {icon && <Icon icon={icon} color="accent" size={16} />}
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius,
  },
});
