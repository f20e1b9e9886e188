const path = require('node:path');

const { colors, radii, sizes } = require('./components/ui/theme');

const convertToPixels = (tokens) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute, because both the repository root and dev/ are Expo project roots.
  content: [path.join(__dirname, '{components,dev}/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors,
      borderRadius: convertToPixels(radii),
      spacing: convertToPixels({ touch: sizes.touchTarget, pill: sizes.pillHeight }),
    },
  },
};
