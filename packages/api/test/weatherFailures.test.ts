import { HOUR_MS } from "@slipface/shared/units";
import { CACHE_TTL_MS, FAILURE_TTL_MS } from "../src/services/weatherService";
import type { NwsEndpoint, NwsReply } from "./support/loopbackNws";
import { buildForecastResponse } from "./support/nwsResponses";
import { NOW_MS, startTestApi } from "./support/testApi";

const HANG_TIMEOUT_MS = 2000;

const FORECAST_FAILURES: [string, NwsEndpoint, NwsReply][] = [
  ["a 500 from points", "points", { status: 500 }],
  ["a 503 from the forecast", "forecast", { status: 503 }],
  ["an HTML body", "forecast", { body: "<html>Maintenance</html>" }],
  ["JSON of another shape", "forecast", { body: { properties: {} } }],
  [
    "a 200 that is 89 hours old",
    "forecast",
    { body: buildForecastResponse(NOW_MS - 89 * HOUR_MS) },
  ],
  [
    "a 200 that is 25 hours old",
    "forecast",
    { body: buildForecastResponse(NOW_MS - 25 * HOUR_MS) },
  ],
];

describe.each(FORECAST_FAILURES)("after %s", (_description, endpoint, reply) => {
  test("responds 502 when there is no earlier forecast", async () => {
    const { nws, fetchStatus } = await startTestApi();
    nws.setReplies(endpoint, reply);

    expect(await fetchStatus()).toBe(502);
  });

  test("serves the last good forecast with its original fetchedAt", async () => {
    const { nws, clock, fetchWeather } = await startTestApi();
    const expectedWeather = await fetchWeather();
    nws.setReplies(endpoint, reply);
    clock.nowMs += 3 * HOUR_MS;

    expect(await fetchWeather()).toEqual(expectedWeather);
  });
});

test("responds 502 when the forecast request hangs", async () => {
  const { nws, fetchStatus } = await startTestApi({ timeoutMs: HANG_TIMEOUT_MS });
  nws.setReplies("forecast", "hang");

  expect(await fetchStatus()).toBe(502);
});

test("succeeds on the second retry", async () => {
  const { nws, fetchStatus } = await startTestApi();
  nws.setReplies(
    "forecast",
    { status: 500 },
    { status: 503 },
    { body: buildForecastResponse(NOW_MS) },
  );

  expect(await fetchStatus()).toBe(200);
});

test.each([
  [500, 3],
  [404, 1],
])("requests an endpoint that responds %d a total of %d times", async (status, expectedCount) => {
  const { nws, fetchStatus } = await startTestApi();
  nws.setReplies("points", { status });

  await fetchStatus();

  expect(nws.getRequests("points")).toHaveLength(expectedCount);
});

test.each<NwsReply>([{ status: 500 }, "hang"])(
  "marks alerts unavailable after the reply %j",
  async (reply) => {
    const { nws, fetchWeather } = await startTestApi({ timeoutMs: HANG_TIMEOUT_MS });
    nws.setReplies("alerts", reply);

    expect(await fetchWeather()).toMatchObject({ alerts: [], alertsAvailable: false });
  },
);

test("keeps a known alert when the alerts request fails", async () => {
  const { nws, clock, fetchWeather } = await startTestApi();
  await fetchWeather();
  nws.setReplies("alerts", { status: 500 });
  clock.nowMs += CACHE_TTL_MS;

  expect(await fetchWeather()).toMatchObject({
    alerts: [{ event: "Wind Advisory" }],
    alertsAvailable: false,
  });
});

test("fills the hours from the grid when the hourly request fails", async () => {
  const { nws, fetchWeather } = await startTestApi();
  nws.setReplies("hourly", { status: 500 });

  expect((await fetchWeather()).hourly[0]).toMatchObject({
    tempF: 59,
    windMph: 10,
    condition: "Sunny",
  });
});

test("reports unknown gusts when the grid request fails", async () => {
  const { nws, fetchWeather } = await startTestApi();
  nws.setReplies("grid", { status: 500 });

  expect((await fetchWeather()).hourly[0]).toMatchObject({ gustMph: null, windDirDeg: 315 });
});

describe("the cache", () => {
  test("shares one refresh among concurrent requests", async () => {
    const { nws, fetchWeather } = await startTestApi();

    await Promise.all(Array.from({ length: 50 }, () => fetchWeather()));

    expect(nws.getRequests("points")).toHaveLength(1);
  });

  test.each<[NwsEndpoint, number]>([
    ["BTTC1", CACHE_TTL_MS],
    ["alerts", FAILURE_TTL_MS],
    ["forecast", FAILURE_TTL_MS],
  ])("after a failed %s request lasts %d ms", async (endpoint, expectedTtlMs) => {
    const { nws, clock, fetchStatus } = await startTestApi();
    nws.setReplies(endpoint, { status: 500 });
    const refreshCounts = [];

    for (const elapsedMs of [0, expectedTtlMs - 1, expectedTtlMs]) {
      clock.nowMs = NOW_MS + elapsedMs;
      await fetchStatus();
      refreshCounts.push(nws.getRequests("points").length);
    }

    expect(refreshCounts).toEqual([1, 1, 2]);
  });
});
