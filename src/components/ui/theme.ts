import { createContext, useContext } from 'react';
import { Platform, StyleSheet, useColorScheme, type TextStyle } from 'react-native';

const light = {
  background: '#F3F1EC',
  panel: '#FFFFFF',
  ink: '#17191C',
  dim: '#5B6068',
  line: '#DAD7CF',
  track: '#E3E0D8',
  digitKey: '#FFFFFF',
  functionKey: '#E3E0D8',
  operatorKey: '#23262B',
  onOperator: '#FFFFFF',
  tape: '#FFC91F',
  onTape: '#17191C',
  tapeLine: '#C79A10',
  highlight: '#FFF1BF',
  mark: '#C8281E',
  onMark: '#FFFFFF',
  tapeMark: '#B51F16',
  pressed: 'rgba(128, 128, 128, 0.3)',
  scrim: 'rgba(18, 20, 23, 0.5)',
  // Android takes `transparent` text for text with no colour, and draws it black.
  unseen: 'rgba(255, 255, 255, 0)',
};

export type ColorName = keyof typeof light;
type Colors = Readonly<Record<ColorName, string>>;

const dark: Colors = {
  ...light,
  background: '#121417',
  panel: '#1C1F24',
  ink: '#F4F2ED',
  dim: '#A3A9B2',
  line: '#31353C',
  track: '#2B2F36',
  digitKey: '#33373F',
  functionKey: '#23262C',
  operatorKey: '#E3E0D8',
  onOperator: '#17191C',
  highlight: '#3D3413',
  mark: '#FF6B5E',
  onMark: '#17191C',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

/** One family a file, and never `fontWeight` or `fontStyle`: with either, Android falls back to its system face. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
  italic: 'Inter_400Regular_Italic',
  boldItalic: 'Inter_700Bold_Italic',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 10, lg: 14, pill: 999 } as const;

export const size = { touch: 44, icon: 22, smallIcon: 18, readableWidth: 720, dialogWidth: 420 } as const;

export const typography = {
  result: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  value: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  item: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.4, textTransform: 'uppercase' },
  mono: { fontFamily: fonts.mono, fontSize: 15, lineHeight: 22 },
  digit: { fontFamily: fonts.medium, fontSize: 22, lineHeight: 28 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Figures line up. A browser is also kept from drawing `->` as an arrow; a phone's renderer lacks that switch. */
export const figures: TextStyle = {
  fontVariant: Platform.select({ web: ['tabular-nums', 'no-contextual'], default: ['tabular-nums'] }),
};

interface Theme {
  readonly dark: boolean;
  readonly colors: Colors;
  /** A ready text style for each color, since a style made while drawing is worked out anew each time. */
  readonly inks: Readonly<Record<string, TextStyle>>;
}

const inksOf = (colors: Colors): Theme['inks'] =>
  StyleSheet.create(Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])));

const themes = {
  light: { dark: false, colors: light, inks: inksOf(light) },
  dark: { dark: true, colors: dark, inks: inksOf(dark) },
};

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = (): Theme => useContext(ThemeContext);

/** For the root alone, so that no text has to ask the system or listen to it. */
export const useSystemTheme = (): Theme => themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
