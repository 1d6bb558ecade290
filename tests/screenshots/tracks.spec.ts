import { defineScreen, defineState } from "../support/defineScreenshots";

/** Generates a loop of about 2 km radius around `lat` and `lon`, with no times or elevations. */
function buildRoute(name, lat, lon) {
  const points = Array.from({ length: 110 }, (_, index) => {
    const angleRad = index / 19;
    const radiusDeg = 0.016 + 0.004 * Math.sin(4 * angleRad + lat * 40);
    return `<rtept lat="${lat + radiusDeg * Math.sin(angleRad)}" lon="${lon + radiusDeg * Math.cos(angleRad)}"/>`;
  });
  return `<rte><name>${name}</name>${points.join("")}</rte>`;
}

const WEEKEND_GPX = `<gpx>
  <wpt lat="32.94" lon="-115.1"><name>The tall razorback where everyone stops for lunch</name></wpt>
  <wpt lat="100" lon="0"/>
  ${buildRoute("Highway loop", 32.985, -115.13)}${buildRoute("Dumont loop", 35.68, -116.22)}
</gpx>`;

function openTracks(app) {
  return app.openApp({ route: "/tracks", hasSampleData: true });
}

function openTrackDetail(app) {
  return app.openApp({ route: "/track/sample-1", hasSampleData: true });
}

async function openTrackMenu(app) {
  await openTrackDetail(app);
  await app.pressButton("More actions for Morning bowl run");
}

async function importFile(app, name, text) {
  await openTracks(app);
  const fileChooserPromise = app.page.waitForEvent("filechooser");
  await app.pressButton("Import");
  await (
    await fileChooserPromise
  ).setFiles({ name, mimeType: "text/xml", buffer: Buffer.from(text) });
}

async function openImportedTrack(app, name) {
  await importFile(app, "Weekend.gpx", WEEKEND_GPX);
  await app.expectText("Import complete");
  await app.page.getByText(name).last().click();
}

/** Drags left from the center of `locator`, and keeps the button down. */
async function dragLeft(app, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2 - distance, y + height / 2, { steps: 8 });
}

async function swipeFirstTrack(app) {
  await openTracks(app);
  await dragLeft(app, app.page.getByText("Morning bowl run"), 120);
  await app.page.mouse.up();
}

defineScreen("tracks", openTracks);

defineScreen("tracks-empty", (app) => app.openApp({ route: "/tracks" }));

defineState("tracks-swiped", swipeFirstTrack);

defineState("tracks-deleted", async (app) => {
  await swipeFirstTrack(app);
  await app.page.getByText("Delete").first().click();
  await app.pressButton("Delete");
  await app.expectText("Track deleted");
});

defineState("tracks-import-confirm", (app) =>
  app.openApp({ route: "/import?uri=file:///Inbox/Weekend.gpx" }),
);

defineState("tracks-import-progress", async (app) => {
  await app.openApp({ route: "/import" });
  // A real import ends before it can be captured.
  await app.page.evaluate(() =>
    globalThis.slipface.services.stores.tracks.setState({
      importJob: { id: "job", fileName: "Weekend.gpx", status: "running", fraction: 0.42 },
    }),
  );
});

defineScreen("tracks-import-summary", (app) => importFile(app, "Weekend.gpx", WEEKEND_GPX));

defineState("tracks-import-error", (app) => importFile(app, "Glamis trails.kmz", "PK doc.kml"));

defineScreen("track-detail", openTrackDetail);

defineState("track-detail-scrubbing", async (app) => {
  await openTrackDetail(app);
  await dragLeft(app, app.page.getByRole("slider"), 60);
});

defineState("track-detail-no-times", (app) => openImportedTrack(app, "Highway loop"));

defineState("track-detail-outside-area", (app) => openImportedTrack(app, "Dumont loop"));

defineState("track-detail-menu", openTrackMenu);

defineState("track-detail-rename", async (app) => {
  await openTrackMenu(app);
  await app.page.getByText("Rename").click();
});

defineState("track-detail-delete", async (app) => {
  await openTrackMenu(app);
  await app.page.getByText("Delete").click();
});

defineState("track-detail-missing", (app) => app.openApp({ route: "/track/unknown" }));
