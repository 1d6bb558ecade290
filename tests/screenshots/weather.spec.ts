import { HOUR_MS } from "@slipface/shared/units";
import { defineScreen, defineState } from "../support/defineScreenshots";

async function openWeather(app, options = {}) {
  await app.openApp({ route: "/weather", ...options });
  await app.expectText("Sunset");
}

async function openAfterHoursOffline(app, hourCount) {
  await openWeather(app);
  await app.expectText("Updated");
  const offsetMs = await app.page.evaluate(
    () => globalThis.slipface.store.getState().clockOffsetMs,
  );
  await app.setSimulator({ isOnline: false, clockOffsetMs: offsetMs + hourCount * HOUR_MS });
  await app.expectText(/Updated \d+ (h|d|days) ago/);
}

async function openWithCacheChanges(app, changes, options) {
  await openWeather(app, options);
  await app.expectText("Updated");
  await app.page.evaluate((changes) => {
    globalThis.slipface.services.stores.weather.setState(({ cache }) => ({
      cache: { ...cache, ...changes },
    }));
  }, changes);
}

defineScreen("weather", openWeather);

defineScreen("weather-forecast", async (app) => {
  await openWeather(app);
  await app.page.getByText("Chance Rain Showers").scrollIntoViewIfNeeded();
});

defineState("weather-alert-detail", async (app) => {
  await openWeather(app);
  await app.pressButton(/^Wind Advisory/);
});

defineState("weather-no-alerts-metric", (app) =>
  openWithCacheChanges(app, { alerts: [] }, { settings: { units: "metric" } }),
);

defineState("weather-alerts-unavailable", (app) =>
  openWithCacheChanges(app, { alerts: [], alertsAvailable: false }),
);

defineState("weather-offline", (app) => openAfterHoursOffline(app, 3));

defineState("weather-stale", (app) => openAfterHoursOffline(app, 30));

defineState("weather-no-days-left", (app) => openAfterHoursOffline(app, 10 * 24));

defineState("weather-nothing-saved", (app) => openWeather(app, { simulator: { isOnline: false } }));

defineState("weather-loading", async (app) => {
  await openWeather(app, { simulator: { isOnline: false } });
  // A pending HTTP request would delay the capture until its timeout had ended the loading state.
  await app.page.evaluate(() => {
    globalThis.slipface.services.devices.weather.source.fetchWeather = () => new Promise(() => {});
  });
  await app.pressButton("Try again");
  await app.expectText("Getting the forecast");
});
