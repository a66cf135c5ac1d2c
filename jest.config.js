const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };
const modulePathIgnorePatterns = ["<rootDir>/build/", "<rootDir>/dev/build/", "<rootDir>/server/"];

// These packages are published as ES modules or as uncompiled React Native source.
const compiledPackages = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@exodus/bytes",
  "@shopify/flash-list",
  "d3-",
  "flatbush",
  "flatqueue",
  "internmap",
  "p-limit",
  "standard-navigation",
  "suncalc",
  "yocto-queue",
];
const transformIgnorePatterns = [`/node_modules/(?!${compiledPackages.join("|")})`];

const transform = {
  "\\.m?[jt]sx?$": "babel-jest",
  "\\.zip$": "<rootDir>/__tests__/support/assetTransform.js",
};

const sharedOptions = { moduleNameMapper, modulePathIgnorePatterns, transformIgnorePatterns };

function createPhoneProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    // Jest merges this with the preset's own transforms.
    transform: { "\\.mjs$": "babel-jest" },
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/phoneSetup.js"],
    testMatch: [
      "<rootDir>/__tests__/**/*.test.tsx",
      "<rootDir>/__tests__/services/device/**/*.test.ts",
    ],
  };
}

module.exports = {
  projects: [
    {
      ...sharedOptions,
      displayName: "logic",
      transform,
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["/__tests__/reference/", "/__tests__/services/device/"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      ...sharedOptions,
      displayName: "reference",
      transform,
      testMatch: ["<rootDir>/__tests__/reference/**/*.test.ts"],
    },
  ],
  testTimeout: 60_000,
  // A worker grows past 1 GB in the screen tests, and then misses Jest's 500 ms deadline to exit.
  workerIdleMemoryLimit: "400MB",
};
