import { findPlace } from "@slipface/catalog";
import { offsetPosition } from "@slipface/shared/geo";
import { buildShareLink } from "@slipface/shared/shareLinks";
import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "../../src/components/ui/Text";
import { fakeMapHandle } from "../support/fakes/FakeMapView";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone, TEST_CONFIG } from "../support/testPhone";

// The real Text, with its renders recorded.
jest.mock("../../src/components/ui/Text", () => ({
  Text: jest.fn(jest.requireActual("../../src/components/ui/Text").Text),
}));

const OLDSMOBILE_HILL = findPlace("oldsmobile-hill");
const SOUTH_OF_OLDSMOBILE = offsetPosition(OLDSMOBILE_HILL, 0, -2000);
const NEAR_CAHUILLA = { lat: 32.96, lon: -115.16 };
const NEAR_BUTTERCUP = { lat: 32.735, lon: -114.88 };
const TABLET_WINDOW = { width: 1180, height: 820 };

/** Opens `initialUrl` with the rider at `position`, or with no fix if it is null. */
async function openRoute(
  initialUrl,
  { position = SOUTH_OF_OLDSMOBILE, units = "imperial", window = {} } = {},
) {
  const phone = await createTestPhone({ settings: { disclaimerAccepted: true, units } });
  if (position) await phone.deliverFix(position);
  return { ...(await renderApp(phone, { initialUrl, window })), phone };
}

function listRowNames() {
  return screen.queryAllByTestId("place-name").map((name) => name.props.children);
}

function typeQuery(app, query) {
  return app.user.paste(screen.getByRole("searchbox"), query);
}

describe("Places", () => {
  test("check 11: the Essentials tab lists exactly six places in set order", async () => {
    const app = await openRoute("/");

    await app.pressTab("Places");

    expect(screen.getByRole("tab", { name: "Essentials" })).toBeSelected();
    expect(listRowNames()).toEqual([
      "Oldsmobile Hill",
      "Competition Hill",
      "Osborne Overlook",
      "China Wall",
      "Glamis Beach Store",
      "Old Plank Road",
    ]);
  });

  test("a row shows the elevation and speaks the distance in words", async () => {
    await openRoute("/places");

    expect(screen.getByText("302 ft elevation")).toBeOnTheScreen();
    expect(screen.getByLabelText("Distance, 1.2 miles north")).toBeOnTheScreen();
  });

  test("a row opens its detail", async () => {
    const app = await openRoute("/places");

    await app.pressButton(/China Wall/);

    expect(app.getPathname()).toBe("/place/china-wall");
  });

  test("without a fix, distances are dashes and the list says why", async () => {
    await openRoute("/places", { position: null });

    expect(screen.getAllByText("—")).toHaveLength(6);
    expect(screen.getByText("Waiting for GPS")).toBeOnTheScreen();
  });

  test("a stale fix shows its age", async () => {
    const app = await openRoute("/places");

    await app.advanceTime(130_000);

    expect(screen.getByText("Last fix 2 min ago")).toBeOnTheScreen();
  });

  test("My Waypoints opens the waypoint list", async () => {
    const app = await openRoute("/places");

    await app.pressButton("My Waypoints");

    expect(app.getPathname()).toBe("/waypoints");
  });

  test("a tablet shows the listed places on a map", async () => {
    await openRoute("/places", { window: TABLET_WINDOW });

    expect(getMapProps().pins.map((pin) => pin.label)).toEqual(listRowNames());
  });
});

describe("Places order", () => {
  async function openServices(position) {
    const app = await openRoute("/places", { position });
    await app.pressTab("Services");
    return app;
  }

  test.each([
    ["Camps", "Keyhole Campground"],
    ["Points of interest", "Brawley Slide"],
    ["Services", "Vendor Row"],
  ])("%s starts with the nearest place", async (tabName, expectedName) => {
    const app = await openRoute("/places");

    await app.pressTab(tabName);

    expect(listRowNames()[0]).toBe(expectedName);
  });

  test("is alphabetical without a fix", async () => {
    await openServices(null);

    expect(listRowNames()).toEqual([
      "Buttercup Ranger Station",
      "Cahuilla Ranger Station",
      "Glamis Beach Store",
      "Vendor Row",
    ]);
  });

  test("changes to distance on the first fix", async () => {
    const app = await openServices(null);

    await app.deliverFix(NEAR_CAHUILLA);

    expect(listRowNames()[0]).toBe("Cahuilla Ranger Station");
  });

  test("does not change on the first fix after a touch on the list", async () => {
    const app = await openServices(null);
    await fireEvent(screen.getByText("Vendor Row"), "touchStart");

    await app.deliverFix(NEAR_CAHUILLA);

    expect(listRowNames()[0]).toBe("Buttercup Ranger Station");
  });

  test("does not change as the rider moves", async () => {
    const app = await openServices(NEAR_CAHUILLA);

    await app.deliverFix(NEAR_BUTTERCUP);

    expect(listRowNames()[0]).toBe("Cahuilla Ranger Station");
  });

  test("follows the rider's new position after Sort by distance", async () => {
    const app = await openServices(NEAR_CAHUILLA);
    await app.deliverFix(NEAR_BUTTERCUP);

    await app.pressButton("Sort by distance");

    expect(listRowNames()[0]).toBe("Buttercup Ranger Station");
  });
});

describe("Places rendering", () => {
  const NEXT_POSITION = offsetPosition(SOUTH_OF_OLDSMOBILE, 0, 200);

  test("a fix re-renders only the distance labels of the seven visible camps", async () => {
    const app = await openRoute("/places");
    await app.pressTab("Camps");
    Text.mockClear();

    await app.deliverFix(NEXT_POSITION);

    // Each label is three texts: the number, the unit and the compass point.
    const renderedTexts = Text.mock.calls.map(([{ children }]) => [children].flat()[0]);
    expect(renderedTexts.join("")).toMatch(/^([\d.]+ mi[NESW]+){7}$/);
  });

  test("a fix re-renders nothing in the list while another tab is focused", async () => {
    const app = await openRoute("/places");
    await app.pressTab("Tracks");
    Text.mockClear();

    await app.deliverFix(NEXT_POSITION);

    expect(Text).not.toHaveBeenCalled();
  });
});

describe("Places search", () => {
  test("finds a place of another tab", async () => {
    const app = await openRoute("/places");

    await typeQuery(app, "wash6");

    expect(listRowNames()).toEqual(["Wash 6"]);
  });

  test("says so when nothing matches", async () => {
    const app = await openRoute("/places");

    await typeQuery(app, "zzz");

    expect(screen.getByText("No place by that name")).toBeOnTheScreen();
  });

  test("returns to the selected tab when it is cleared", async () => {
    const app = await openRoute("/places");
    await app.pressTab("Services");
    await typeQuery(app, "olds");

    await app.pressButton("Clear search");

    expect(screen.getByRole("tab", { name: "Services" })).toBeSelected();
  });
});

describe("Place Detail", () => {
  test("opens from its pin", async () => {
    const app = await openRoute("/");

    await app.pressPin("Oldsmobile Hill");

    expect(screen.getByRole("heading", { name: "Oldsmobile Hill" })).toBeOnTheScreen();
  });

  test("shows the captioned picture, category, elevation and story", async () => {
    await openRoute("/place/oldsmobile-hill");

    expect(screen.getByText("Terrain view")).toBeOnTheScreen();
    expect(screen.getByText("Point of interest")).toBeOnTheScreen();
    expect(screen.getByLabelText("Elevation, 302 feet")).toBeOnTheScreen();
    expect(screen.getByText(OLDSMOBILE_HILL.story)).toBeOnTheScreen();
  });

  test("updates the distance and bearing on a fix", async () => {
    const app = await openRoute("/place/oldsmobile-hill");

    await app.deliverFix(offsetPosition(OLDSMOBILE_HILL, -1000, 0));

    expect(screen.getByLabelText("Distance, 0.6 miles")).toBeOnTheScreen();
    expect(screen.getByText("90° E")).toBeOnTheScreen();
  });

  test("converts the story's figures to metric units", async () => {
    await openRoute("/place/oldsmobile-hill", { units: "metric" });

    expect(screen.getByText(/rises about 61 m/)).toBeOnTheScreen();
  });

  test.each(["wash-6", "cahuilla-ranger-station", "coachella-bridge-number-one"])(
    "shows no imperial figure for %s in metric units",
    async (placeId) => {
      await openRoute(`/place/${placeId}`, { units: "metric" });

      expect(screen.queryAllByText(/\d (ft|mi|mph)\b/)).toEqual([]);
    },
  );

  test("disables Go without a fix", async () => {
    await openRoute("/place/oldsmobile-hill", { position: null });

    expect(screen.getByRole("button", { name: "Go, Waiting for GPS" })).toBeDisabled();
  });

  test("marks an estimate as approximate and says how it was made", async () => {
    await openRoute("/place/wash-6");

    expect(screen.getByText("Approximate position")).toBeOnTheScreen();
    expect(screen.getByText(/between Wash 4 and Wash 11/)).toBeOnTheScreen();
  });

  test("does not mark a sourced position as approximate", async () => {
    await openRoute("/place/gecko-campground");

    expect(screen.queryByText("Approximate position")).toBeNull();
  });

  test("Go starts guidance, which repeats that the position is approximate", async () => {
    const app = await openRoute("/place/the-wall");

    await app.pressButton("Go");

    expect(app.getPathname()).toBe("/guidance");
    expect(screen.getByText("Approximate position")).toBeOnTheScreen();
  });

  test("shows the notice of a place near the border", async () => {
    await openRoute("/place/grays-well");

    expect(screen.getByText(/The Mexican border is about 650 ft south/)).toBeOnTheScreen();
  });

  test("Go asks first for a place inside a closure", async () => {
    const app = await openRoute("/place/xylophones-west");

    await app.pressButton("Go");

    expect(screen.getByRole("heading", { name: /closed area/ })).toBeOnTheScreen();
    expect(app.phone.services.stores.guidance.getState().target).toBeNull();
  });

  test("Go to Cahuilla Ranger Station leads to Cement Flats during its move", async () => {
    const position = offsetPosition(findPlace("cement-flats"), 0, -500);
    const app = await openRoute("/place/cahuilla-ranger-station", { position });

    await app.pressButton("Go");

    expect(screen.getByText("0° N")).toBeOnTheScreen();
  });

  test("Share sends the place's link", async () => {
    const app = await openRoute("/place/oldsmobile-hill");

    await app.pressButton("Share");

    const expectedLink = buildShareLink(TEST_CONFIG.shareBaseUrl, OLDSMOBILE_HILL);
    expect(app.phone.devices.system.shareText).toHaveBeenCalledWith(
      expect.stringContaining(expectedLink),
    );
  });

  test("Show on map centers the map on the place", async () => {
    const app = await openRoute("/");
    await app.pressPin("Oldsmobile Hill");

    await app.pressButton("Show on map");

    const { lat, lon } = OLDSMOBILE_HILL;
    expect(fakeMapHandle.moveCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ center: { lat, lon } }),
    );
  });

  test("Back from a nearby place returns to the first place", async () => {
    const app = await openRoute("/place/oldsmobile-hill");
    await app.pressButton(/^Brawley Slide, 1.7 miles southeast/);
    expect(app.getPathname()).toBe("/place/brawley-slide");

    await app.pressButton("Back");

    expect(app.getPathname()).toBe("/place/oldsmobile-hill");
  });

  test("an unknown id offers the list", async () => {
    const app = await openRoute("/place/unknown");

    await app.pressButton("Open Places");

    expect(app.getPathname()).toBe("/places");
  });
});
