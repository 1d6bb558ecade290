import { defineScreen, defineState } from "../support/defineScreenshots";

defineScreen("first-launch", async (app) => {
  await app.openApp({ isFirstLaunch: true });
  await app.expectText("Before you ride");
});

defineState("first-launch-location", async (app) => {
  await app.openApp({ isFirstLaunch: true });
  await app.pressButton("Accept");
});

defineState("first-launch-refused", async (app) => {
  await app.openApp({ isFirstLaunch: true, simulator: { permissionAnswer: "denied" } });
  await app.pressButton("Accept");
  await app.pressButton("Continue");
});
