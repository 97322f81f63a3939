import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F5F9FC',
  backgroundCircle: '#E0EEF8',
  surface: '#FFFFFF',
  surfaceTint: '#E6F3FC',
  border: '#DAE8F2',
  outline: '#A9CFE8',
  textPrimary: '#10202B',
  textSubtle: '#546775',
  primary: '#0B67A3',
  onPrimary: '#FFFFFF',
  progressFill: '#2490D1',
  progressFillMuted: '#A5D6F4',
  error: '#B9303A',
  scrim: 'rgba(16, 32, 43, 0.45)',
  waterTop: '#5CC0F5',
  waterBottom: '#1779BF',
  highlight: '#FFFFFF',
};

export type ColorPalette = typeof LIGHT_COLORS;
export type ColorName = keyof ColorPalette;

const DARK_COLORS: ColorPalette = {
  ...LIGHT_COLORS,
  background: '#0B141B',
  backgroundCircle: '#10232F',
  surface: '#14212B',
  surfaceTint: '#16344A',
  border: '#233645',
  outline: '#3C627D',
  textPrimary: '#EAF2F7',
  textSubtle: '#9DB0BE',
  primary: '#7CC8F8',
  onPrimary: '#06202F',
  progressFill: '#3AA5E6',
  progressFillMuted: '#2C6489',
  error: '#FF9A9F',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

export const COLORS_BY_SCHEME = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export const RADII = { tile: 12, card: 20, largeCard: 28, hero: 32, pill: 999 };
export const CARD_SHADOW = '0 10px 22px rgba(16, 32, 43, 0.05)';
export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 520;
export const DURATIONS_MS = { short: 160, medium: 240, fill: 600, wave: 1400 };

/**
 * Each weight is its own family, named as both its file (Android) and its PostScript name (iOS).
 * Never set fontWeight with these: Android would fall back to the system font.
 */
export const FONT_FAMILIES = {
  medium: 'Pretendard-Medium',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
};

const { medium, bold, extraBold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  total: { fontFamily: extraBold, fontSize: 54, lineHeight: 62, letterSpacing: -2 },
  title: { fontFamily: extraBold, fontSize: 32, lineHeight: 40, letterSpacing: -0.9 },
  statistic: { fontFamily: extraBold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: medium, fontSize: 16, lineHeight: 23 },
  secondaryStrong: { fontFamily: bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: medium, fontSize: 14, lineHeight: 20 },
  compactStrong: { fontFamily: bold, fontSize: 14, lineHeight: 18 },
  compact: { fontFamily: medium, fontSize: 13, lineHeight: 17 },
  chip: { fontFamily: bold, fontSize: 13, lineHeight: 19 },
  label: {
    fontFamily: bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: bold, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Text that is large already, or sits in a fixed grid, grows less with the system font scale. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  total: 1.1,
  title: 1.25,
  statistic: 1.3,
  heading: 1.7,
  button: 1.8,
  bodyStrong: 2,
  body: 2,
  secondaryStrong: 2,
  secondary: 2,
  compactStrong: 1.3,
  compact: 1.3,
  chip: 2,
  label: 2,
  caption: 1.3,
};
