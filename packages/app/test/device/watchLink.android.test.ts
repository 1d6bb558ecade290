import { createWatchLink } from "../../src/device/watchLink";

test("Android has no watch link", () => {
  expect(createWatchLink()).toBeNull();
});
