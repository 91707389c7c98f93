import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';
import { makeStyles, radius, space } from './theme';

const ToastContext = createContext<(message: string) => void>(() => {});
const shownMs = 3000;
/** Clear of the tab bar and of a screen's pinned action. */
const lift = 88;

/** Returns the function that briefly confirms an act, such as "Copied". A failure belongs in a `Notice`. */
export function useToast(): (message: string) => void {
  return use(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  // An object, so that the same words shown again restart the clock.
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), shownMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View role="status" style={[styles.place, { bottom: bottom + lift }]}>
          <View style={styles.toast}>
            <Text color="surface">{toast.message}</Text>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius,
    backgroundColor: colors.ink,
  },
}));
