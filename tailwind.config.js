const { PALETTES, RADII, TYPE_SCALE } = require("./src/theme/tokens");

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value, key)]));
const variables = (palette) =>
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [`--${name}`, color]));

module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.tsx"],
  presets: [require("nativewind/preset")],
  // No `dark:` class is used: the variables below follow the system. "media" makes NativeWind throw on the web.
  darkMode: "class",
  theme: {
    extend: {
      colors: mapValues(PALETTES.dark, (_, name) => `var(--${name})`),
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      fontSize: mapValues(TYPE_SCALE, ([size, height]) => [`${size}px`, `${height}px`]),
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(PALETTES.dark) },
      }),
  ],
};
