import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { noteTouch, useGuardedTouch } from './doubleTap';

/** How far the second tap of a double tap may land from the first. */
const reach = 40;

function Cover() {
  const touch = useGuardedTouch();
  if (!touch) return null;
  return <View collapsable={false} style={[styles.cover, { left: touch.x - reach, top: touch.y - reach }]} />;
}

/** Fills the window, and briefly covers the spot that `useDoubleTapGuard` asks for. Each modal needs its own. */
export function TapLayer({ children }: { children: ReactNode }) {
  return (
    <View onStartShouldSetResponderCapture={noteTouch} style={styles.layer}>
      {children}
      <Cover />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
  cover: { position: 'absolute', width: 2 * reach, height: 2 * reach },
});
