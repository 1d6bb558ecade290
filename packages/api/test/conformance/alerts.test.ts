import { parseAlertText } from "@slipface/shared/weather";
import { readRecording, startReplay } from "./recordedResponses";

async function fetchAlerts(name: string, now: string) {
  const { fetchWeather } = await startReplay(now, ["alerts", readRecording(name)]);
  const { alerts, alertsAvailable } = await fetchWeather();
  return alertsAvailable ? alerts : null;
}

test.each([
  ["alerts/none", "2026-05-14T10:00:00-07:00", []],
  [
    "alerts/psr-extreme-heat-CAZ565",
    "2026-07-16T12:00:00-07:00",
    ["Extreme Heat Warning 2026-07-16T20:00:00-07:00"],
  ],
  [
    "alerts/psr-air-quality-ends-null",
    "2026-05-14T10:00:00-07:00",
    ["Air Quality Alert 2026-05-15T20:00:00-07:00"],
  ],
  [
    "alerts/blowing-dust-ends-before-expires",
    "2026-05-14T13:00:00-07:00",
    ["Blowing Dust Advisory 2026-05-14T15:00:00-07:00"],
  ],
  [
    "alerts/wind",
    "2026-05-14T21:00:00-07:00",
    ["High Wind Warning 2026-05-15T17:00:00-07:00", "Wind Advisory 2026-05-15T19:00:00-07:00"],
  ],
  [
    "pynws-edge-cases/alerts_active_zone",
    "2019-12-20T14:00:00-08:00",
    ["Flood Watch 2019-12-22T10:00:00-08:00"],
  ],
  [
    "quantitative-values-overnight/alerts",
    "2026-09-02T07:50:00Z",
    [
      "Severe Thunderstorm Warning 2026-09-02T03:15:00-05:00",
      "Special Weather Statement 2026-09-02T04:45:00-04:00",
      "Special Weather Statement 2026-09-02T03:30:00-05:00",
    ],
  ],
])("lists the alerts of %s that are in force at %s", async (name, now, expectedAlerts) => {
  const alerts = await fetchAlerts(name, now);

  expect(alerts?.map(({ event, expires }) => `${event} ${expires}`)).toEqual(expectedAlerts);
});

test("finds the headings in a recorded bulletin", async () => {
  const alerts = await fetchAlerts("alerts/psr-extreme-heat-CAZ565", "2026-07-15T13:00:00-07:00");

  const paragraphs = parseAlertText(alerts?.[0]?.description ?? "");

  expect(paragraphs.map(({ heading }) => heading)).toEqual(["WHAT", "WHERE", "WHEN", "IMPACTS"]);
});
