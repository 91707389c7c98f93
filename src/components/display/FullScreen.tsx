import { StatusBar } from 'expo-status-bar';
import Shrink from 'lucide-react-native/icons/shrink';
import { StyleSheet, View } from 'react-native';
import { IconButton, makeStyles, radius, Text, useBackButton } from '@/components';

/** All that is left over a section that has the whole screen: the way out, and which line it is. */
export function FullScreen({ label, onLeave }: { label?: string; onLeave(): void }) {
  const styles = useStyles();
  useBackButton(onLeave);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <StatusBar hidden />
      <View style={styles.button}>
        <IconButton icon={Shrink} label="Leave full screen" onPress={onLeave} />
      </View>
      {label && (
        <Text variant="monoSmall" style={styles.label}>
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { pointerEvents: 'box-none' },
  button: { position: 'absolute', top: 0, left: 0, borderRadius: radius, backgroundColor: colors.surface },
  label: {
    position: 'absolute',
    left: 54,
    bottom: 6,
    pointerEvents: 'none',
    backgroundColor: colors.surface,
  },
}));
