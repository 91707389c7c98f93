import type { ReactNode } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useDoubleTapGuard } from './doubleTap';
import { TapLayer } from './TapLayer';
import { useTurnToPresent } from './useTurnToPresent';

interface Props {
  /** Android's back button, or Escape in a browser. */
  onBack(): void;
  children: ReactNode;
}

/** A clear layer over the whole app. It has no animation, so that the next can soon follow. */
export function Overlay({ onBack, children }: Props) {
  useDoubleTapGuard();
  return (
    <Modal
      visible={useTurnToPresent()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onBack()}
    >
      {/* Measured afresh: a tab's screen has no bottom inset, but a sheet over it reaches the home bar. */}
      <SafeAreaProvider>
        <GestureHandlerRootView style={styles.fill}>
          <TapLayer>{children}</TapLayer>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
