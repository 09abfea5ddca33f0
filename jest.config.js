const UNCOMPILED_PACKAGES =
  "react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|immer|react-redux";

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/tests/**/*.test.{ts,tsx}"],
    setupFilesAfterEnv: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/support/setup.js",
    ],
    modulePathIgnorePatterns: ["<rootDir>/server/"],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES})`,
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    fakeTimers: { enableGlobally: true, now: Date.parse("2027-01-13T09:00:00Z") },
    clearMocks: true,
  })),
};
