import { parseAlertText, retainKnownAlerts } from "../../src/weather";
import { buildAlert, buildWeatherCache } from "./builders";

describe("retainKnownAlerts", () => {
  const previous = buildWeatherCache({ alerts: [buildAlert()] });

  test("keeps a known alert when the alerts request failed", () => {
    const next = buildWeatherCache({ alertsAvailable: false });

    expect(retainKnownAlerts(next, previous)).toMatchObject({
      alerts: previous.alerts,
      alertsAvailable: false,
    });
  });

  test("drops a known alert that has ended", () => {
    const next = buildWeatherCache({ alertsAvailable: false, fetchedAt: "2027-01-17T00:00:00Z" });

    expect(retainKnownAlerts(next, previous).alerts).toEqual([]);
  });

  test("drops a known alert that the service no longer lists", () => {
    expect(retainKnownAlerts(buildWeatherCache(), previous).alerts).toEqual([]);
  });
});

describe("parseAlertText", () => {
  test("joins hard-wrapped lines", () => {
    expect(parseAlertText("Secure outdoor\nobjects.\n")).toEqual([
      { heading: null, text: "Secure outdoor objects." },
    ]);
  });

  test("separates each heading from its text", () => {
    expect(parseAlertText("* WHAT...West winds.\n\nHAZARD...60 mph gusts.")).toEqual([
      { heading: "WHAT", text: "West winds." },
      { heading: "HAZARD", text: "60 mph gusts." },
    ]);
  });
});
