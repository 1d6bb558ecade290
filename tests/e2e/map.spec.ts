// The OpenLayers renderer, which needs a real browser.
import type { Locator, Page } from "@playwright/test";
import { expect, test } from "../support/appFixture";

const INSIDE_WILDERNESS = { lat: 33.01, lon: -115.15 };
const GLAMIS = { lat: 32.997542, lon: -115.071916 };

function getMarker(page: Page, name: string | RegExp): Locator {
  return page.getByTestId("map").getByLabel(name, { exact: true });
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Marks camp where the rider stands, and returns its pin once the camera has stopped. */
async function openMapWithCamp(app): Promise<Locator> {
  await app.openApp();
  await app.pressButton("Mark Camp");
  const pin = getMarker(app.page, "Your camp");
  await pin.hover();
  return pin;
}

test("tapping a cluster zooms in", async ({ app, page }) => {
  await app.openApp({ simulator: { gps: "lost" } });
  const cluster = getMarker(page, /^\d\d pins, zoom in$/).first();
  await cluster.hover();
  const closerTileResponse = page.waitForResponse(/\/tiles\/1[1-5]\//);

  await cluster.click();

  expect((await closerTileResponse).ok()).toBe(true);
});

test("tapping a pin opens its screen", async ({ app, page }) => {
  const pin = await openMapWithCamp(app);

  await pin.click();

  await expect(page).toHaveURL(/\/camp$/);
});

test("a drag that starts on a pin moves the map and opens nothing", async ({ app, page }) => {
  const pin = await openMapWithCamp(app);
  const start = await getCenter(pin);

  await page.mouse.down();
  await page.mouse.move(start.x - 100, start.y, { steps: 5 });
  await page.mouse.up();

  await expect.poll(async () => (await getCenter(pin)).x).toBeLessThan(start.x - 50);
  await expect(page).toHaveURL("/");
});

test("a long press opens a new waypoint", async ({ app, page }) => {
  await openMapWithCamp(app);
  await page.mouse.move(60, 300);

  await page.mouse.down();

  await expect(page.getByRole("textbox", { name: /name/i })).toBeVisible();
});

test("a closure that fills the view shows its name", async ({ app, page }) => {
  await app.openApp({ simulator: { position: INSIDE_WILDERNESS } });

  const label = getMarker(page, "NORTH ALGODONES DUNES WILDERNESS Closed to vehicles");

  await expect(label).toBeInViewport({ ratio: 1 });
});

test("each of three places at one position can be tapped", async ({ app, page }) => {
  await app.openApp({ route: `/?lat=${GLAMIS.lat}&lon=${GLAMIS.lon}` });

  await getMarker(page, "3 pins, zoom in").first().click();

  for (const name of ["Glamis", "Glamis Beach Store", "Vendor Row"]) {
    // A trial click fails if another element would receive it.
    await getMarker(page, name).click({ trial: true });
  }
});

test("the simulator panel moves the rider", async ({ app }) => {
  await app.openApp();
  await app.pressButton("Open simulator");

  await app.pressButton("Move to: In the wilderness");

  await app.expectText("You are in a closed area");
});
