import { defineScreen, defineState } from "../support/defineScreenshots";

async function pressWatchControl(app, label) {
  await app.openApp({ route: "/tracks" });
  await app.pressButton("Open simulator");
  await app.pressButton(`Watch: ${label}`);
  await app.pressButton("Close simulator");
}

defineState("watch-ride-received", async (app) => {
  await pressWatchControl(app, "Send a ride twice");
  await app.expectText("Ride saved from your watch");
});

defineScreen("watch-file-unreadable", async (app) => {
  await pressWatchControl(app, "Send a truncated ride");
  await app.expectText("Can't read a file from your watch");
});
