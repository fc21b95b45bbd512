const { FONT_FAMILIES, PALETTES } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [`${__dirname}/{app,components,lib}/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` selects a family from FONT_FAMILIES, and must not also set a synthetic weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.dark).map((token) => [token, `var(--color-${token})`])),
    },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['13px', '18px'],
      base: ['15px', '22px'],
      lg: ['17px', '24px'],
      xl: ['20px', '27px'],
      '2xl': ['28px', '36px'],
      '3xl': ['36px', '46px'],
      '4xl': ['64px', '78px'],
    },
    extend: { fontFamily: FONT_FAMILIES, borderRadius: { card: '12px', tile: '14px' } },
  },
};
