const {colors, fonts, layout, radii, typeScale} = require('./src/theme/tokens');

const px = points => `${points}px`;
const mapValues = (tokens, convert) =>
  Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, convert(value)]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}']},
  presets: [require('nativewind/preset')],
  theme: {
    colors,
    fontFamily: mapValues(fonts, family => [family]),
    fontSize: mapValues(typeScale, sizes => sizes.map(px)),
    extend: {
      borderRadius: mapValues(radii, px),
      maxWidth: {content: px(layout.contentWidth)},
      spacing: {gutter: px(layout.gutter)},
    },
  },
};
