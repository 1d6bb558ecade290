import { startApiProcess } from "@slipface/api/test/support/apiProcess";
import { startLoopbackNws } from "@slipface/api/test/support/loopbackNws";
import { offsetPosition } from "@slipface/shared/geo";
import { buildAppLink, buildSharePath } from "@slipface/shared/shareLinks";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import { act, screen } from "@testing-library/react-native";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import {
  buildAlert,
  buildWeatherCache,
  FETCHED_AT_MS,
} from "../../../shared/test/weather/builders";
import { createWeatherSource } from "../../src/device/weatherSource";
import { setCamp } from "../../src/services/camp/campService";
import { redirectSystemPath } from "../../app/+native-intent";
import { OPEN_DUNES, START_TIME_MS } from "../support/positions";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

// Jest has no native XMLHttpRequest, so axios sends its requests through node:http.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));

const DAY_LABEL = /, high \d+ degrees/;

describe("with the real client, the real server and a loopback NWS", () => {
  let nws;
  let api;

  beforeAll(async () => {
    nws = await startLoopbackNws(START_TIME_MS);
    api = await startApiProcess({
      NWS_BASE_URL: nws.baseUrl,
      // Stops the server's clock at the test phone's start time.
      NODE_OPTIONS: `--import=data:text/javascript,Date.now=()=>${START_TIME_MS}`,
    });
  });

  afterAll(() => Promise.all([api.stop(), nws.stop()]));

  async function launchOnline() {
    const phone = await createTestPhone();
    const { fetchWeather } = phone.devices.weather.source;
    fetchWeather.mockImplementation(createWeatherSource(api.baseUrl).fetchWeather);
    await phone.deliverFix();
    const app = await renderApp(phone);
    await act(() => fetchWeather.mock.results[0].value);
    return app;
  }

  function expectFullForecast() {
    expect(screen.getByLabelText("71 degrees Fahrenheit")).toBeVisible();
    expect(screen.getByLabelText("Wind, 18 miles per hour from the west")).toBeVisible();
    expect(screen.getByText("Gusts 31")).toBeVisible();
    expect(screen.getByLabelText(/^UV \(est.\), \d+$/)).toBeVisible();
    expect(screen.getByLabelText(/^Sunset, \d:\d\d PM$/)).toBeVisible();
    expect(screen.getAllByLabelText(DAY_LABEL)).toHaveLength(5);
    expect(screen.getByText("Wind Advisory")).toBeVisible();
  }

  test("check 9: shows the forecast online, and the same data with its age after an offline relaunch", async () => {
    const app = await launchOnline();
    await app.pressTab("Weather");
    expectFullForecast();

    const offlineApp = await app.relaunchApp({ initialUrl: "/weather" });
    await offlineApp.advanceTime(HOUR_MS);

    expectFullForecast();
    expect(screen.getByText("Updated 1 h ago")).toBeVisible();
  });

  test("the app's only request carries the fixed dune point, not the rider's position", async () => {
    const requestPaths = [];
    const recordRequest = ({ request }) => requestPaths.push(request.path);
    const fetchSpy = jest.spyOn(globalThis, "fetch").mockImplementation();
    subscribe("http.client.request.start", recordRequest);

    const app = await launchOnline();
    await app.pressButton("Mark Camp");
    for (const tabName of ["Places", "Record", "Tracks", "Weather"]) await app.pressTab(tabName);
    unsubscribe("http.client.request.start", recordRequest);

    expect(requestPaths).toEqual(["/weather?lat=32.99&lon=-115.07"]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe("the Weather tab", () => {
  const { hourly } = buildWeatherCache();

  /** Only the launch refresh succeeds. Hours are left out unless given, since they are slow to render. */
  async function openWeather(overrides = {}, settings = {}) {
    const phone = await createTestPhone({ settings: { disclaimerAccepted: true, ...settings } });
    phone.devices.clock.advanceTime(FETCHED_AT_MS - START_TIME_MS);
    await phone.restartProcess();
    phone.devices.weather.source.fetchWeather.mockResolvedValueOnce(
      buildWeatherCache({ hourly: [], ...overrides }),
    );
    return { phone, app: await renderApp(phone, { initialUrl: "/weather" }) };
  }

  test("shows progress during the first request", async () => {
    const phone = await createTestPhone();
    phone.devices.weather.source.fetchWeather.mockReturnValue(new Promise(() => {}));

    await renderApp(phone, { initialUrl: "/weather" });

    expect(screen.getByText("Getting the forecast")).toBeVisible();
  });

  test("says that nothing is saved, and still shows the sunset", async () => {
    await renderApp(await createTestPhone(), { initialUrl: "/weather" });

    expect(screen.getByText("No forecast saved yet; open once with signal")).toBeVisible();
    expect(screen.getByLabelText("Sunset, 4:51 PM")).toBeVisible();
  });

  test("lists 24 hours in the rider's units", async () => {
    await openWeather({ hourly }, { units: "metric" });

    expect(screen.getAllByLabelText(/, gusts 50 kilometers per hour$/)).toHaveLength(24);
    expect(
      screen.getByLabelText(/^Now, Sunny, 18 degrees Celsius, wind 29 kilometers/),
    ).toBeVisible();
  });

  test("leads with the forecast for this hour once the reading is old", async () => {
    const { app } = await openWeather({ hourly: hourly.slice(0, 4) });

    await app.advanceTime(3 * HOUR_MS);

    expect(screen.getByLabelText("62 degrees Fahrenheit")).toBeVisible();
    expect(screen.getByText("Forecast for 3:00 PM today")).toBeVisible();
  });

  test("leads with today's high, low and top wind after the last saved hour", async () => {
    const { app } = await openWeather();

    await app.advanceTime(2 * DAY_MS);

    expect(screen.getByLabelText(/^High 74 degrees Fahrenheit, low 47/)).toBeVisible();
    expect(screen.getByLabelText("Top wind, 12 miles per hour")).toBeVisible();
  });

  test.each([
    ["evening", 9],
    ["early morning", 15],
  ])("shows the next sunrise in the %s", async (_period, hoursAfterNoon) => {
    const { app } = await openWeather();

    await app.advanceTime(hoursAfterNoon * HOUR_MS);

    expect(screen.getByText(/^Sunrise 6:4\d$/)).toBeVisible();
  });

  test("labels the forecast stale after 24 hours", async () => {
    const { app } = await openWeather();

    await app.advanceTime(DAY_MS);
    expect(screen.queryByText("Stale forecast")).toBeNull();
    await app.advanceTime(MINUTE_MS);
    expect(screen.getByText("Stale forecast")).toBeVisible();
  });

  test("drops past days and ended alerts while offline", async () => {
    const { app } = await openWeather({ alerts: [buildAlert()] });

    await app.advanceTime(2 * DAY_MS);

    expect(screen.getAllByLabelText(DAY_LABEL)).toHaveLength(3);
    expect(screen.getByText("No saved alerts. Newer ones may be missing.")).toBeVisible();
  });

  test("never presents a failed alerts request as no alerts", async () => {
    await openWeather({ alertsAvailable: false });

    expect(screen.getByText("Alerts unavailable")).toBeVisible();
    expect(screen.queryByText("No active weather alerts")).toBeNull();
  });

  test("opens an alert's text", async () => {
    const { app } = await openWeather({ alerts: [buildAlert()] });

    await app.pressButton("Wind Advisory, Until 8:00 PM today");

    expect(screen.getByText("West winds 20 to 30 mph.")).toBeVisible();
    expect(screen.getByText("Secure outdoor objects.")).toBeVisible();
  });

  test("shows when a future alert begins", async () => {
    await openWeather({
      alerts: [
        buildAlert({ onset: "2027-01-16T14:00:00-08:00", expires: "2027-01-17T04:00:00-08:00" }),
      ],
    });

    expect(screen.getByText("From 2:00 PM tomorrow until 4:00 AM Sunday")).toBeVisible();
  });

  test("refreshes on a pull", async () => {
    const { phone } = await openWeather();
    phone.devices.weather.source.fetchWeather.mockResolvedValueOnce(
      buildWeatherCache({ hourly: [], alerts: [buildAlert()] }),
    );
    const [scrollView] = screen.container.queryAll((element) => element.props.refreshControl);

    await act(async () => scrollView.props.refreshControl.props.onRefresh());

    expect(screen.getByText("Wind Advisory")).toBeVisible();
  });

  test("reports a failed refresh that the rider asked for", async () => {
    const { app } = await openWeather();

    await app.pressButton("Refresh, Updated just now");

    expect(await screen.findByText("Couldn't update the weather")).toBeOnTheScreen();
  });
});

describe("share links, offline", () => {
  const SPOT = { name: "Lunch bowl", ...offsetPosition(OPEN_DUNES, 0, 2000) };

  async function openRoute(initialUrl = buildSharePath(SPOT)) {
    const phone = await createTestPhone();
    const app = await renderApp(phone, { initialUrl });
    await app.deliverFix();
    return { app, phone, stores: phone.services.stores };
  }

  test("check 10: Share on a place sends its name, coordinates and link", async () => {
    const { app, phone } = await openRoute("/place/oldsmobile-hill");

    await app.pressButton("Share");

    expect(phone.devices.system.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Oldsmobile Hill\n(\S+), (\S+)\nhttps:.*\/s\?n=Oldsmobile%20Hill&lat=\1&lon=\2$/,
      ),
    );
  });

  test("show the pin and the distance", async () => {
    await openRoute();

    expect(getMapProps().pins).toContainEqual(expect.objectContaining({ label: SPOT.name }));
    expect(screen.getByLabelText("Distance, 1.2 miles")).toBeVisible();
  });

  test("show a name as typed", async () => {
    const name = `<b>"A&B"</b> #2 + %41 🌵`;

    await openRoute(redirectSystemPath({ path: buildAppLink({ ...SPOT, name }) }));

    expect(screen.getByRole("heading", { name })).toBeVisible();
  });

  test("start guidance on Go", async () => {
    const { app, stores } = await openRoute();

    await app.pressButton("Go");

    expect(app.getPathname()).toBe("/guidance");
    expect(stores.guidance.getState().target).toMatchObject({ type: "spot", name: SPOT.name });
  });

  test("can be saved as a waypoint once", async () => {
    const { app, stores } = await openRoute();

    await app.pressButton("Save as waypoint");

    expect(stores.waypoints.getState().waypoints).toMatchObject([
      { name: SPOT.name, lat: 32.96799 },
    ]);
    expect(screen.getByRole("button", { name: "Waypoint saved" })).toBeDisabled();
  });

  test("replace camp only after a confirmation", async () => {
    const { app, phone, stores } = await openRoute();
    await act(async () => setCamp(phone.services, OPEN_DUNES));

    await app.pressButton("Set as camp");
    expect(stores.camp.getState().camp).toMatchObject(OPEN_DUNES);
    await app.pressButton("Replace");
    expect(stores.camp.getState().camp.lat).toBe(32.96799);
  });

  test.each([
    ["/s?n=Camp&lat=33", "The longitude (lon) is missing."],
    ["/s?n=Camp&lat=33&lat=34&lon=-115", "The latitude (lat) appears more than once."],
  ])("name the cause when %s is invalid", async (route, expectedCause) => {
    await openRoute(route);

    expect(screen.getByText(expectedCause, { exact: false })).toBeVisible();
  });
});
