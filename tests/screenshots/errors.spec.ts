import { defineScreen, defineState } from "../support/defineScreenshots";

defineScreen("error-unknown-route", (app) => app.openApp({ route: "/no-such-route" }));

defineState("error-storage-full", async (app) => {
  await app.openApp();
  await app.expectText("Mark Camp");
  await app.page.evaluate(
    () => void globalThis.slipface.services.database.run("PRAGMA query_only = true"),
  );
  await app.pressButton("Mark Camp");
  await app.expectText("Couldn't save");
});

defineScreen("error-boundary", async (app) => {
  await app.openApp();
  await app.expectText("Mark Camp");
  await app.page.evaluate(() => {
    // React logs the error that the boundary catches.
    console.error = () => {};
    globalThis.slipface.services.stores.waypoints.setState({ waypoints: null });
  });
  await app.expectText("Something went wrong");
});
