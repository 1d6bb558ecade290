import { defineScreen, defineState } from "../support/defineScreenshots";

defineScreen("settings", (app) => app.openApp({ route: "/settings" }));

defineState("settings-end", async (app) => {
  await app.openApp({ route: "/settings" });
  await app.page.getByText(/^Slipface \d/).scrollIntoViewIfNeeded();
});

for (const pageName of ["rules", "about", "credits"]) {
  defineScreen(`settings-${pageName}`, (app) => app.openApp({ route: `/settings/${pageName}` }));
}
