import { readTrackPoints } from "../../src/services/tracks/trackService";
import format1 from "../support/storageFormats/format1.sql";
import { createTestPhone } from "../support/testPhone";

// Each dump is what a released version stored. Never edit or regenerate one.
describe("a database in storage format 1", () => {
  let services;

  beforeAll(async () => {
    ({ services } = await createTestPhone({ databaseDump: format1, settings: {} }));
  });

  test("keeps its settings", () => {
    expect(services.stores.settings.getState()).toMatchObject({
      units: "metric",
      offTrackM: 80,
      vibrate: false,
      appearance: "dark",
      disclaimerAccepted: true,
    });
  });

  test("keeps its camp and the earlier one", () => {
    expect(services.stores.camp.getState()).toMatchObject({
      camp: { lat: 32.94, lon: -115.13 },
      earlierCamps: [{ lat: 32.93, lon: -115.12 }],
    });
  });

  test("keeps its waypoint", () => {
    expect(services.stores.waypoints.getState().waypoints).toMatchObject([
      {
        name: "Lunch 🌮",
        note: "Don't forget <shade> & ice",
        color: "red",
        lat: 32.96,
        lon: -115.1,
      },
    ]);
  });

  test("keeps its track with every point", () => {
    const [track] = services.stores.tracks.getState().tracks;

    expect(track).toMatchObject({
      name: "Morning ride",
      source: "phone",
      distanceM: expect.closeTo(90, 1),
    });
    expect(readTrackPoints(services, track.id)).toHaveLength(10);
  });

  test("continues its ride in progress", () => {
    const { status, trackDraftId } = services.stores.recording.getState();

    expect(status).toBe("recording");
    expect(readTrackPoints(services, trackDraftId)).toHaveLength(3);
  });

  test("continues following its track", () => {
    expect(services.stores.guidance.getState().target).toMatchObject({
      type: "track",
      direction: "forward",
    });
  });
});
