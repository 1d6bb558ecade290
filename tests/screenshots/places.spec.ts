import { defineScreen, defineState } from "../support/defineScreenshots";

const NO_GPS = { gps: "lost" };

async function openPlacesTab(app, tabName, simulator = {}) {
  await app.openApp({ route: "/places", simulator });
  await app.pressTab(tabName);
}

async function searchPlaces(app, query) {
  await app.openApp({ route: "/places" });
  await app.page.getByRole("searchbox").pressSequentially(query);
}

defineScreen("places", (app) => app.openApp({ route: "/places" }));

defineState("places-camps", (app) => openPlacesTab(app, "Camps"));

defineState("places-points-of-interest", (app) =>
  openPlacesTab(app, "Points of interest", { position: { lat: 32.89, lon: -115.03 } }),
);

defineState("places-services", (app) => openPlacesTab(app, "Services"));

defineState("places-search", (app) => searchPlaces(app, "gecko"));

defineState("places-no-match", (app) => searchPlaces(app, "swing set"));

defineState("places-no-fix", (app) => openPlacesTab(app, "Camps", NO_GPS));

defineState("places-stale-fix", async (app) => {
  await openPlacesTab(app, "Camps");
  await app.setSimulator(NO_GPS);
  await app.skipSeconds(130);
  await app.expectText("2 min ago");
});

defineState("places-outdated-order", async (app) => {
  await openPlacesTab(app, "Camps");
  await app.setSimulator({ position: { lat: 32.97, lon: -115.05 } });
  await app.expectText("Sort by distance");
});

defineScreen("place-detail", (app) => app.openApp({ route: "/place/oldsmobile-hill" }));

defineState("place-detail-waiting-for-gps", (app) =>
  app.openApp({ route: "/place/gecko-campground", simulator: NO_GPS }),
);

for (const [stateName, placeId] of Object.entries({
  approximate: "wash-6",
  notice: "china-wall",
  relocated: "cahuilla-ranger-station",
  "inside-closure": "north-algodones-dunes-wilderness",
  "not-found": "unknown",
})) {
  defineState(`place-detail-${stateName}`, (app) => app.openApp({ route: `/place/${placeId}` }));
}

defineState("place-detail-nearby", async (app) => {
  await app.openApp({ route: "/place/glamis-beach-store" });
  await app.page.getByText("Sources:").scrollIntoViewIfNeeded();
});
