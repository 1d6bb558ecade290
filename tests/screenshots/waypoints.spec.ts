import { defineScreen, defineState } from "../support/defineScreenshots";

async function openWaypoint(app) {
  await app.openApp({ route: "/waypoints", hasSampleData: true });
  await app.pressButton(/^Lunch.*Distance/);
}

async function openEditSheet(app) {
  await openWaypoint(app);
  await app.pressButton("Edit");
}

async function enterCoordinates(app, text) {
  await app.openApp({ route: "/enter-coordinates" });
  await app.page.getByLabel("Coordinates or link").fill(text);
}

defineScreen("waypoints", (app) => app.openApp({ route: "/waypoints", hasSampleData: true }));

defineState("waypoints-empty", (app) => app.openApp({ route: "/waypoints" }));

defineState("waypoints-nearest", async (app) => {
  await app.openApp({ route: "/waypoints" });
  await app.page.evaluate(() => globalThis.slipface.loadBulkData(1));
  await app.pressTab("Nearest");
});

defineState("waypoints-no-match", async (app) => {
  await app.openApp({ route: "/waypoints", hasSampleData: true });
  await app.page.getByRole("searchbox").fill("zzz");
});

defineScreen("waypoint-detail", openWaypoint);

defineState("waypoint-long-name", async (app) => {
  await openEditSheet(app);
  await app.page
    .getByLabel("Name", { exact: true })
    .fill("🌮 Lunch behind the big razorback 🌵🌵🌵🌵🌵🌵");
  await app.pressButton("Save");
});

defineScreen("waypoint-edit", openEditSheet);

defineState("waypoint-new", async (app) => {
  await app.openApp();
  await app.expectText("Oldsmobile Hill");
  await app.page.mouse.click(120, 480, { delay: 900 });
  await app.expectText("New waypoint");
});

defineState("waypoint-invalid-name", async (app) => {
  await openEditSheet(app);
  await app.page.getByLabel("Name", { exact: true }).fill("");
  await app.pressButton("Save");
});

defineState("waypoint-delete", async (app) => {
  await openEditSheet(app);
  await app.pressButton("Delete waypoint");
});

defineScreen("coordinates", (app) => enterCoordinates(app, "N 32 58.1 W 115 06.4"));

defineState("coordinates-correction", (app) => enterCoordinates(app, "32.968 115.107"));

defineState("coordinates-invalid", async (app) => {
  await enterCoordinates(app, "32 78.1 -115 06.4");
  await app.pressButton("Save as waypoint");
});
