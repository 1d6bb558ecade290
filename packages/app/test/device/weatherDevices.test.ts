import axios from "axios";
import { addNetworkStateListener } from "expo-network";
import { createWeatherDevices } from "../../src/device/weatherDevices";

jest.mock("axios", () => ({ get: jest.fn(async () => ({ data: "body" })) }));
jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

const { network, source, storage } = createWeatherDevices("https://api.slipface.example");

test("requests the fixed point with a 10 s timeout", async () => {
  await source.fetchWeather();

  expect(axios.get).toHaveBeenCalledWith("https://api.slipface.example/weather", {
    params: { lat: 32.99, lon: -115.07 },
    timeout: 10_000,
  });
});

test("reads back the JSON that it wrote to AsyncStorage", async () => {
  await storage.writeJson("{}");

  expect(await storage.readJson()).toBe("{}");
});

test("reports online only when the internet is reachable", () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: true, isInternetReachable: false });
  emitState({ isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test("removes the network listener on unsubscribe", () => {
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(addNetworkStateListener.mock.results[0].value.remove).toHaveBeenCalled();
});
