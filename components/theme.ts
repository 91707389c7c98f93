import { StyleSheet, useColorScheme, type TextStyle, type ViewStyle } from 'react-native';

const light = {
  ground: '#EEF1F2',
  surface: '#FFFFFF',
  sunken: '#E2E7E9',
  rule: '#CBD3D7',
  ink: '#101A1F',
  inkMuted: '#4C5B63',
  accent: '#00587A',
  accentTint: '#DBECF3',
  pass: '#176B35',
  passTint: '#DFF1E4',
  warn: '#855200',
  warnTint: '#FBEED3',
  fail: '#B0211C',
  failTint: '#FBE4E2',
  /** Words and icons on a fill of `accent` or `fail`. */
  onFill: '#FFFFFF',
  scrim: '#0B111480',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ground: '#0B1114',
  surface: '#141C21',
  sunken: '#1E292F',
  rule: '#2C3A42',
  ink: '#E8EEF0',
  inkMuted: '#9DADB5',
  accent: '#62C6EC',
  accentTint: '#11303D',
  pass: '#63D08A',
  passTint: '#14301F',
  warn: '#F2B84B',
  warnTint: '#352912',
  fail: '#FF8D84',
  failTint: '#3B1C1B',
  onFill: '#06141A',
  scrim: '#000000A6',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = 6;
export const touchTarget = 44;
export const readingWidth = 720;

/** Each weight is a family of its own, so never set `fontWeight`. */
export const fonts = {
  regular: 'IBMPlexSans-Regular',
  semibold: 'IBMPlexSans-SemiBold',
  mono: 'IBMPlexMono-Regular',
} as const;

/** The width of one monospace character, as a share of the font size. */
export const monoAdvance = 0.6;

export const typography = {
  title: { fontFamily: fonts.semibold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  mono: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 22 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const themes = { light: { dark: false, colors: light }, dark: { dark: true, colors: dark } };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function makeStyles<T extends Record<string, ViewStyle | TextStyle>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = {
    light: StyleSheet.create(build(themes.light)),
    dark: StyleSheet.create(build(themes.dark)),
  };
  return function useStyles() {
    return useTheme().dark ? sheets.dark : sheets.light;
  };
}
