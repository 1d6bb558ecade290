/** Jest settings for the workspaces that run on plain Node. */
const baseProject = {
  testEnvironment: "node",
  transform: { "^.+\\.m?[jt]s$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  // Several dependencies ship only ES modules, which Jest cannot load untransformed.
  transformIgnorePatterns: ["/node_modules/(sharp|@img|piscina|esbuild|zod)/"],
};

module.exports = {
  maxWorkers: "100%",
  projects: [
    {
      ...baseProject,
      displayName: "unit",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["/test/conformance/"],
    },
    {
      ...baseProject,
      displayName: "conformance",
      testMatch: ["<rootDir>/test/conformance/**/*.test.ts"],
    },
  ],
};
