import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { TapLayer, ToastProvider } from '@/components';
import { useAppFonts } from './useAppFonts';
import { useNavigationTheme } from './useNavigationTheme';

SplashScreen.preventAutoHideAsync();

/** What every screen stands in. The router has a safe area of its own, but in a browser it is always zero. */
export function Providers({ children }: { children: ReactNode }) {
  const theme = useNavigationTheme();
  const ready = useAppFonts();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
      <ThemeProvider value={theme}>
        <StatusBar style="auto" />
        <SafeAreaProvider>
          <ToastProvider>
            <TapLayer>{children}</TapLayer>
          </ToastProvider>
        </SafeAreaProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
