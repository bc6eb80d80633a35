const { PALETTES } = require("./src/theme/palettes");

// Each token is a variable that the theme sets, so `bg-surface` and `text-muted` follow it.
const colors = Object.fromEntries(
  Object.keys(PALETTES.dark).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

module.exports = {
  content: ["./src/**/*.js"],
  darkMode: "class",
  presets: [require("nativewind/preset")],
  // By default every element declares some 50 variables, which a browser must resolve each time.
  experimental: { optimizeUniversalDefaults: true },
  corePlugins: { textOpacity: false, backgroundOpacity: false, borderOpacity: false },
  theme: {
    colors: { transparent: "transparent", ...colors },
    extend: {
      borderRadius: { field: "16px", card: "18px", chip: "20px", button: "22px", sheet: "26px" },
      maxWidth: { column: "720px" },
    },
  },
};
