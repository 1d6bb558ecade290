import { randomUUID } from "node:crypto";
import campMessage from "../../../shared/test/watch/fixtures/campMessage.json";
import rideMessage from "../../../shared/test/watch/fixtures/rideMessage.json";
import { buildWeatherCache } from "../../../shared/test/weather/builders";
import { saveCamp, setCamp } from "../../src/services/camp/campService";
import { updateSettings } from "../../src/services/settings/settingsService";
import { deleteTrack, readTrackPoints } from "../../src/services/tracks/trackService";
import { dismissUnreadableMessages } from "../../src/services/watch/watchInbox";
import { createFakeWatchLink } from "../support/fakes/fakeWatchLink";
import { OPEN_DUNES, START_TIME_MS } from "../support/positions";
import { createTestPhone } from "../support/testPhone";

const TRUNCATED_RIDE = JSON.stringify(rideMessage).slice(0, -20);

let phone;
let watch;

beforeEach(async () => {
  watch = createFakeWatchLink();
  phone = await createTestPhone({ deviceOverrides: { watch } });
});

function getState(storeName) {
  return phone.services.stores[storeName].getState();
}

function listTrackIds() {
  return getState("tracks").tracks.map(({ id }) => id);
}

/** Restarts the app and waits for its first sync, which start-up does not await. */
async function restartAndSync(options?) {
  await Promise.all([watch.waitForContext(), phone.restartProcess(options)]);
}

describe("rides", () => {
  test("computes the track's statistics from the watch's points", async () => {
    await watch.deliverFile(rideMessage);

    expect(getState("tracks").tracks).toMatchObject([
      {
        name: "Jan 9, 2027",
        source: "watch",
        startedAt: "2027-01-09T18:00:00.000Z",
        endedAt: "2027-01-09T18:00:20.000Z",
        distanceM: expect.closeTo(222.4, 1),
        movingTimeS: 20,
        topSpeedMps: 12.5,
      },
    ]);
  });

  test("acknowledges a stored ride and deletes its file", async () => {
    await watch.deliverFile(rideMessage);

    expect(watch.context.acknowledgedIds).toEqual([rideMessage.id]);
    expect(watch.textsByFileName.size).toBe(0);
  });

  test("stores overlapping deliveries of one ride once", async () => {
    await Promise.all([watch.deliverFile(rideMessage), watch.deliverFile(rideMessage)]);

    expect(readTrackPoints(phone.services, rideMessage.id)).toMatchObject(rideMessage.points);
    expect(getState("session").writeError).toBeNull();
  });

  test("lists rides that arrive out of order by their start", async () => {
    const points = rideMessage.points.map((point) => ({ ...point, t: point.t + 60_000 }));
    const laterRide = { ...rideMessage, id: randomUUID(), points };

    await watch.deliverFile(laterRide);
    await watch.deliverFile(rideMessage);

    expect(listTrackIds()).toEqual([laterRide.id, rideMessage.id]);
  });

  test("ignores a ride that the rider has deleted", async () => {
    await watch.deliverFile(rideMessage);
    await deleteTrack(phone.services, rideMessage.id);
    await restartAndSync();

    await watch.deliverFile(rideMessage);

    expect(listTrackIds()).toEqual([]);
  });

  test("acknowledges a repeated ride whose id had left the context", async () => {
    await watch.deliverFile(rideMessage);
    for (let index = 0; index < 100; index += 1)
      watch.addFile({ ...campMessage, id: randomUUID() });

    await watch.deliverFile(rideMessage);

    expect(watch.context.acknowledgedIds).toContain(rideMessage.id);
  });

  test("stores at launch a ride that arrived just before a kill", async () => {
    watch.addFile(rideMessage);

    await restartAndSync({ isActive: false });

    expect(listTrackIds()).toEqual([rideMessage.id]);
  });

  test("neither acknowledges nor deletes a ride whose commit fails", async () => {
    phone.setStorageFull(true);

    await watch.deliverFile(rideMessage);

    expect(watch.context.acknowledgedIds).toEqual([]);
    expect(watch.textsByFileName.size).toBe(1);
  });

  test("stores a ride once after its transaction was interrupted at the last statement", async () => {
    phone.sqlite.run(
      "CREATE TRIGGER interrupt BEFORE INSERT ON documents BEGIN SELECT RAISE(FAIL, 'killed'); END",
    );
    await watch.deliverFile(rideMessage);
    expect(listTrackIds()).toEqual([]);
    phone.sqlite.run("DROP TRIGGER interrupt");

    await restartAndSync();

    expect(readTrackPoints(phone.services, rideMessage.id)).toMatchObject(rideMessage.points);
    expect(watch.context.acknowledgedIds).toEqual([rideMessage.id]);
  });
});

describe("unreadable files", () => {
  test.each([
    ["malformed", TRUNCATED_RIDE],
    ["unsupportedVersion", JSON.stringify({ ...rideMessage, version: 2 })],
  ])(
    "keeps and reports a file with the error %s, and does not acknowledge it",
    async (error, text) => {
      await watch.deliverFile(rideMessage, text);

      expect([...watch.textsByFileName.values()]).toEqual([text]);
      expect(getState("watch").unreadableMessages).toEqual([{ id: rideMessage.id, error }]);
      expect(watch.context.acknowledgedIds).toEqual([]);
    },
  );

  test("an intact copy replaces a truncated one", async () => {
    await watch.deliverFile(rideMessage, TRUNCATED_RIDE);

    await watch.deliverFile(rideMessage);

    expect(listTrackIds()).toEqual([rideMessage.id]);
    expect(getState("watch").unreadableMessages).toEqual([]);
    expect(watch.textsByFileName.size).toBe(0);
  });

  test("reports a file that cannot be opened", async () => {
    watch.listInboxFiles = () => [
      { name: "id_1.json", readText: () => Promise.reject(new Error("EIO")) },
    ];

    await watch.listener();

    expect(getState("watch").unreadableMessages).toEqual([{ id: "id", error: "malformed" }]);
  });

  test("keeps a dismissed file without reporting it again", async () => {
    await watch.deliverFile(rideMessage, TRUNCATED_RIDE);

    dismissUnreadableMessages(phone.services);
    await restartAndSync();

    expect(getState("watch").unreadableMessages).toEqual([]);
    expect(watch.textsByFileName.size).toBe(1);
  });

  test("launches, and reports the error, when the inbox cannot be listed", async () => {
    watch.listInboxFiles = () => {
      throw new Error("EACCES");
    };

    await restartAndSync();

    expect(getState("session").writeError).toContain("EACCES");
  });
});

describe("a failing link", () => {
  function throwLinkError() {
    throw new Error("Native module failure");
  }

  test("a read that never ends does not delay start-up", async () => {
    watch.listInboxFiles = () => [{ name: "id_1.json", readText: () => new Promise(jest.fn()) }];

    await expect(phone.restartProcess()).resolves.toBeUndefined();
  });

  test("the inbox is scanned at launch when subscribing throws", async () => {
    watch.setListener = throwLinkError;
    watch.addFile(rideMessage);

    await restartAndSync();

    expect(listTrackIds()).toEqual([rideMessage.id]);
  });

  test("camp is marked when sending the context throws", async () => {
    watch.sendContext = throwLinkError;
    await phone.restartProcess();

    expect(setCamp(phone.services, OPEN_DUNES)).toBe(true);
  });
});

describe("camp", () => {
  test("takes the watch's camp when the phone has none", async () => {
    await watch.deliverFile(campMessage);

    expect(getState("camp").camp).toEqual({
      lat: 32.96,
      lon: -115.13,
      markedAt: "2027-01-09T18:00:00.000Z",
    });
  });

  test.each([
    { winner: "watch", phoneDelayMs: -1, expectedLat: campMessage.camp.lat },
    { winner: "phone", phoneDelayMs: 0, expectedLat: OPEN_DUNES.lat },
    { winner: "phone", phoneDelayMs: 1, expectedLat: OPEN_DUNES.lat },
  ])(
    "the $winner wins when the phone marked camp $phoneDelayMs ms later",
    async ({ phoneDelayMs, expectedLat }) => {
      const markedAt = new Date(campMessage.camp.markedAtMs + phoneDelayMs).toISOString();
      saveCamp(phone.services, { ...OPEN_DUNES, markedAt });

      await watch.deliverFile(campMessage);

      expect(getState("camp").camp.lat).toBe(expectedLat);
      expect(watch.context.acknowledgedIds).toEqual([campMessage.id]);
    },
  );
});

describe("context", () => {
  test("sends a camp marked on the phone", () => {
    setCamp(phone.services, OPEN_DUNES);

    expect(watch.context.camp).toEqual({ ...OPEN_DUNES, markedAtMs: START_TIME_MS });
  });

  test("sends changed settings", () => {
    updateSettings(phone.services, { units: "metric", offTrackM: 120 });

    expect(watch.context.settings).toEqual({ units: "metric", offTrackM: 120, vibrate: true });
  });

  test("sends new weather", () => {
    phone.services.stores.weather.setState({ cache: buildWeatherCache() });

    expect(watch.context.weather.current).toMatchObject({ tempF: 71, windMph: 18 });
  });
});
