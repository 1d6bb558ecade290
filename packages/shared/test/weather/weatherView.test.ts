import { getLocalTime } from "../../src/sun";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../src/units";
import { buildWeatherView, classifyCondition } from "../../src/weather";
import { buildAlert, buildWeatherCache, DUNES, FETCHED_AT_MS } from "./builders";

function buildViewAtAge(ageMs: number) {
  return buildWeatherView(
    buildWeatherCache({ alerts: [buildAlert()] }),
    FETCHED_AT_MS + ageMs,
    DUNES,
  );
}

test("becomes stale only after 24 hours", () => {
  expect(buildViewAtAge(DAY_MS).isStale).toBe(false);
  expect(buildViewAtAge(DAY_MS + 1).isStale).toBe(true);
});

test("reports age 0 when the device clock is behind the server", () => {
  expect(buildViewAtAge(-MINUTE_MS).ageMs).toBe(0);
});

test("keeps today until local midnight, although the UTC date has changed", () => {
  expect(buildViewAtAge(11 * HOUR_MS).daily[0]?.date).toBe("2027-01-15");
});

test("drops past days", () => {
  expect(buildViewAtAge(3 * DAY_MS).daily.map((day) => day.date)).toEqual([
    "2027-01-18",
    "2027-01-19",
  ]);
});

test("drops past hours and keeps the hour in progress", () => {
  expect(buildViewAtAge(3.5 * HOUR_MS).hourly).toHaveLength(21);
});

test("keeps a reading that is under 90 minutes old", () => {
  expect(buildViewAtAge(89 * MINUTE_MS).current.tempF).toBe(71);
});

test("replaces an older reading with the saved forecast for the current hour", () => {
  expect(buildViewAtAge(90 * MINUTE_MS)).toMatchObject({
    current: { tempF: 64, source: "forecast", station: null },
    currentAt: new Date(FETCHED_AT_MS + HOUR_MS).toISOString(),
    fallbackDay: null,
  });
});

test("falls back to today's forecast after the last saved hour", () => {
  expect(buildViewAtAge(DAY_MS).fallbackDay?.date).toBe("2027-01-16");
});

test("keeps the reading and its time after the last saved day", () => {
  expect(buildViewAtAge(5 * DAY_MS)).toMatchObject({
    current: { tempF: 71 },
    currentAt: new Date(FETCHED_AT_MS).toISOString(),
    fallbackDay: null,
  });
});

test("drops an alert when its hazard ends", () => {
  expect(buildViewAtAge(8 * HOUR_MS - 1).alerts).toHaveLength(1);
  expect(buildViewAtAge(8 * HOUR_MS).alerts).toEqual([]);
});

test("recomputes sunset for the current date", () => {
  const { sunset } = buildViewAtAge(2 * DAY_MS);

  expect(getLocalTime(Date.parse(sunset), DUNES.timeZone)).toMatchObject({
    date: "2027-01-17",
    hour: 16,
  });
});

test("recomputes the UV index for the current time", () => {
  expect(buildViewAtAge(9 * HOUR_MS).current.uvIndex).toBe(0);
});

test.each([
  ["Mostly Sunny", "clear"],
  ["Partly Sunny", "partlyCloudy"],
  ["Mostly Cloudy", "cloudy"],
  ["Sunny then Patchy Blowing Dust", "dust"],
  ["Chance Showers And Thunderstorms", "thunderstorm"],
  ["Clear and Breezy", "wind"],
  ["Volcanic Ash", "unknown"],
])("classifies the condition %s as %s", (condition, expectedKind) => {
  expect(classifyCondition(condition)).toBe(expectedKind);
});
