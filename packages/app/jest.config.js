/** Dependencies that ship untranspiled code or only ES modules. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@shopify/flash-list",
  "standard-navigation",
  "flatbush|flatqueue|kdbush|supercluster",
  "saxen|entities",
  "p-limit|p-retry|is-network-error|quick-lru|yocto-queue",
];

const [nodeProject] = require("../../jest.base.cjs").projects;

/** The use cases need no React Native, so their tests run once, on plain Node. */
const servicesProject = {
  ...nodeProject,
  displayName: "services",
  roots: ["<rootDir>/test/services"],
  transform: { ...nodeProject.transform, "\\.sql$": "<rootDir>/test/support/transformText.js" },
};

const platformProjects = ["ios", "android"].map((platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ["<rootDir>/test/**/*.test.{ts,tsx}"],
  // A file named *.ios.test.* or *.android.test.* runs on that platform only.
  testPathIgnorePatterns: ["/test/(native|services)/", `\\.(?!${platform})(ios|android)\\.test\\.`],
  modulePathIgnorePatterns: ["<rootDir>/(ios|android|dist|\\.cache)/"],
  resolver: "react-native-reanimated/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/@react-native/babel-preset/",
  ],
  clearMocks: true,
}));

module.exports = {
  maxWorkers: "100%",
  projects: [servicesProject, ...platformProjects],
  // The first render in a cold run transforms the whole route tree.
  testTimeout: 180_000,
  // A worker that has loaded React Native many times needs more than the default 500 ms to exit.
  workerGracefulExitTimeout: 10_000,
};
