/** Design tokens. Tailwind classes and component props both read their colours from here. */
const SHARED_COLORS = {
  amber: '#f2a93b',
  'on-amber': '#1d1203',
  'plate-road': '#136c3e',
  'plate-rest': '#1a58b0',
  'on-plate': '#ffffff',
  scrim: '#000000',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#130d08',
  bar: '#1a120b',
  card: '#221810',
  raised: '#302317',
  line: '#3a2c1e',
  foreground: '#f3eadc',
  muted: '#b3a48f',
  accent: '#f2a93b',
  success: '#4cd08a',
  warning: '#ffc857',
  danger: '#ff8275',
  info: '#7db5ff',
};

export type ColorToken = keyof typeof DARK_COLORS;
export type Palette = Record<ColorToken, string>;
export type ThemeName = 'light' | 'dark';

export const PALETTES: Record<ThemeName, Palette> = {
  dark: DARK_COLORS,
  light: {
    ...SHARED_COLORS,
    background: '#f7f1e7',
    bar: '#fffcf6',
    card: '#fffdf9',
    raised: '#efe5d5',
    line: '#e6dbc9',
    foreground: '#24180c',
    muted: '#68583f',
    accent: '#8f4f00',
    success: '#136c3e',
    warning: '#7d5700',
    danger: '#b3261e',
    info: '#1a58b0',
  },
};

/** One family per weight, because Android does not select a weight within a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
};

export const GUTTER = 16;
export const TAB_BAR_HEIGHT = 60;
