import { readRecording, startReplay } from "./recordedResponses";

async function fetchCurrent(name: string, now: string) {
  const recording = readRecording(name);
  // Each feature of an observation list has the shape of the latest observation.
  const { fetchWeather } = await startReplay(now, ["QCAC1", recording.features?.[0] ?? recording]);
  return (await fetchWeather()).current;
}

test.each([
  ["complete-set-afternoon/observations", "2026-07-15T20:08:00Z", 77, 14, 270],
  ["quantitative-values-overnight/observation_latest", "2026-09-02T07:50:00Z", 72, 15, 160],
  ["pynws-edge-cases/stations_observations_latest", "2022-03-03T00:00:00Z", 73, 5, 20],
  ["pynws-edge-cases/stations_observations_alternate_units", "2019-06-27T11:00:00Z", 10, 6, 10],
  ["pynws-edge-cases/stations_observations_other_unitcode", "2019-06-27T11:00:00Z", 50, 22, 10],
])("converts %s", async (name, now, tempF, windMph, windDirDeg) => {
  expect(await fetchCurrent(name, now)).toMatchObject({
    source: "observation",
    tempF,
    windMph,
    windDirDeg,
  });
});

test.each([
  "pynws-edge-cases/stations_observations_empty",
  "pynws-edge-cases/stations_observations_missing_value",
])("falls back to the forecast for %s", async (name) => {
  expect((await fetchCurrent(name, "2019-06-27T11:00:00Z")).source).toBe("forecast");
});
