import { defineScreen, defineState } from "../support/defineScreenshots";
import { NORTH_OF_WILDERNESS } from "./positions";

const INSIDE_WILDERNESS = { lat: 32.992, lon: -115.135 };
const NEAR_BORDER = { lat: 32.72, lon: -114.9 };

defineScreen("map", (app) => app.openApp({ hasSampleData: true }));

defineState("map-no-camp", (app) => app.openApp());

defineState("map-waiting-for-gps", (app) => app.openApp({ simulator: { gps: "lost" } }));

defineState("map-stale-fix", async (app) => {
  await app.openApp({ hasSampleData: true });
  await app.setSimulator({ gps: "lost" });
  await app.skipSeconds(130);
  await app.expectText("2 min ago");
});

for (const locationAccess of ["denied", "approximate", "disabled"]) {
  defineState(`map-location-${locationAccess}`, (app) =>
    app.openApp({ simulator: { locationAccess } }),
  );
}

defineState("map-outside-area", (app) =>
  app.openApp({ simulator: { position: { lat: 32.79, lon: -115.56 } } }),
);

defineState("map-inside-closure", (app) =>
  app.openApp({ hasSampleData: true, simulator: { position: INSIDE_WILDERNESS } }),
);

defineState("map-course-up", async (app) => {
  await app.openApp({ hasSampleData: true });
  await app.pressButton("Turn the map with my course");
});

defineScreen("map-guidance", async (app) => {
  await app.openApp({ hasSampleData: true });
  await app.pressButton(/^Go to camp/);
  await app.pressButton("Map");
});

defineScreen("map-crossing", async (app) => {
  await app.openApp({ hasSampleData: true, simulator: { position: NORTH_OF_WILDERNESS } });
  await app.pressButton(/^Go to camp/);
  await app.pressButton("Map");
});

defineScreen("map-legend", async (app) => {
  await app.openApp();
  await app.pressButton("Legend");
});

defineState("map-border", (app) => app.openApp({ simulator: { position: NEAR_BORDER } }));
