const {THEME_COLORS} = require('./src/constants/colors');

// ThemeProvider sets each variable to the active scheme's value.
const colors = Object.fromEntries(
  Object.keys(THEME_COLORS.light).map(token => [
    token,
    `var(--color-${token})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {...colors, transparent: 'transparent'},
    extend: {
      borderRadius: {field: '18px', card: '24px', sheet: '32px'},
      spacing: {gutter: '20px', control: '52px'},
    },
  },
};
