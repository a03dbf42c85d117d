const { palettes } = require("./theme.config");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./app/**/*.{ts,tsx}", "./packages/components/**/*.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  // ThemeScope sets the variables, so that one part of the app can be dark while the rest is light.
  darkMode: "class",
  // Otherwise every element of the page declares fifty variables, which doubles what restyling it costs.
  experimental: { optimizeUniversalDefaults: (process.env.NATIVEWIND_OS ?? "web") === "web" },
  // A tap would otherwise leave its button looking hovered.
  future: { hoverOnlyWhenSupported: true },
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--colour-${name}) / <alpha-value>)`]),
      ),
    },
  },
};
