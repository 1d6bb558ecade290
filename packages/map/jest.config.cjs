/** Dependencies that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = ["@?react-native", "@?expo", "supercluster", "kdbush"];

module.exports = {
  maxWorkers: "100%",
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    clearMocks: true,
    fakeTimers: { enableGlobally: true },
  })),
  // The first render transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
