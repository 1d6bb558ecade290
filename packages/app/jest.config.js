/** Dependencies that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "standard-navigation",
  "flatbush|flatqueue|kdbush|supercluster",
  "htmlparser2|entities|dom(handler|utils|elementtype|-serializer)",
  "p-limit|p-retry|is-network-error|quick-lru|yocto-queue",
];

module.exports = {
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["/test/native/"],
    modulePathIgnorePatterns: ["<rootDir>/(ios|android|dist|\\.cache)/"],
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    clearMocks: true,
  })),
  // The first render in a cold run transforms the whole route tree.
  testTimeout: 180_000,
};
