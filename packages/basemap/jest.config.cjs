const { projects } = require("../../jest.base.cjs");

// Reading a global in Jest's sandbox is slow, and the pixel loops read these for every pixel.
// Jest cannot inject NaN, so those loops write Number.NaN.
const sandboxInjectedGlobals = ["Math", "Number"];
const globalSetup = "<rootDir>/test/support/globalSetup.cjs";

module.exports = {
  projects: projects.map((project) => ({ ...project, sandboxInjectedGlobals, globalSetup })),
};
