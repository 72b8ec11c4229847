const palette = require('./src/theme/palette.json');

const mapEntries = (object, map) => Object.fromEntries(Object.entries(object).map(map));
const variables = (colors) => mapEntries(colors, ([name, value]) => [`--${name}`, value]);
const family = (name) => [name, 'system-ui', 'sans-serif'];

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: {
      normal: family('Inter_400Regular'),
      semibold: family('Inter_600SemiBold'),
      bold: family('Inter_700Bold'),
    },
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...mapEntries(palette.light, ([name]) => [name, `var(--${name})`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({ ':root': variables(palette.light), '.dark:root': variables(palette.dark) }),
  ],
};
