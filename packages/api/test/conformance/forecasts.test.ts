// Expected values were derived from the recordings without this package's code.
import { forecastSchema } from "../../src/nws/forecast";
import type { NwsEndpoint } from "../support/loopbackNws";
import { startTestApi } from "../support/testApi";
import { readRecording, startReplay } from "./recordedResponses";

test.each([
  {
    name: "complete-set-afternoon/forecast",
    firstDate: "2026-07-15",
    highsF: [85, 84, 84, 83, 81],
    lowsF: [66, 62, 62, 64, 59],
    windsMph: [14, 17, 9, 10, 12],
  },
  {
    name: "quantitative-values-overnight/forecast",
    firstDate: "2026-09-02",
    highsF: [99, 98, 97, 96, 94],
    lowsF: [76, 76, 76, 73, 71],
    windsMph: [15, 20, 10, 10, 5],
  },
  {
    name: "psr-joshua-tree/forecast-2026-11-30",
    firstDate: "2026-11-30",
    highsF: [59, 55, 51, 54, 51],
    lowsF: [40, 36, 35, 37, 33],
    windsMph: [15, 20, 10, 10, 10],
  },
  {
    name: "psr-joshua-tree/forecast-2026-12-31",
    firstDate: "2026-12-31",
    highsF: [50, 47, 46, 48, 50],
    lowsF: [36, 32, 28, 32, 33],
    windsMph: [20, 25, 15, 10, 5],
  },
  {
    name: "psr-joshua-tree/forecast-2027-01-02",
    firstDate: "2027-01-02",
    highsF: [45, 46, 50, 53, 57],
    lowsF: [28, 33, 35, 36, 37],
    windsMph: [15, 10, 5, 5, 5],
  },
])("returns five days from $name", async ({ name, ...expectedValues }) => {
  const body = readRecording(name);
  const { fetchWeather } = await startReplay(body.properties.generatedAt, ["forecast", body]);

  const { daily } = await fetchWeather();

  expect({
    firstDate: daily[0]?.date,
    highsF: daily.map((day) => day.highF),
    lowsF: daily.map((day) => day.lowF),
    windsMph: daily.map((day) => day.maxWindMph),
  }).toEqual(expectedValues);
});

test.each([
  [
    "complete-set-afternoon",
    { tempF: 83, condition: "Partly Sunny", windMph: 14, gustMph: 26, windDirDeg: 300 },
  ],
  [
    "quantitative-values-overnight",
    { tempF: 79, condition: "Partly Cloudy", windMph: 10, gustMph: 14, windDirDeg: 190 },
  ],
])(
  "returns current conditions and 24 hours of gusts from %s",
  async (directory, expectedCurrent) => {
    const hourlyBody = readRecording(`${directory}/hourly`);
    const { fetchWeather } = await startReplay(
      hourlyBody.properties.generatedAt,
      ["hourly", hourlyBody],
      ["grid", readRecording(`${directory}/gridpoints`)],
    );

    const { current, hourly } = await fetchWeather();

    expect(current).toMatchObject(expectedCurrent);
    expect(hourly.filter((hour) => hour.gustMph !== null)).toHaveLength(24);
  },
);

test.each([
  ["complete-set-afternoon/points", "/gridpoints/ALY/71,67"],
  ["quantitative-values-overnight/points", "/gridpoints/TOP/32,81"],
  ["pynws-edge-cases/points", "/gridpoints/TAE/58,65"],
])("follows the URLs in %s", async (name, expectedUrl) => {
  const { nws, fetchWeather } = await startReplay("2027-01-15", ["points", readRecording(name)]);

  await fetchWeather();

  expect(nws.getRequests("grid")[0]?.url).toBe(expectedUrl);
});

test("uses the grid when every field of the hourly forecast is null", async () => {
  const { fetchWeather } = await startReplay(
    "2022-02-04T03:15:41Z",
    ["hourly", readRecording("pynws-edge-cases/gridpoints_forecast_hourly_empty_us")],
    ["grid", readRecording("pynws-edge-cases/detailed_forecast")],
  );

  expect((await fetchWeather()).current).toMatchObject({
    tempF: 66,
    windMph: 8,
    gustMph: 14,
    windDirDeg: 170,
  });
});

test.each([
  [
    "gridpoints_forecast_si",
    [
      { tempF: 41, windMph: 10 },
      { tempF: 68, windMph: 6 },
    ],
  ],
  ["gridpoints_forecast_strings_us", [{ tempF: 41, windMph: 10 }]],
])("converts the periods of %s", (name, expectedPeriods) => {
  const { periods } = forecastSchema.parse(readRecording(`pynws-edge-cases/${name}`));

  expect(periods).toMatchObject(expectedPeriods);
});

test.each([
  "pynws-edge-cases/gridpoints_forecast_si",
  "pynws-edge-cases/gridpoints_forecast_strings_us",
  "pynws-edge-cases/gridpoints_forecast_empty_us",
  // The client requests no station list, so these serve as 200 responses of the wrong shape.
  "pynws-edge-cases/gridpoints_stations",
  "complete-set-afternoon/stations",
  "quantitative-values-overnight/stations",
])("responds 502 to %s, which lacks five forecast days", async (name) => {
  const { fetchStatus } = await startReplay("2019-10-13T18:42:44Z", [
    "forecast",
    readRecording(name),
  ]);

  expect(await fetchStatus()).toBe(502);
});

test.each<[string, NwsEndpoint]>([
  ["301-adjust-precision", "points"],
  ["404-invalid-point", "points"],
  ["500-unexpected-problem-psr", "forecast"],
  ["503-grid-expired-psr-brawley", "forecast"],
])("responds 502 to the error %s from %s", async (name, endpoint) => {
  const body = readRecording(`errors/${name}`);
  const { nws, fetchStatus } = await startTestApi();
  nws.setReplies(endpoint, { status: body.status, body });

  expect(await fetchStatus()).toBe(502);
});
