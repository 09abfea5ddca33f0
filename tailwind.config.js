const { borderRadii, fontFamilies, spacing, themeColors } = require("./theme.config.ts");

const colors = Object.keys(themeColors.light).map((name) => [
  name,
  `rgb(var(--color-${name}) / <alpha-value>)`,
]);

module.exports = {
  content: { relative: true, files: ["./{app,components}/**/*.{ts,tsx}", "./dev/**/*.tsx"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // Android falls back to the system font when a weight is set, so each weight is a family.
    fontFamily: fontFamilies,
    fontWeight: {},
    fontSize: {
      display: ["28px", { lineHeight: "34px", letterSpacing: "-0.6px" }],
      title: ["20px", { lineHeight: "26px", letterSpacing: "-0.4px" }],
      header: ["20px", { lineHeight: "26px", letterSpacing: "-0.4px" }],
      heading: ["16px", { lineHeight: "21px", letterSpacing: "-0.2px" }],
      input: "16px",
      body: ["15px", "22px"],
      label: ["14px", "19px"],
      caption: ["13px", "18px"],
      overline: ["12px", "16px"],
      tab: ["11px", "14px"],
    },
    extend: {
      colors: Object.fromEntries(colors),
      spacing,
      borderRadius: borderRadii,
    },
  },
};
