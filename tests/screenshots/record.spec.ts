import { defineScreen, defineState } from "../support/defineScreenshots";

async function startRecording(app, simulator = {}) {
  await app.openApp({
    route: "/record",
    simulator: { backgroundLocation: "granted", ...simulator },
  });
  await app.pressButton("Start Recording");
  await app.expectText("Pause");
}

async function recordRide(app, simulator) {
  await startRecording(app, simulator);
  await app.rideFor(280);
}

async function loseGps(app, durationS) {
  await app.setSimulator({ gps: "lost" });
  await app.skipSeconds(durationS);
}

defineScreen("record-idle", (app) => app.openApp({ route: "/record", hasSampleData: true }));

defineState("record-location-denied", (app) =>
  app.openApp({ route: "/record", simulator: { locationAccess: "denied" } }),
);

defineState("record-background-location", async (app) => {
  await app.openApp({ route: "/record" });
  await app.pressButton("Start Recording");
});

defineState("record-start-refused", async (app) => {
  await app.openApp({ route: "/record" });
  await app.page.evaluate(() => {
    globalThis.slipface.location.setMode = () => Promise.reject(new Error("mode was refused"));
  });
  await app.pressButton("Start Recording");
});

defineScreen("record", async (app) => {
  await startRecording(app);
  await app.page.evaluate(() => globalThis.slipface.startSampleRide());
  await app.skipSeconds(280);
});

defineState("record-notifications-refused", (app) => recordRide(app, { notifications: "denied" }));

defineState("record-paused", async (app) => {
  await recordRide(app);
  await app.pressButton("Pause");
});

defineState("record-gps-silent", async (app) => {
  await recordRide(app);
  await loseGps(app, 45);
  await app.expectText("nothing is being recorded");
});

defineState("record-banner", async (app) => {
  await recordRide(app);
  await app.pressTab("Map");
});

defineScreen("record-save", async (app) => {
  await recordRide(app);
  await app.pressButton("Stop");
});

defineState("record-save-failed", async (app) => {
  await recordRide(app);
  await app.pressButton("Stop");
  await app.expectText("Save ride");
  await app.page.evaluate(() => {
    globalThis.slipface.services.database.transaction = () => {
      throw new Error("database or disk is full");
    };
  });
  await app.pressButton("Save");
  await app.expectText("Couldn't save");
});

defineState("record-discard", async (app) => {
  await recordRide(app);
  await app.pressButton("Stop");
  await app.pressButton("Discard");
});

defineState("record-nothing-to-save", async (app) => {
  await recordRide(app, { gps: "weak" });
  await app.pressButton("Stop");
});

defineState("record-recovered", async (app) => {
  await recordRide(app);
  await loseGps(app, 3600);
  await app.relaunchApp();
  await app.expectText("Your ride was recovered");
});
