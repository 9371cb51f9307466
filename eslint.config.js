const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const APP_DIRECTORY = `${__dirname}/apps/mobile`;
// Every other directory of components/ and lib/ is a feature.
const SHARED_DIRECTORIES = {
  components: ["navigation", "queries", "requests", "ui"],
  lib: ["api", "formats", "queries", "requests", "session", "text", "time", "ui"],
};
const SHARED_PATHS = Object.entries(SHARED_DIRECTORIES).flatMap(([layer, names]) =>
  names.map((name) => `src/${layer}/${name}`),
);

module.exports = defineConfig([
  globalIgnores([
    "server/",
    "**/.expo/",
    "**/dist/",
    "**/expo-env.d.ts",
    "**/generated/",
    "**/playwright-report/",
    "**/test-results/",
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/resolver": { typescript: { project: `${APP_DIRECTORY}/tsconfig.json` } },
      // tsc checks what packages export, so ESLint need not parse them.
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: APP_DIRECTORY,
          zones: [
            {
              target: ["src/**/!(*.test).{ts,tsx}", "index.tsx"],
              from: ["dev", "e2e", "test"],
              message: "The product must not import development or test code.",
            },
            {
              target: ["src/components", "src/device", "src/lib"],
              from: "src/app",
              message: "Imports point from app to components to lib.",
            },
            {
              target: "src/lib",
              from: "src/components",
              message: "Imports point from app to components to lib.",
            },
            ...Object.entries(SHARED_DIRECTORIES).map(([layer, names]) => ({
              target: [...SHARED_PATHS, "src/device"],
              from: `src/${layer}`,
              except: names,
              message: "Features import shared code, never the reverse.",
            })),
          ],
        },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    rules: {
      // Node and Chromium have these, so no test would fail.
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes does not implement it." },
        { object: "Array", property: "fromAsync", message: "Hermes does not implement it." },
        { object: "Intl", message: "Hermes implements only part of Intl." },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["scripts/**"],
    // The rule protects Metro's inlining of variables, and these files are not bundled.
    rules: { "expo/no-dynamic-env-var": "off" },
  },
]);
