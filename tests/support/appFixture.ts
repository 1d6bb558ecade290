import { test as base, expect } from "@playwright/test";

/** Saturday, January 9, 2027, 10:00 AM at the dunes. */
export const MORNING = "2027-01-09T18:00:00Z";

function isLoopback(url) {
  return ["localhost", "127.0.0.1"].includes(url.hostname);
}

/** Drives the dev entry through the simulator that it publishes as `globalThis.slipface`. */
function createAppDriver(page, simulatorDefaults) {
  const app = {
    page,

    /** Opens the app past its first launch, with one fix, unless `isFirstLaunch`. */
    async openApp({
      route = "/",
      simulator = {},
      settings = {},
      hasSampleData = false,
      isFirstLaunch = false,
    } = {}) {
      const { time = MORNING, ...defaults } = simulatorDefaults;
      const state = {
        locationAccess: isFirstLaunch ? "undetermined" : "granted",
        clockOffsetMs: Date.parse(time) - Date.now(),
        ...defaults,
        ...simulator,
      };
      await page.addInitScript((state) => {
        localStorage["slipface.simulator"] ??= JSON.stringify({ state, version: 0 });
      }, state);
      await page.goto(route);
      await app.waitForServices();
      if (isFirstLaunch) return;

      if (hasSampleData) await page.evaluate(() => globalThis.slipface.loadSampleData());
      await app.skipSeconds(1);
      await page.evaluate(
        (settings) => globalThis.slipface.updateSettings({ disclaimerAccepted: true, ...settings }),
        settings,
      );
    },

    async relaunchApp() {
      // A read waits for the IndexedDB write of the last commit.
      await page.evaluate(
        () =>
          new Promise((resolve) => {
            indexedDB.open("keyval-store").onsuccess = ({ target }) => {
              target.result.transaction("keyval").objectStore("keyval").count().onsuccess = () =>
                resolve();
            };
          }),
      );
      await page.goto("/");
      await app.waitForServices();
    },

    /** Changes the simulated phone, then delivers a fix. */
    async setSimulator(changes) {
      await page.evaluate((changes) => void globalThis.slipface.store.setState(changes), changes);
      await app.skipSeconds(1);
    },

    /** Rides `durationS` of the sample ride, or along `points`, at once, then parks. */
    async rideFor(durationS, points) {
      await page.evaluate(
        async ([durationS, points]) => {
          const { startRide, startSampleRide, skipSeconds, stopRide } = globalThis.slipface;
          if (points) startRide(points);
          else startSampleRide();
          await skipSeconds(durationS);
          stopRide();
        },
        [durationS, points],
      );
    },

    waitForServices: () => page.waitForFunction(() => globalThis.slipface !== undefined),
    skipSeconds: (durationS) =>
      page.evaluate((durationS) => globalThis.slipface.skipSeconds(durationS), durationS),
    openRoute: (route) => page.evaluate((route) => globalThis.slipface.openRoute(route), route),
    readLog: () => page.evaluate(() => globalThis.slipface.store.getState().log),
    pressButton: (name) => page.getByRole("button", { name, exact: true }).last().click(),
    pressTab: (name) => page.getByRole("tab", { name, exact: true }).click(),
    expectText: (text) =>
      expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
  };
  return app;
}

/** A test with an `app` fixture. It fails on any console error or warning, and on any outside request. */
export const test = base.extend({
  simulatorDefaults: [{}, { option: true }],

  app: async ({ page, simulatorDefaults }, provideFixture) => {
    const problems = [];
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) problems.push(message.text());
    });
    page.on("pageerror", (error) => problems.push(String(error)));
    await page.route(
      (url) => !isLoopback(url),
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    // An edit during the run must not reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => {});

    await provideFixture(createAppDriver(page, simulatorDefaults));
    expect(problems).toEqual([]);
  },
});

export { expect };
