import { createFakeEmitter } from "./fakeEmitter";

function createFakeStorage() {
  let savedJson = null;
  return {
    readJson: async () => savedJson,
    writeJson: jest.fn(async (json) => void (savedJson = json)),
  };
}

/** The source starts offline. `previous` is the fake from before a relaunch, whose storage carries over. */
export function createFakeWeatherDevices(previous) {
  return {
    network: createFakeEmitter(),
    source: { fetchWeather: jest.fn(() => Promise.reject(new Error("Network Error"))) },
    storage: previous?.storage ?? createFakeStorage(),
  };
}
