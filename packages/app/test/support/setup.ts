import { format } from "node:util";

// Jest has no require.context.
jest.mock("@slipface/catalog/pictures", () => ({ getPlacePicture: () => 1 }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

let consoleMessages = [];

beforeEach(() => {
  consoleMessages = [];
  for (const method of ["error", "warn"]) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A warning or error in the console fails the test that caused it.
afterEach(() => expect(consoleMessages).toEqual([]));
