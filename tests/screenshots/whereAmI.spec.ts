import { defineScreen, defineState } from "../support/defineScreenshots";

const route = "/where-am-i";

defineScreen("where-am-i", (app) => app.openApp({ route }));

defineState("where-am-i-no-fix", (app) => app.openApp({ route, simulator: { gps: "lost" } }));

defineState("where-am-i-stale-fix", async (app) => {
  await app.openApp({ route });
  await app.setSimulator({ gps: "lost" });
  await app.skipSeconds(300);
  await app.expectText("Last fix 5 min ago");
});
