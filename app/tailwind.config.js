const { fontSize, spacing } = require('tailwindcss/defaultTheme');
const palette = require('./src/theme/palette.json');

const mapEntries = (object, map) => Object.fromEntries(Object.entries(object).map(map));
const variables = (colors) => mapEntries(colors, ([name, value]) => [`--${name}`, value]);
const family = (name) => [name, 'system-ui', 'sans-serif'];

// With large text, gaps and least heights stay and a column's `basis` grows, so that rows wrap.
// A rem follows the text size in a browser, but on a phone it is always 16.
const steps = (unit) =>
  mapEntries({ ...spacing, 18: '4.5rem', 26: '6.5rem' }, ([step, size]) => [
    step,
    size.replace(/(.+)rem/, (_, rems) => unit(rems * 16)),
  ]);
const fixed = steps((points) => `${points}px`);
const isPhone = ['ios', 'android'].includes(process.env.NATIVEWIND_OS);
const growing = steps((points) => (isPhone ? `fontScale(${points})` : `${points / 16}rem`));

// A browser's `maxFontSizeMultiplier`, which plain.web.tsx sets as `--most-scale`.
const capped = (rems) => `min(${rems}, ${parseFloat(rems) * 16}px * var(--most-scale))`;
const cappedText = mapEntries(fontSize, ([name, [size, { lineHeight }]]) => [
  `.plain-capped.text-${name}`,
  { fontSize: capped(size), lineHeight: lineHeight.replace(/.+rem/, capped) },
]);

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Otherwise a browser works out fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: !isPhone },
  // Each weight is a font file of its own, so `font-bold` picks a family.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: {
      normal: family('Inter_400Regular'),
      semibold: family('Inter_600SemiBold'),
      bold: family('Inter_700Bold'),
    },
    padding: fixed,
    gap: fixed,
    extend: { margin: fixed, inset: fixed, minHeight: fixed, flexBasis: growing },
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...mapEntries(palette.light, ([name]) => [name, `var(--${name})`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(palette.light),
        '.dark:root': variables(palette.dark),
        ...(!isPhone && cappedText),
      }),
  ],
};
