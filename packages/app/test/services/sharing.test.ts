import withSharedLinks from "../../plugins/withSharedLinks";
import { resolveShareRoute } from "../../src/services/sharing/resolveShareRoute";
import { saveSpotAsWaypoint } from "../../src/services/sharing/saveSpotAsWaypoint";
import { shareSpot } from "../../src/services/sharing/shareSpot";
import { createTestPhone } from "../support/testPhone";

const SPOT = { name: "Lunch", lat: 32.95, lon: -115.105 };

test("shares the name, plain coordinates and a link on shareBaseUrl", async () => {
  const { devices, services } = await createTestPhone();

  await shareSpot(services, SPOT);

  expect(devices.system.shareText).toHaveBeenCalledWith(
    "Lunch\n32.95000, -115.10500\nhttps://slipface.example/s?n=Lunch&lat=32.95000&lon=-115.10500",
  );
});

test("reports a share sheet that fails to open", async () => {
  const { devices, services } = await createTestPhone();
  devices.system.shareText.mockRejectedValueOnce(new Error("no activity"));

  await shareSpot(services, SPOT);

  expect(services.stores.session.getState().pendingToast.message).toMatch(/^Sharing didn't open/);
});

test("shortens a long name without splitting an emoji, and keeps it whole in the note", async () => {
  const { services } = await createTestPhone();
  const name = `${"A".repeat(39)}🌵 north side`;

  saveSpotAsWaypoint(services, { ...SPOT, name });

  expect(services.stores.waypoints.getState().waypoints).toMatchObject([
    { name: `${"A".repeat(39)}🌵`, note: name },
  ]);
});

test.each([
  ["slipface://s?n=A%26B%23&lat=33&lon=-115", "/s?n=A%26B%23&lat=33&lon=-115"],
  ["https://slipface.example/s/?n=A#top", "/s?n=A"],
  ["slipface:///s", "/s"],
  ["slipface://settings", null],
  ["content://downloads/s?n=A", null],
])("resolves %s to the route %s", (url, expectedRoute) => {
  expect(resolveShareRoute(url)).toBe(expectedRoute);
});

describe("withSharedLinks", () => {
  const options = { shareBaseUrl: "https://slipface.example" };

  test("adds the associated domain on iOS", () => {
    expect(withSharedLinks({}, options).ios.associatedDomains).toEqual([
      "applinks:slipface.example",
    ]);
  });

  test("appends a verified intent filter for /s on Android", () => {
    const config = withSharedLinks({ android: { intentFilters: [{ action: "SEND" }] } }, options);

    expect(config.android.intentFilters).toEqual([
      { action: "SEND" },
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: "slipface.example", path: "/s" }],
      },
    ]);
  });

  test("claims nothing for an http shareBaseUrl", () => {
    expect(withSharedLinks({}, { shareBaseUrl: "http://localhost:8787" })).toEqual({});
  });

  test("rejects a shareBaseUrl with a path", () => {
    expect(() => withSharedLinks({}, { shareBaseUrl: "https://slipface.example/api" })).toThrow(
      "must have no path",
    );
  });
});
