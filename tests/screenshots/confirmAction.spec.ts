import { defineScreen, defineState } from "../support/defineScreenshots";

function openConfirmation(app, query, hasSampleData = false) {
  return app.openApp({ route: `/confirm-action?${query}`, hasSampleData });
}

defineScreen("confirm-action", (app) => openConfirmation(app, "name=record-ride"));

defineState("confirm-action-mark-camp", (app) => openConfirmation(app, "name=mark-camp"));

defineState("confirm-action-replace-camp", (app) => openConfirmation(app, "name=mark-camp", true));

defineState("confirm-action-navigate", (app) =>
  openConfirmation(app, "name=navigate&destination=oldsmobile"),
);
