import { exportEverything, exportTrack } from "../../src/services/tracks/exportTracks";
import { getFileName } from "../../src/services/tracks/fileNames";
import { clearImportJob, importTrackFile } from "../../src/services/tracks/importTrackFile";
import { readTrackPoints, renameTrack } from "../../src/services/tracks/trackService";
import { createWaypoint, updateWaypoint } from "../../src/services/waypoints/waypointService";
import { buildReadableFile } from "../support/fakes/fakeFileDevice";
import { OPEN_DUNES, START_TIME_MS } from "../support/positions";
import { createTestPhone, getToastMessage } from "../support/testPhone";
import { buildTrack, getTracks, ROUTE_GPX, saveTracks } from "../support/tracks";

const WAYPOINT_FIELDS = { name: "Ice & Go <3 🌵", note: "Shade\nat noon", color: "teal" };
const NOTHING_ADDED = {
  addedTrackIds: [],
  addedWaypointCount: 0,
  duplicateTrackCount: 1,
  duplicateWaypointCount: 1,
};

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
});

async function importFile({ services }, file) {
  await importTrackFile(services, file);
  return services.stores.tracks.getState().importJob;
}

function importText(targetPhone, text) {
  return importFile(targetPhone, buildReadableFile("Weekend.gpx", text));
}

async function exportText({ services, devices }) {
  await exportEverything(services);
  return devices.files.sharedFiles.at(-1).text;
}

/** Returns the tracks and waypoints without the ids, which differ between phones. */
function readContent({ services }) {
  return {
    tracks: getTracks({ services }).map((track) => ({
      ...track,
      id: null,
      points: readTrackPoints(services, track.id),
    })),
    waypoints: services.stores.waypoints
      .getState()
      .waypoints.map((waypoint) => ({ ...waypoint, id: null })),
  };
}

describe("import", () => {
  test("stores routes as imported tracks, and waypoints", async () => {
    await importText(phone, ROUTE_GPX);
    await phone.restartProcess();

    expect(readContent(phone)).toMatchObject({
      tracks: [{ name: "Ridge line", source: "imported", distanceM: expect.closeTo(1112, 0) }],
      waypoints: [{ name: "Lunch" }],
    });
  });

  test("names an unnamed track after the file", async () => {
    await importText(phone, ROUTE_GPX.replace("Ridge line", ""));

    expect(getTracks(phone)).toMatchObject([{ name: "Weekend" }]);
  });

  test("gives each unnamed waypoint a number that is not in use", async () => {
    createWaypoint(phone.services, OPEN_DUNES, { ...WAYPOINT_FIELDS, name: "Waypoint 2" });

    await importText(phone, '<gpx><wpt lat="32.9" lon="-115"/><wpt lat="32.8" lon="-115"/></gpx>');

    const names = readContent(phone).waypoints.map(({ name }) => name);
    expect(names.sort()).toEqual(["Waypoint 2", "Waypoint 3", "Waypoint 4"]);
  });

  test("rolls the tracks back when a waypoint cannot be written", async () => {
    phone.sqlite.run(
      "CREATE TRIGGER fail BEFORE INSERT ON waypoints BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );

    const job = await importText(phone, ROUTE_GPX);

    expect(job.failure.code).toBe("storage");
    expect(phone.sqlite.exec("SELECT id FROM tracks UNION SELECT id FROM track_points")).toEqual(
      [],
    );
  });

  test("saves nothing of a truncated file", async () => {
    const job = await importText(phone, ROUTE_GPX.replace("</gpx>", ""));

    expect(job.failure.code).toBe("truncated");
    expect(readContent(phone)).toEqual({ tracks: [], waypoints: [] });
  });

  test("saves nothing once canceled", async () => {
    const jobPromise = importText(phone, ROUTE_GPX);

    clearImportJob(phone.services);

    expect(await jobPromise).toBeNull();
    expect(readContent(phone)).toEqual({ tracks: [], waypoints: [] });
  });

  test("rejects a file over 50 MB without reading it", async () => {
    const file = { name: "Everything.gpx", getSizeBytes: () => 60e6, readBytes: jest.fn() };

    expect((await importFile(phone, file)).failure.code).toBe("tooLarge");
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test("reports a file that cannot be read", async () => {
    expect((await importFile(phone, buildReadableFile("Missing.gpx"))).failure.code).toBe(
      "unreadable",
    );
  });

  test("publishes its progress before its result", async () => {
    const updates = [];
    phone.services.stores.tracks.subscribe(({ importJob }) =>
      updates.push(importJob.fraction ?? importJob.status),
    );

    await importText(phone, ROUTE_GPX);

    expect([...new Set(updates)]).toEqual([0, 0.6, 0.85, "completed"]);
  });
});

describe("duplicates", () => {
  test.each([
    ["names", ROUTE_GPX],
    ["no names", ROUTE_GPX.replace(/<name>.*?<\/name>/g, "")],
  ])("adds nothing at the second import of a file with %s", async (_description, text) => {
    await importText(phone, text);

    expect((await importText(phone, text)).summary).toMatchObject(NOTHING_ADDED);
  });

  test("adds nothing from this phone's own export, even after renaming", async () => {
    saveTracks(phone, [buildTrack({ startTimeMs: START_TIME_MS + 0.75 })]);
    const waypoint = createWaypoint(phone.services, OPEN_DUNES, WAYPOINT_FIELDS);
    const text = await exportText(phone);
    renameTrack(phone.services, "track-1", "Renamed");
    updateWaypoint(phone.services, waypoint, { ...WAYPOINT_FIELDS, name: "Renamed" });

    expect((await importText(phone, text)).summary).toMatchObject(NOTHING_ADDED);
  });

  test("adds a track with the same ends as a saved one but another line", async () => {
    await importText(phone, ROUTE_GPX);

    await importText(
      phone,
      ROUTE_GPX.replace("/><rtept", `/><rtept lat="32.945" lon="-115.11"/><rtept`),
    );

    expect(getTracks(phone)).toHaveLength(2);
  });

  test("adds a waypoint with another name at the position of a saved one", async () => {
    await importText(phone, ROUTE_GPX);

    expect(
      (await importText(phone, ROUTE_GPX.replace("Lunch", "Fuel"))).summary.addedWaypointCount,
    ).toBe(1);
  });
});

describe("export", () => {
  test("gives another phone the same tracks, statistics and waypoints", async () => {
    saveTracks(phone, [
      buildTrack({ name: "<Dunes> & 🏜️", source: "imported", topSpeedMps: 12.5 }),
    ]);
    createWaypoint(phone.services, OPEN_DUNES, WAYPOINT_FIELDS);
    const otherPhone = await createTestPhone();

    await importText(otherPhone, await exportText(phone));

    expect(readContent(otherPhone)).toEqual(readContent(phone));
  });

  test.each([
    ["Bowl run", "Bowl run.gpx"],
    ["../1/9: 100% #2?", "1 9 100 2.gpx"],
    ["...", "Slipface.gpx"],
  ])("names the file of the track %j %j", async (name, expectedFileName) => {
    await exportTrack(phone.services, buildTrack({ name }));

    expect(phone.devices.files.sharedFiles).toMatchObject([{ name: expectedFileName }]);
  });

  test("says so when there is nothing to export", async () => {
    await exportEverything(phone.services);

    expect(getToastMessage(phone)).toBe("No tracks or waypoints to export yet");
  });

  test("says so when the file cannot be written", async () => {
    phone.devices.files.shareGpxFile = () => Promise.reject(new Error("disk full"));

    await exportTrack(phone.services, buildTrack());

    expect(getToastMessage(phone)).toMatch(/Couldn't export/);
  });
});

test.each([
  ["file:///Documents/Inbox/Bowl%20run.gpx", "Bowl run.gpx"],
  ["content://documents/document/primary%3ADownload%2Fride.kml?account=1", "ride.kml"],
  ["file:///Inbox/100%.gpx", "100%.gpx"],
])("reads the file name of %s", (uri, expectedName) => {
  expect(getFileName(uri)).toBe(expectedName);
});
