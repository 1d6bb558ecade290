const [nodeProject] = require("../../jest.base.cjs").projects;

/** Assertions on what `expo prebuild` and `expo export` generate. */
module.exports = {
  ...nodeProject,
  displayName: "native",
  roots: ["<rootDir>/test/native"],
};
