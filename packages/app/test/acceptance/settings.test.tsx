import { offsetPosition } from "@slipface/shared/geo";
import { act, screen } from "@testing-library/react-native";
import { buildWeatherCache } from "../../../shared/test/weather/builders";
import { setCamp } from "../../src/services/camp/campService";
import { startGuidance } from "../../src/services/guidance/guidanceService";
import { startRecording } from "../../src/services/recording/recordingService";
import { updateSettings } from "../../src/services/settings/settingsService";
import { dropWaypoint } from "../../src/services/waypoints/dropWaypoint";
import { buildTrack, saveTracks } from "../support/tracks";
import { OPEN_DUNES } from "../support/positions";
import { renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

async function openRoute(initialUrl, { settings = {} } = {}) {
  const phone = await createTestPhone({ settings: { disclaimerAccepted: true, ...settings } });
  await phone.deliverFix();
  return { phone, app: await renderApp(phone, { initialUrl }) };
}

describe("Settings", () => {
  test("a change of units reaches a screen that is already open", async () => {
    const { app } = await openRoute("/");

    await app.pressButton("Settings");
    await app.user.press(screen.getByRole("radio", { name: "Km, meters" }));
    await app.pressButton("Back");

    expect(screen.getByText("±4 m")).toBeOnTheScreen();
  });

  test("keeps the off-track threshold, shown in feet, after a relaunch", async () => {
    const { app } = await openRoute("/settings");

    await app.pressButton("Increase off-track distance");
    await app.relaunchApp({ initialUrl: "/settings" });

    expect(screen.getByText("197 ft")).toBeOnTheScreen();
  });

  test.each([
    [20, "Decrease off-track distance"],
    [200, "Increase off-track distance"],
  ])('at %i m, "%s" is disabled', async (offTrackM, name) => {
    await openRoute("/settings", { settings: { offTrackM } });

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  test("turns vibration off", async () => {
    const { phone, app } = await openRoute("/settings");

    await app.user.press(screen.getByRole("switch", { name: "Vibration" }));

    expect(phone.services.stores.settings.getState().vibrate).toBe(false);
  });
});

describe("switching to metric units", () => {
  const IMPERIAL_UNIT_PATTERN = /\b(ft|mi|mph|Fahrenheit)\b|\d (feet|mile|inch)|°F/;
  const TRACK = buildTrack();

  /** Gives every screen figures to show: a fix, camp, a waypoint, a track, a ride and a forecast. */
  async function createPopulatedPhone() {
    const phone = await createTestPhone();
    phone.devices.permissions.state.backgroundLocation = "granted";
    phone.devices.weather.source.fetchWeather.mockResolvedValue(buildWeatherCache());
    saveTracks(phone, [TRACK]);
    setCamp(phone.services, offsetPosition(OPEN_DUNES, 0, 2000));
    await phone.deliverFix();
    await startRecording(phone.services);
    return { phone, waypoint: await dropWaypoint(phone.services) };
  }

  function listImperialTexts() {
    return [
      ...screen.queryAllByText(IMPERIAL_UNIT_PATTERN).map(({ props }) => String(props.children)),
      ...screen
        .queryAllByLabelText(IMPERIAL_UNIT_PATTERN)
        .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel),
    ];
  }

  test.each([
    { url: "/" },
    { url: "/camp" },
    { url: "/guidance" },
    { url: "/places" },
    { url: "/place/wash-6" },
    { url: "/waypoints" },
    { url: "/waypoint/WAYPOINT_ID" },
    { url: "/where-am-i" },
    { url: "/record" },
    { url: "/tracks" },
    { url: `/track/${TRACK.id}` },
    { url: "/follow", target: { type: "track", refId: TRACK.id, direction: "forward" } },
    { url: "/weather" },
    { url: "/s?n=Lunch&lat=32.96&lon=-115.1" },
    { url: "/settings" },
    { url: "/settings/rules" },
    { url: "/settings/about" },
  ])(
    "converts every shown and spoken figure of $url",
    async ({ url, target = { type: "camp" } }) => {
      const { phone, waypoint } = await createPopulatedPhone();
      await startGuidance(phone.services, target);
      await phone.deliverFix();
      await renderApp(phone, { initialUrl: url.replace("WAYPOINT_ID", waypoint.id) });
      expect(listImperialTexts()).not.toEqual([]);

      await act(() => updateSettings(phone.services, { units: "metric" }));

      expect(listImperialTexts()).toEqual([]);
    },
  );
});
