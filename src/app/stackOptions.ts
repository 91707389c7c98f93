import type { NativeStackNavigationOptions } from 'expo-router';
import { typography, useTheme } from '@/components';
import { backArrow } from './backArrow';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = typography.heading;
  return {
    // iOS 26 would otherwise lay the screen under a clear header.
    headerTransparent: false,
    // It would also go back on any swipe to the right, which here pans sections, plots and tables.
    fullScreenGestureEnabled: false,
    headerStyle: { backgroundColor: colors.surface },
    headerTintColor: colors.accent,
    headerTitleStyle: { fontFamily, fontSize, color: colors.ink },
    headerBackButtonDisplayMode: 'minimal',
    headerBackIcon: backArrow,
  };
}

/** For a route whose body is a `SheetFrame`. */
export const sheetRouteOptions: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
