import { weatherCacheSchema } from "@slipface/shared/weather";
import { createApp } from "../../src/app";
import { parseEnvironment } from "../../src/environment";
import { createNwsClient } from "../../src/nws/client";
import { createWeatherService } from "../../src/services/weatherService";
import { startLoopbackNws, type LoopbackNws } from "./loopbackNws";

export const NOW_MS = Date.parse("2027-01-15T12:20:00-08:00");
export const WEATHER_PATH = "/weather?lat=32.99&lon=-115.07";

const runningServers: LoopbackNws[] = [];

afterEach(() => Promise.all(runningServers.splice(0).map((server) => server.stop())));

/** Creates the API in this process, with a fake clock and a loopback NWS that stops after the test. */
export async function startTestApi({ nowMs = NOW_MS, timeoutMs = 4000, variables = {} } = {}) {
  const nws = await startLoopbackNws(nowMs);
  runningServers.push(nws);
  const clock = { nowMs };
  const logger = { warn: jest.fn() };
  const nwsClient = createNwsClient({
    baseUrl: nws.baseUrl,
    userAgent: "Slipface tests",
    timeoutMs,
    retryDelayMs: 0,
    logger,
  });
  const app = createApp({
    environment: parseEnvironment(variables),
    weatherService: createWeatherService({ nwsClient, getNowMs: () => clock.nowMs, logger }),
    publicDirectory: __dirname,
  });

  async function fetchWeather(path = WEATHER_PATH) {
    return weatherCacheSchema.parse(await (await app.request(path)).json());
  }

  async function fetchStatus(path = WEATHER_PATH) {
    return (await app.request(path)).status;
  }

  return { app, nws, clock, logger, fetchWeather, fetchStatus };
}
