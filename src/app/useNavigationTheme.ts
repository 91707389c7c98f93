import type { Theme } from 'expo-router';
import { useMemo } from 'react';
import { fonts, useTheme } from '@/components';

const regular = { fontFamily: fonts.regular, fontWeight: 'normal' } as const;
const semibold = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;

export function useNavigationTheme(): Theme {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({
      dark,
      colors: {
        primary: colors.accent,
        background: colors.ground,
        card: colors.surface,
        text: colors.ink,
        border: colors.rule,
        notification: colors.fail,
      },
      fonts: { regular, medium: semibold, bold: semibold, heavy: semibold },
    }),
    [dark, colors],
  );
}
