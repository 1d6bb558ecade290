import { HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import { setImmediate as flushPromises } from "node:timers/promises";
import {
  buildAlert,
  buildWeatherCache,
  FETCHED_AT_MS,
} from "../../../shared/test/weather/builders";
import { startSession } from "../../src/services/startSession";
import { refreshWeather, requestWeatherRefresh } from "../../src/services/weather/refreshWeather";
import { createTestPhone } from "../support/testPhone";

const SAVED_WEATHER = buildWeatherCache({ alerts: [buildAlert()] });

async function refreshWithReply(phone, reply) {
  phone.devices.weather.source.fetchWeather.mockResolvedValueOnce(reply);
  await refreshWeather(phone.services);
}

async function createPhoneWithCache() {
  const phone = await createTestPhone();
  phone.devices.clock.advanceTime(FETCHED_AT_MS - phone.devices.clock.getNowMs());
  await refreshWithReply(phone, SAVED_WEATHER);
  return phone;
}

function buildWeatherAtOffset(offsetMs) {
  return buildWeatherCache({ fetchedAt: new Date(FETCHED_AT_MS + offsetMs).toISOString() });
}

function getCache(phone) {
  return phone.services.stores.weather.getState().cache;
}

describe("refreshWeather", () => {
  test.each([
    ["a captive portal's page", "<html>Sign in to Wi-Fi</html>"],
    ["an empty body", ""],
    ["other JSON", { status: "ok" }],
    ["a forecast without days", buildWeatherCache({ daily: [] })],
    ["an invalid fetchedAt", buildWeatherCache({ fetchedAt: "yesterday" })],
  ])("keeps the cache, in memory and in storage, after %s", async (_description, reply) => {
    const phone = await createPhoneWithCache();

    await refreshWithReply(phone, reply);

    expect(getCache(phone)).toEqual(SAVED_WEATHER);
    await phone.restartProcess();
    expect(getCache(phone)).toEqual(SAVED_WEATHER);
  });

  test("keeps the cache when the reply is older", async () => {
    const phone = await createPhoneWithCache();

    await refreshWithReply(phone, buildWeatherAtOffset(-HOUR_MS));

    expect(getCache(phone)).toEqual(SAVED_WEATHER);
  });

  test("replaces a cache that is dated in the future", async () => {
    const phone = await createPhoneWithCache();
    await refreshWithReply(phone, buildWeatherAtOffset(100 * HOUR_MS));

    await refreshWithReply(phone, SAVED_WEATHER);

    expect(getCache(phone)).toEqual(SAVED_WEATHER);
  });

  test("keeps a saved alert when the reply's alerts are unavailable", async () => {
    const phone = await createPhoneWithCache();

    await refreshWithReply(phone, buildWeatherCache({ alertsAvailable: false }));

    expect(getCache(phone).alerts).toEqual(SAVED_WEATHER.alerts);
  });

  test("shows the new forecast and reports the error when storage is full", async () => {
    const phone = await createTestPhone();
    phone.devices.weather.storage.writeJson.mockRejectedValueOnce(new Error("disk full"));

    await refreshWithReply(phone, SAVED_WEATHER);

    expect(getCache(phone)).toEqual(SAVED_WEATHER);
    expect(phone.services.stores.session.getState().writeError).toContain("disk full");
  });

  test("sends one request for overlapping calls", async () => {
    const phone = await createTestPhone();

    await Promise.all([refreshWeather(phone.services), refreshWeather(phone.services)]);

    expect(phone.devices.weather.source.fetchWeather).toHaveBeenCalledTimes(1);
  });
});

test("reports a failure to a rider who asks for a refresh during an automatic one", async () => {
  const { services } = await createTestPhone();

  await Promise.all([refreshWeather(services), requestWeatherRefresh(services)]);

  expect(services.stores.session.getState().pendingToast).toMatchObject({
    message: "Couldn't update the weather",
  });
});

test("launches without a cache when the saved JSON is truncated", async () => {
  const phone = await createTestPhone();
  await phone.devices.weather.storage.writeJson('{"fetchedAt":');

  await phone.restartProcess();

  expect(getCache(phone)).toBeNull();
});

describe("automatic refresh", () => {
  async function startPhoneSession({ isOnline }) {
    const { devices, services } = await createTestPhone();
    const { fetchWeather } = devices.weather.source;
    if (isOnline) fetchWeather.mockResolvedValue(SAVED_WEATHER);
    startSession(services);
    await flushPromises();
    return { devices, services, fetchWeather };
  }

  test("fails at launch without a message", async () => {
    const { services, fetchWeather } = await startPhoneSession({ isOnline: false });

    expect(fetchWeather).toHaveBeenCalledTimes(1);
    expect(services.stores.session.getState().pendingToast).toBeNull();
  });

  test("runs once when signal returns", async () => {
    const { devices, fetchWeather } = await startPhoneSession({ isOnline: false });

    for (const isOnline of [false, true, true]) {
      devices.weather.network.emitEvent(isOnline);
      await flushPromises();
    }

    expect(fetchWeather).toHaveBeenCalledTimes(2);
  });

  test.each([
    { isOnline: true, intervalMinutes: 15 },
    { isOnline: false, intervalMinutes: 2 },
  ])(
    "repeats after $intervalMinutes minutes with isOnline $isOnline",
    async ({ isOnline, intervalMinutes }) => {
      const { devices, fetchWeather } = await startPhoneSession({ isOnline });

      devices.clock.advanceTime((intervalMinutes - 1) * MINUTE_MS);
      expect(fetchWeather).toHaveBeenCalledTimes(1);
      devices.clock.advanceTime(MINUTE_MS);
      expect(fetchWeather).toHaveBeenCalledTimes(2);
    },
  );

  test("waits while the phone is locked", async () => {
    const { devices, fetchWeather } = await startPhoneSession({ isOnline: true });

    devices.lifecycle.setIsActive(false);
    devices.clock.advanceTime(HOUR_MS);
    expect(fetchWeather).toHaveBeenCalledTimes(1);
    devices.lifecycle.setIsActive(true);
    expect(fetchWeather).toHaveBeenCalledTimes(2);
  });
});
