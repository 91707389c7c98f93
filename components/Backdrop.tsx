import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from './theme';

/** What lies around a sheet or a dialog. Screen readers skip it, since both have a button that does the same. */
export function Backdrop({ onPress, clear }: { onPress?(): void; clear?: boolean }) {
  const { colors } = useTheme();
  return (
    <Pressable
      testID="backdrop"
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress?.()}
      style={[StyleSheet.absoluteFill, !clear && { backgroundColor: colors.scrim }]}
    />
  );
}
