import { HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import type { NwsEndpoint } from "./support/loopbackNws";
import {
  buildAlertsResponse,
  buildHourlyResponse,
  buildObservationResponse,
} from "./support/nwsResponses";
import { NOW_MS, startTestApi } from "./support/testApi";

async function fetchWeatherWith(...bodies: [NwsEndpoint, unknown][]) {
  const { nws, fetchWeather } = await startTestApi();
  for (const [endpoint, body] of bodies) nws.setReplies(endpoint, { body });
  return fetchWeather();
}

async function fetchCurrent(observationResponse: object) {
  return (await fetchWeatherWith(["QCAC1", observationResponse])).current;
}

async function fetchAlerts(...overrides: object[]) {
  return (await fetchWeatherWith(["alerts", buildAlertsResponse(NOW_MS, overrides)])).alerts;
}

describe("current conditions", () => {
  test("come from an observation under 90 minutes old", async () => {
    expect(await fetchCurrent(buildObservationResponse(NOW_MS - 89 * MINUTE_MS))).toEqual({
      tempF: 71,
      condition: "Mostly Sunny",
      windMph: 18,
      gustMph: 31,
      windDirDeg: 270,
      uvIndex: 3.4,
      source: "observation",
      gustSource: "observation",
      station: { id: "QCAC1", name: "Test Station", observedAt: "2027-01-15T10:51:00-08:00" },
    });
  });

  test("come from the forecast when the observation is 90 minutes old", async () => {
    expect(await fetchCurrent(buildObservationResponse(NOW_MS - 90 * MINUTE_MS))).toMatchObject({
      tempF: 60,
      windMph: 12,
      gustMph: 25,
      windDirDeg: 280,
      source: "forecast",
      station: null,
    });
  });

  test("ignore a reading that failed quality control", async () => {
    const response = buildObservationResponse(NOW_MS);
    response.properties.temperature.qualityControl = "X";

    expect((await fetchCurrent(response)).source).toBe("forecast");
  });

  test("come from the nearer of two stations", async () => {
    const { current } = await fetchWeatherWith([
      "BTTC1",
      buildObservationResponse(NOW_MS, { lat: 32.99 }),
    ]);

    expect(current.station?.id).toBe("BTTC1");
  });

  test("come from the farther station when the nearer one has no temperature", async () => {
    const { current } = await fetchWeatherWith(
      ["QCAC1", buildObservationResponse(NOW_MS, { tempC: null })],
      ["BTTC1", buildObservationResponse(NOW_MS, { lat: 32.7 })],
    );

    expect(current.station?.id).toBe("BTTC1");
  });

  test("take the forecast gust when the station reports none", async () => {
    const current = await fetchCurrent(buildObservationResponse(NOW_MS, { gustKph: null }));

    expect(current).toMatchObject({ source: "observation", gustMph: 25, gustSource: "forecast" });
  });

  test("omit a forecast gust that is below the measured wind", async () => {
    const current = await fetchCurrent(
      buildObservationResponse(NOW_MS, { windKph: 60, gustKph: null }),
    );

    expect(current.gustMph).toBeNull();
  });

  test("have no wind direction in calm air", async () => {
    const current = await fetchCurrent(buildObservationResponse(NOW_MS, { windKph: 0 }));

    expect(current.windDirDeg).toBeNull();
  });
});

describe("the hourly forecast", () => {
  test("covers 24 hours from the current one, even if the response starts earlier", async () => {
    const { hourly } = await fetchWeatherWith([
      "hourly",
      buildHourlyResponse(NOW_MS - 5 * HOUR_MS),
    ]);

    expect(hourly).toHaveLength(24);
    expect(hourly[0]).toMatchObject({ startsAt: "2027-01-15T20:00:00.000Z", tempF: 65 });
  });

  test("takes each gust from the grid interval that holds the hour", async () => {
    const { hourly } = await fetchWeatherWith();

    expect(hourly.slice(0, 5).map((hour) => hour.gustMph)).toEqual([25, 25, null, 20, 20]);
  });
});

describe("the daily forecast", () => {
  test("pairs each day with the following night", async () => {
    const { daily } = await fetchWeatherWith();

    expect(daily[0]).toEqual({
      date: "2027-01-15",
      highF: 74,
      lowF: 47,
      condition: "Sunny",
      maxWindMph: 13,
    });
  });

  test("starts tomorrow once the daytime period has ended", async () => {
    const { fetchWeather } = await startTestApi({ nowMs: NOW_MS + 8 * HOUR_MS });

    expect((await fetchWeather()).daily[0]).toMatchObject({
      date: "2027-01-16",
      highF: 75,
      lowF: 48,
    });
  });
});

describe("alerts", () => {
  test("carry their text", async () => {
    expect(await fetchAlerts({ description: "Gusts.", instruction: "Take cover." })).toMatchObject([
      { event: "Wind Advisory", description: "Gusts.", instruction: "Take cover." },
    ]);
  });

  test("last until the hazard ends, or without an end until the message expires", async () => {
    expect(await fetchAlerts({}, { ends: null })).toMatchObject([
      { expires: "2027-01-15T20:20:00-08:00" },
      { expires: "2027-01-15T14:20:00-08:00" },
    ]);
  });

  test("are sorted by severity", async () => {
    expect(await fetchAlerts({ severity: "Minor" }, { severity: "Extreme" })).toMatchObject([
      { severity: "Extreme" },
      { severity: "Minor" },
    ]);
  });

  test.each([{ status: "Test" }, { messageType: "Cancel" }, { ends: "2027-01-15T12:00:00-08:00" }])(
    "exclude a message with %j",
    async (fields) => {
      expect(await fetchAlerts(fields)).toEqual([]);
    },
  );
});
