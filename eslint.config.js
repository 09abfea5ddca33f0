const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

// A directory imports only from the layers after its own. Directories of one layer are independent.
const LAYERS = [
  ["tests", "e2e"],
  ["dev"],
  ["index.ts"],
  ["app"],
  ["components"],
  ["hooks"],
  ["lib/store"],
  ["lib/api", "lib/device"],
  ["lib/domain"],
  ["lib/generated", "constants"],
];

const zones = LAYERS.flatMap((layer, index) =>
  layer.map((target) => ({
    target,
    from: LAYERS.slice(0, index + 1)
      .flat()
      .filter((path) => path !== target),
  })),
);

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "**/*.gen.ts"]),
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal"],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc" },
          "newlines-between": "always",
        },
      ],
      "no-restricted-globals": [
        "error",
        { name: "crypto", message: "Hermes has no `crypto`. Use expo-crypto." },
      ],
      "no-restricted-imports": [
        "error",
        ...["date-fns", "@expo/vector-icons", "@expo-google-fonts/inter"].map((name) => ({
          name,
          message: "Metro bundles everything behind an index. Import by path.",
        })),
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      // Reducers delete keys from Immer drafts.
      "@typescript-eslint/no-dynamic-delete": "off",
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["tests/**/*.js"],
    languageOptions: {
      globals: { jest: "readonly", beforeEach: "readonly", afterEach: "readonly" },
    },
  },
]);
