// Gives list rows a height; without one, FlashList renders every row.
import "@shopify/flash-list/jestSetup";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { resolveTrackFileRoute } from "../../src/navigation/trackFileRoute";
import { buildTrack, getTracks, ROUTE_GPX, saveTracks } from "../support/tracks";
import { buildReadableFile } from "../support/fakes/fakeFileDevice";
import { INSIDE_WILDERNESS } from "../support/positions";
import { getMapProps, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

const CONTENT_URI = "content://documents/document/primary%3ADownload%2FRidge%20line.gpx";

async function renderWithTracks(initialUrl, tracks = [buildTrack()]) {
  const phone = await createTestPhone();
  saveTracks(phone, tracks);
  phone.devices.files.textsByUri.set(CONTENT_URI, ROUTE_GPX);
  return { phone, app: await renderApp(phone, { initialUrl }) };
}

describe("Tracks", () => {
  test("opens a track from a row with its date, distance and source", async () => {
    const { app } = await renderWithTracks("/tracks", [buildTrack({ source: "watch" })]);

    await app.pressButton("Bowl run, Jan 9, 2027 · 10:00 AM, 0.6 miles, Watch");

    expect(screen.getByRole("button", { name: "Follow reverse" })).toBeOnTheScreen();
  });

  test("reads no point rows to list 500 tracks", async () => {
    const phone = await createTestPhone();
    saveTracks(
      phone,
      Array.from({ length: 500 }, (_, index) => buildTrack({ id: `track-${index}` })),
    );
    phone.executedStatements.length = 0;

    await phone.restartProcess();
    await renderApp(phone, { initialUrl: "/tracks", window: { width: 1180, height: 820 } });

    expect(await screen.findByText(/^500 tracks/)).toBeOnTheScreen();
    expect(phone.executedStatements.filter((sql) => sql.includes("track_points"))).toEqual([]);
  });

  test("deletes a track from its row's menu, after a confirmation", async () => {
    const { app } = await renderWithTracks("/tracks");

    await app.pressButton("More actions for Bowl run");
    await app.pressButton("Delete");
    await app.pressButton("Delete");

    expect(await screen.findByText("No tracks yet")).toBeOnTheScreen();
  });

  test("keeps a track when its deletion is canceled", async () => {
    const { app, phone } = await renderWithTracks("/tracks");

    await app.pressButton("More actions for Bowl run");
    await app.pressButton("Delete");
    await app.pressButton("Cancel");

    expect(getTracks(phone)).toHaveLength(1);
  });
});

describe("Track Detail", () => {
  async function chooseAction(actionName) {
    const { app, phone } = await renderWithTracks("/track/track-1");
    await app.pressButton("More actions for Bowl run");
    await app.pressButton(actionName);
    return { app, phone };
  }

  async function enterName(name) {
    const { app } = await chooseAction("Rename");
    await fireEvent.changeText(screen.getByLabelText("Name"), name);
    return app;
  }

  test("shows the line, the statistics and the elevation range", async () => {
    await renderWithTracks("/track/track-1");

    expect(await screen.findByLabelText("Top speed, 22 miles per hour")).toBeOnTheScreen();
    expect(screen.getByText("328 – 492 ft", { includeHiddenElements: true })).toBeOnTheScreen();
    expect(getMapProps().lines).toMatchObject([{ style: "track", positions: buildTrack().points }]);
  });

  test("lets a screen reader step along the elevation chart", async () => {
    await renderWithTracks("/track/track-1");

    await fireEvent(await screen.findByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(screen.getByRole("slider")).toHaveAccessibilityValue({ text: "345 feet at 329 feet" });
  });

  test("warns that a track enters a closure", async () => {
    await renderWithTracks("/track/track-1", [buildTrack({ start: INSIDE_WILDERNESS })]);

    expect(await screen.findByText("North Algodones Dunes Wilderness")).toBeOnTheScreen();
  });

  test("says that a track is outside the map", async () => {
    await renderWithTracks("/track/track-1", [buildTrack({ start: { lat: 35.68, lon: -116.22 } })]);

    expect(await screen.findByText("This track is outside the map")).toBeOnTheScreen();
  });

  test("renames a track", async () => {
    const app = await enterName("Sunset run");

    await app.pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Sunset run" })).toBeOnTheScreen();
  });

  test("rejects a blank name", async () => {
    const app = await enterName("  ");

    await app.pressButton("Save");

    expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  });

  test("asks before discarding a typed name", async () => {
    const app = await enterName("Sunset run");

    await app.pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("exports the track as GPX", async () => {
    const { phone } = await chooseAction("Export GPX");

    expect(phone.devices.files.sharedFiles).toEqual([
      { name: "Bowl run.gpx", text: expect.stringContaining("<trkpt") },
    ]);
  });

  test("leaves the screen of a deleted track", async () => {
    const { app, phone } = await chooseAction("Delete");

    await app.pressButton("Delete");

    expect(getTracks(phone)).toEqual([]);
    expect(await screen.findByRole("tab", { name: "Tracks" })).toBeOnTheScreen();
  });
});

describe("Import", () => {
  async function importFromPicker(fileName, text) {
    const { app, phone } = await renderWithTracks("/tracks", []);
    phone.devices.files.pickedFile = buildReadableFile(fileName, text);
    await app.pressButton("Import a file");
    return app;
  }

  test("says in the summary what was skipped and shortened", async () => {
    await importFromPicker(
      "Weekend.gpx",
      ROUTE_GPX.replace("Lunch", "Lunch".repeat(9)).replace("<rte>", "<wpt/><rte>"),
    );

    expect(await screen.findByText("1 long name was shortened")).toBeOnTheScreen();
    expect(screen.getByText("1 point with no valid position was skipped")).toBeOnTheScreen();
  });

  test("opens an imported route, which has no times or elevations", async () => {
    const app = await importFromPicker("Weekend.gpx", ROUTE_GPX);

    await app.pressButton(/^Ridge line, No date/);

    expect(screen.getByText(/This track has no times/)).toBeOnTheScreen();
    expect(screen.getByText("No elevation chart")).toBeOnTheScreen();
  });

  test("names the format of a file that it cannot import", async () => {
    await importFromPicker("Trails.kmz", "PK doc.kml");

    expect(await screen.findByText("This is a KMZ file")).toBeOnTheScreen();
  });

  test("imports a file that launched the app only after the rider agrees", async () => {
    const { app, phone } = await renderWithTracks(resolveTrackFileRoute(CONTENT_URI), []);
    await screen.findByText("Ridge line.gpx");
    expect(phone.services.stores.tracks.getState().importJob).toBeNull();

    await app.pressButton("Import");

    expect(await screen.findByText("Import complete")).toBeOnTheScreen();
  });

  test("imports a file that is opened while the app runs", async () => {
    const { app } = await renderWithTracks("/tracks", []);
    await screen.findByText("No tracks yet");

    await act(async () => router.navigate(resolveTrackFileRoute(CONTENT_URI)));
    await app.pressButton("Import");

    expect(await screen.findByText("Import complete")).toBeOnTheScreen();
  });
});
