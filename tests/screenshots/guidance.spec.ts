import { defineScreen, defineState } from "../support/defineScreenshots";
import { NORTH_OF_WILDERNESS } from "./positions";

async function openGuidanceToCamp(app, simulator = {}) {
  await app.openApp({ hasSampleData: true, simulator: { headingDeg: 195, ...simulator } });
  await app.pressButton(/^Go to camp/);
  await app.expectText(/GPS ±/);
}

defineScreen("guidance", (app) => openGuidanceToCamp(app));

defineScreen("guidance-crossing", (app) =>
  openGuidanceToCamp(app, { position: NORTH_OF_WILDERNESS }),
);

defineState("guidance-no-heading", (app) => openGuidanceToCamp(app, { hasCompass: false }));

defineState("guidance-stale-fix", async (app) => {
  await openGuidanceToCamp(app);
  await app.setSimulator({ gps: "lost" });
  await app.skipSeconds(130);
  await app.expectText("Last fix 2 min ago");
});

defineState("guidance-arrived", async (app) => {
  await openGuidanceToCamp(app);
  const { lat, lon } = await app.page.evaluate(
    () => globalThis.slipface.services.stores.camp.getState().camp,
  );
  await app.setSimulator({ position: { lat: lat + 0.0001, lon } });
});

defineState("guidance-none", (app) => app.openApp({ route: "/guidance" }));
