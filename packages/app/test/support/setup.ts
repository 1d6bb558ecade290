import { format } from "node:util";

// React Native sets this at start-up. Without it, expo-router binds `router` only after our mount effects.
globalThis.navigator ??= {};
globalThis.navigator.product = "ReactNative";

// Jest has no require.context.
jest.mock("@slipface/catalog/pictures", () => ({ getPlacePicture: () => 1 }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// expo-router installs Reanimated's mock, whose shared values lack the listeners of a swipeable row.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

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
