import { defineScreen, defineState } from "../support/defineScreenshots";

function readRouteVertices(app) {
  return app.page.evaluate(
    () => globalThis.slipface.services.stores.following.getState().session.route.vertices,
  );
}

/** Follows a sample track forward and rides along it for `durationS`. */
async function followSampleTrack(app, durationS = 150) {
  await app.openApp({ hasSampleData: true });
  await app.openRoute("/track/sample-1");
  await app.pressButton("Follow forward");
  await app.expectText("Remaining");
  await app.rideFor(durationS, await readRouteVertices(app));
}

async function moveRider(app, northDeg, eastDeg) {
  const { lat, lon } = await app.page.evaluate(() => globalThis.slipface.store.getState().position);
  await app.setSimulator({ position: { lat: lat + northDeg, lon: lon + eastDeg } });
}

async function leaveTrack(app, northDeg = -0.0025) {
  await followSampleTrack(app);
  await moveRider(app, northDeg, 0.0005);
  await app.skipSeconds(10);
  await app.expectText("Off track");
}

defineScreen("follow", (app) => followSampleTrack(app));

defineScreen("follow-off-track", (app) => leaveTrack(app));

defineState("follow-finished", async (app) => {
  await followSampleTrack(app, 420);
  await app.expectText("End of the track");
});

defineState("follow-crossing", async (app) => {
  await leaveTrack(app, 0.12);
  await app.expectText("This line crosses a closed area");
});

defineState("follow-stale-fix", async (app) => {
  await followSampleTrack(app);
  await app.setSimulator({ gps: "lost" });
  await app.skipSeconds(130);
  await app.expectText("Last fix 2 min ago");
});

defineState("follow-back-to-start-gap", async (app) => {
  await app.openApp({ route: "/record", simulator: { backgroundLocation: "granted" } });
  await app.pressButton("Start Recording");
  await app.expectText("Back To Start");
  await app.rideFor(120);
  await app.setSimulator({ gps: "lost" });
  await app.rideFor(45);
  await app.setSimulator({ gps: "good" });
  await app.rideFor(30);
  await app.pressButton("Back To Start");
  await app.expectText("Remaining");
  const vertices = await readRouteVertices(app);
  await app.rideFor(
    50,
    vertices.map(({ lat, lon }) => ({ lat, lon })),
  );
  await app.expectText("This stretch wasn't recorded");
});

defineState("follow-map-tab", async (app) => {
  await leaveTrack(app);
  await app.openRoute("/");
});

defineState("follow-none", (app) => app.openApp({ route: "/follow" }));
