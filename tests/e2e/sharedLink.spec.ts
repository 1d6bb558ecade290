import type { Page, Request } from "@playwright/test";
import { startApiProcess, type ServerProcess } from "@slipface/api/test/support/apiProcess";
import { startLoopbackNws, type LoopbackNws } from "@slipface/api/test/support/loopbackNws";
import { offsetPosition } from "@slipface/shared/geo";
import { buildShareLink } from "@slipface/shared/shareLinks";
import { expect, test } from "../support/appFixture";

const SPOT = { name: "Lunch bowl", lat: 32.99, lon: -115.07 };
const COORDINATES = "32.99000, -115.07000";

// A stand-in for the Maps JavaScript API that prints the position of each pin.
const GOOGLE_MAPS_SCRIPT = `
  class MapStandIn {
    constructor(container) {
      this.data = { add: ({ geometry }) => container.append("Pin " + JSON.stringify(geometry)) };
    }
    addListener(eventName, listener) {
      if (eventName === "tilesloaded") listener();
    }
  }
  google.maps.importLibrary = async () => ({ Map: MapStandIn });
  const callbackPath = new URL(document.currentScript.src).searchParams.get("callback");
  callbackPath.split(".").reduce((owner, key) => owner[key], window)();
`;

let nws: LoopbackNws;
let api: ServerProcess;
let apiWithMapKey: ServerProcess;
let externalRequests: Request[];

test.beforeAll(async () => {
  nws = await startLoopbackNws(Date.now());
  api = await startApiProcess({ NWS_BASE_URL: nws.baseUrl });
  apiWithMapKey = await startApiProcess({
    NWS_BASE_URL: nws.baseUrl,
    GOOGLE_MAPS_BROWSER_KEY: "test-key",
  });
});

test.afterAll(async () => {
  await Promise.all([api.stop(), apiWithMapKey.stop(), nws.stop()]);
});

test.beforeEach(async ({ context }) => {
  externalRequests = [];
  await context.route(
    (url) => url.protocol === "https:",
    (route) => {
      externalRequests.push(route.request());
      return route.abort();
    },
  );
});

function buildGeolocation(eastM: number, northM: number) {
  const { lat, lon } = offsetPosition(SPOT, eastM, northM);
  return { latitude: lat, longitude: lon };
}

async function expectPinNameAndCoordinates(page: Page): Promise<void> {
  await expect(page.getByRole("img", { name: "A map pin" })).toBeVisible();
  await expect(page.getByRole("heading", { name: SPOT.name })).toBeVisible();
  await expect(page.getByText(COORDINATES)).toBeVisible();
}

test.describe("acceptance check 10, with location allowed", () => {
  test.use({
    permissions: ["geolocation", "clipboard-write"],
    geolocation: buildGeolocation(0, -2000),
  });

  test("shows the pin, the name, the distance and the bearing", async ({ page }) => {
    await page.goto(buildShareLink(api.baseUrl, SPOT));

    await expectPinNameAndCoordinates(page);
    await expect(page.getByText("1.2 mi")).toBeVisible();
    await expect(page.getByText("0° N", { exact: true })).toBeVisible();
    expect(externalRequests).toEqual([]);
  });

  test("opens the link that Share on a place produces", async ({ app, page }) => {
    await app.openApp({ route: "/place/oldsmobile-hill" });
    await app.pressButton("Share");
    const [sharedMessage] = await app.readLog();
    const { pathname, search } = new URL(sharedMessage.split("\n").at(-1));

    await page.goto(api.baseUrl + pathname + search);

    await expect(page.getByRole("heading", { name: "Oldsmobile Hill" })).toBeVisible();
    await expect(page.getByText(/^\d\.\d mi$/)).toBeVisible();
  });

  test("updates the bearing when the viewer moves", async ({ page, context }) => {
    await page.goto(buildShareLink(api.baseUrl, SPOT));
    await expect(page.getByText("1.2 mi")).toBeVisible();

    await context.setGeolocation(buildGeolocation(100, 0));

    await expect(page.getByText("270° W")).toBeVisible();
  });
});

test.describe("acceptance check 10, with location refused", () => {
  test.use({ permissions: [] });

  test("shows the coordinates and no distance", async ({ page }) => {
    await page.goto(buildShareLink(api.baseUrl, SPOT));

    await page.getByRole("button", { name: "Show distance from me" }).click();

    await expect(page.getByRole("status")).toContainText("Location is off for this page");
    await expectPinNameAndCoordinates(page);
    await expect(page.getByText("Bearing")).toBeHidden();
  });
});

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("shows the spot and no button that needs a script", async ({ page }) => {
    await page.goto(buildShareLink(apiWithMapKey.baseUrl, SPOT));

    await expectPinNameAndCoordinates(page);
    await expect(page.getByRole("button")).toHaveCount(0);
  });
});

test.describe("with a Google Maps key", () => {
  async function openWithMap(page: Page): Promise<void> {
    await page.route("https://maps.googleapis.com/**", (route) =>
      route.fulfill({ contentType: "text/javascript", body: GOOGLE_MAPS_SCRIPT }),
    );
    await page.goto(buildShareLink(apiWithMapKey.baseUrl, SPOT));
    await expect(page.locator("#map")).toHaveCSS("opacity", "1");
  }

  test("puts the pin on the map", async ({ page }) => {
    await openWithMap(page);

    await expect(page.locator("#map")).toHaveText('Pin {"lat":32.99,"lng":-115.07}');
  });

  test("returns to the pin graphic when Google rejects the key", async ({ page }) => {
    await openWithMap(page);

    await page.evaluate("gm_authFailure()");

    await expect(page.locator("#map")).toHaveCount(0);
    await expectPinNameAndCoordinates(page);
  });

  test("keeps the pin graphic when Google's script fails to load", async ({ page }) => {
    await page.goto(buildShareLink(apiWithMapKey.baseUrl, SPOT));
    await expect.poll(() => externalRequests.length).toBe(1);

    await expect(page.locator("#map")).toHaveCSS("opacity", "0");
    await expectPinNameAndCoordinates(page);
  });

  test("sends Google the origin and not the query", async ({ page }) => {
    await page.goto(buildShareLink(apiWithMapKey.baseUrl, SPOT));
    await expect.poll(() => externalRequests.length).toBe(1);

    expect(externalRequests[0]?.headers().referer).toBe(`${apiWithMapKey.baseUrl}/`);
    expect(externalRequests[0]?.url()).toContain("auth_referrer_policy=origin");
  });
});

for (const name of [
  "<b>Camp</b>",
  `Today's "spot"`,
  "A&amp;B & #2",
  "🏜️ 50% + 1",
  "</script><i>",
]) {
  test(`shows the name ${name} as typed`, async ({ page }) => {
    await page.goto(buildShareLink(api.baseUrl, { ...SPOT, name }));

    await expect(page.getByRole("heading")).toHaveText(name);
    await expect(page).toHaveTitle(`${name} · Slipface`);
    await expect(page.locator('meta[property="og:title"]')).toHaveAttribute("content", name);
  });
}

test("copies the coordinates", async ({ page, context }) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.goto(buildShareLink(api.baseUrl, SPOT));

  await page.getByRole("button", { name: "Copy" }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(COORDINATES);
});

test("links to the same spot in the app", async ({ page }) => {
  await page.goto(buildShareLink(api.baseUrl, SPOT));

  await expect(page.getByRole("link", { name: "Open in Slipface" })).toHaveAttribute(
    "href",
    "slipface://s?n=Lunch%20bowl&lat=32.99000&lon=-115.07000",
  );
});
