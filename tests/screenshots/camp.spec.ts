import { defineScreen, defineState } from "../support/defineScreenshots";

defineScreen("camp", (app) => app.openApp({ route: "/camp", hasSampleData: true }));

defineState("camp-empty", (app) => app.openApp({ route: "/camp" }));

defineState("camp-marked", async (app) => {
  await app.openApp();
  await app.pressButton("Mark Camp");
});

defineScreen("camp-replace", async (app) => {
  await app.openApp({ hasSampleData: true });
  await app.pressButton("Mark Camp");
});

defineState("camp-replaced", async (app) => {
  await app.openApp({ hasSampleData: true });
  await app.pressButton("Mark Camp");
  await app.pressButton("Replace");
});

defineState("camp-waiting-for-fix", async (app) => {
  await app.openApp({ simulator: { gps: "weak" } });
  await app.pressButton("Mark Camp");
  await app.skipSeconds(10);
  await app.expectText("Use this position");
});

defineState("camp-location-denied", async (app) => {
  await app.openApp({ simulator: { locationAccess: "denied" } });
  await app.pressButton("Mark Camp");
});
