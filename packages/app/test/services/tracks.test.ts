import { buildTrackLines } from "@slipface/shared/trackLines";
import { startGuidance } from "../../src/services/guidance/guidanceService";
import { buildElevationProfile } from "../../src/services/tracks/elevationProfile";
import { findTrackClosures } from "../../src/services/tracks/findTrackClosures";
import { deleteTrack, readTrackPoints, renameTrack } from "../../src/services/tracks/trackService";
import { INSIDE_WILDERNESS, START_TIME_MS } from "../support/positions";
import { createTestPhone } from "../support/testPhone";
import { buildTrack, getTracks, saveTracks } from "../support/tracks";

async function createPhoneWithTracks(tracks = [buildTrack()]) {
  const phone = await createTestPhone();
  saveTracks(phone, tracks);
  return phone;
}

test("lists the newest track first and undated tracks last", async () => {
  const phone = await createPhoneWithTracks([
    buildTrack({ id: "undated", startedAt: null }),
    buildTrack({ id: "older", startTimeMs: START_TIME_MS - 1000 }),
    buildTrack({ id: "newer" }),
  ]);

  expect(getTracks(phone).map(({ id }) => id)).toEqual(["newer", "older", "undated"]);
});

test("keeps a new name after a restart", async () => {
  const phone = await createPhoneWithTracks();

  renameTrack(phone.services, "track-1", "  Sunset run ");
  await phone.restartProcess();

  expect(getTracks(phone)).toMatchObject([{ name: "Sunset run" }]);
});

test("deletes the points of the deleted track only", async () => {
  const { services } = await createPhoneWithTracks([buildTrack(), buildTrack({ id: "track-2" })]);

  await deleteTrack(services, "track-1");

  expect(readTrackPoints(services, "track-1")).toEqual([]);
  expect(readTrackPoints(services, "track-2")).toHaveLength(11);
});

test("stops following a track that is deleted", async () => {
  const { services } = await createPhoneWithTracks();
  await startGuidance(services, { type: "track", refId: "track-1", direction: "forward" });

  await deleteTrack(services, "track-1");

  expect(services.stores.guidance.getState().target).toBeNull();
});

test("keeps listing a track whose deletion could not be stored", async () => {
  const phone = await createPhoneWithTracks();
  phone.setStorageFull(true);

  expect(await deleteTrack(phone.services, "track-1")).toBe(false);
  expect(getTracks(phone)).toHaveLength(1);
});

test("finds the closure that a track runs through", () => {
  const { points } = buildTrack({ start: INSIDE_WILDERNESS });

  expect(findTrackClosures(buildTrackLines(points))).toMatchObject([{ kind: "wilderness" }]);
});

describe("elevation profile", () => {
  const { points } = buildTrack();

  test("interpolates by distance across points without an altitude", () => {
    const { samples } = buildElevationProfile([
      points[0],
      { ...points[1], altM: null },
      points[10],
    ]);

    expect(samples.map(({ altM }) => altM)).toEqual(
      samples.map(({ distanceM }) => expect.closeTo(100 + distanceM / 20)),
    );
  });

  test("adds no distance for a pause", () => {
    const resumedPoints = points.slice(9).map((point) => ({ ...point, segmentIndex: 1 }));

    const { samples } = buildElevationProfile([...points.slice(0, 2), ...resumedPoints]);

    expect(samples.at(-1).distanceM).toBeCloseTo(200);
  });

  test("is null for a single position", () => {
    expect(buildElevationProfile([points[0], points[0]])).toBeNull();
  });
});
