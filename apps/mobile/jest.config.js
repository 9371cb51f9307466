const ES_MODULE_PACKAGES = [
  "@expo",
  "@legendapp",
  "@react-native",
  "@shopify/react-native-skia",
  "d3-",
  "expo",
  "internmap",
  "its-fine",
  "react-native",
  "standard-navigation",
  "victory-native",
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [...testMatch, `<rootDir>/{src,test}/**/*.test.${platform}.tsx`],
    testEnvironment: "@shopify/react-native-skia/jestEnv.js",
    resolver: "react-native-reanimated/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup.js"],
    setupFilesAfterEnv: ["@shopify/react-native-skia/jestSetup.js", "<rootDir>/test/setup.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join("|")}))`,
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native-reanimated/plugin/",
    ],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    clearMocks: true,
  };
}

// These reach code that branches on Platform.OS, so they also run under the iOS preset.
const PLATFORM_TESTS = [
  "<rootDir>/src/device/native/tabs.test.tsx",
  "<rootDir>/test/{navigation,auth/update,receipts/receipt-sharing,ui/sheet}.test.tsx",
];

module.exports = {
  // The first screen test of a run also transforms every route.
  testTimeout: 120_000,
  // Each screen test file retains at least 25 MB, which slows garbage collection in later files.
  workerIdleMemoryLimit: "600MB",
  projects: [
    createProject("android", ["<rootDir>/{src,test}/**/*.test.{ts,tsx}"]),
    createProject("ios", PLATFORM_TESTS),
  ],
};
