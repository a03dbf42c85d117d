const { palettes } = require("./theme.config");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.{ts,tsx}", "./packages/components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // ThemeScope sets the variables, so that one part of the app can be dark while the rest is light.
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--colour-${name}) / <alpha-value>)`]),
      ),
    },
  },
};
