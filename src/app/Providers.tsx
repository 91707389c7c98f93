import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ToastProvider } from '@/components';
import { useAppFonts } from './useAppFonts';
import { useNavigationTheme } from './useNavigationTheme';

SplashScreen.preventAutoHideAsync();

/** What every screen stands in. The router supplies the safe area. */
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
        <ToastProvider>{children}</ToastProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
