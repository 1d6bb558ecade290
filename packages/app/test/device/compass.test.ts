import { watchHeadingAsync } from "expo-location";
import { getOrientationAsync, Orientation } from "expo-screen-orientation";
import { Magnetometer } from "expo-sensors";
import { setImmediate as flushPromises } from "node:timers/promises";
import { compass } from "../../src/device/compass";

const mockSubscription = { remove: jest.fn() };

jest.mock("expo-location", () => ({ watchHeadingAsync: jest.fn(async () => mockSubscription) }));
jest.mock("expo-sensors", () => ({
  Magnetometer: { setUpdateInterval: jest.fn(), addListener: jest.fn(() => mockSubscription) },
}));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  getOrientationAsync: jest.fn(),
  addOrientationChangeListener: jest.fn(() => mockSubscription),
}));

async function subscribeToCompass() {
  getOrientationAsync.mockResolvedValue(Orientation.LANDSCAPE_RIGHT);
  const listener = jest.fn();
  const unsubscribe = compass.subscribe(listener);
  await flushPromises();
  return { listener, unsubscribe, emitHeading: watchHeadingAsync.mock.calls[0][0] };
}

test("combines the heading with the field strength and the screen rotation", async () => {
  const { listener, emitHeading } = await subscribeToCompass();

  Magnetometer.addListener.mock.calls[0][0]({ x: 30, y: 0, z: 40 });
  emitHeading({ trueHeading: 10, accuracy: 3 });

  expect(listener).toHaveBeenCalledWith({
    trueHeadingDeg: 10,
    isCalibrated: true,
    fieldStrengthUt: 50,
    screenRotationDeg: 90,
  });
});

test("turns a true heading of -1 into null", async () => {
  const { listener, emitHeading } = await subscribeToCompass();

  emitHeading({ trueHeading: -1, accuracy: 3 });

  expect(listener.mock.calls[0][0].trueHeadingDeg).toBeNull();
});

test("removes all three subscriptions", async () => {
  const { unsubscribe } = await subscribeToCompass();

  unsubscribe();
  await flushPromises();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(3);
});
