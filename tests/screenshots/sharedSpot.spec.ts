import { buildSharePath } from "@slipface/shared/shareLinks";
import { defineScreen, defineState } from "../support/defineScreenshots";

async function openSpot(app, overrides = {}) {
  const spot = { name: "Saturday camp", lat: 32.968, lon: -115.118, ...overrides };
  await app.openApp({ route: buildSharePath(spot), hasSampleData: true });
  await app.expectText("Shared spot");
}

defineScreen("shared-spot", openSpot);

defineState("shared-spot-saved", async (app) => {
  await openSpot(app);
  await app.pressButton("Save as waypoint");
});

defineState("shared-spot-replace-camp", async (app) => {
  await openSpot(app);
  await app.pressButton("Set as camp");
});

defineState("shared-spot-in-closure", (app) => openSpot(app, { lat: 33.02, lon: -115.15 }));

defineState("shared-spot-outside-map", (app) =>
  openSpot(app, { name: "Meet at the gas station before we head out", lat: 32.79, lon: -115.56 }),
);

defineState("shared-spot-invalid", (app) => app.openApp({ route: "/s?n=Camp&lat=32.968" }));
