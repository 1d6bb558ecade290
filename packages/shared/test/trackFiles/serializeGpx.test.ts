import fc from "fast-check";
import { WAYPOINT_COLORS } from "../../src/schemas";
import {
  buildPoint,
  buildTrack,
  buildWaypoint,
  exportAndParse,
  exportText,
  START_TIME_MS,
} from "./builders";

function buildNumberArbitrary(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

const textArbitrary = fc
  .string({
    unit: fc.constantFrom("a", " ", "&", "<", ">", '"', "'", "ñ", "🌵", "]]>", "&lt;"),
    maxLength: 10,
  })
  .map((text) => text.trim());
const positionArbitraries = {
  lat: buildNumberArbitrary(32, 34),
  lon: buildNumberArbitrary(-116, -114),
};
const nameArbitrary = textArbitrary.map((text) => text || null);
const waypointArbitrary = fc.record({
  ...positionArbitraries,
  name: nameArbitrary,
  note: textArbitrary,
  color: fc.constantFrom(...WAYPOINT_COLORS),
  createdAt: fc.constantFrom(null, "2027-01-09T16:00:00.123Z"),
});
const pointArbitrary = fc.record({
  ...positionArbitraries,
  t: fc.option(fc.nat().map((offsetMs) => START_TIME_MS + offsetMs)),
  altM: fc.option(buildNumberArbitrary(1, 200)),
  speedMps: fc.option(buildNumberArbitrary(0.001, 50)),
  accuracyM: fc.option(fc.nat(30)),
  segmentIndex: fc.constant(0),
});
const trackArbitrary = fc.record({
  name: nameArbitrary,
  points: fc.array(pointArbitrary, { minLength: 1 }),
  measurements: fc.constant(null),
});

test("export then import gives the same tracks and waypoints", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(waypointArbitrary),
      fc.array(trackArbitrary, { minLength: 1 }),
      async (waypoints, tracks) => {
        const file = await exportAndParse({ waypoints, tracks });

        expect([file.waypoints, file.tracks]).toEqual([waypoints, tracks]);
      },
    ),
    { seed: 1 },
  );
});

test("keeps pauses as separate segments", async () => {
  const track = buildTrack({
    points: [0, 0, 1, 2].map((segmentIndex) => buildPoint({ segmentIndex })),
  });

  expect((await exportAndParse({ tracks: [track] })).tracks).toEqual([track]);
});

test("keeps the recorder's measurements", async () => {
  const measurements = {
    startedAt: "2027-01-09T16:00:00.000Z",
    endedAt: "2027-01-09T17:00:00.000Z",
    distanceM: 5012.25,
    movingTimeS: 712,
    topSpeedMps: 18.3,
    climbM: null,
  };

  const { tracks } = await exportAndParse({ tracks: [buildTrack({ measurements })] });

  expect(tracks[0].measurements).toEqual(measurements);
});

test("keeps the line breaks of a note", async () => {
  const waypoint = buildWaypoint({ note: "Soft sand\n\n  Go around" });

  expect((await exportAndParse({ waypoints: [waypoint] })).waypoints).toEqual([waypoint]);
});

test("keeps a name of 40 emoji, which the waypoint form accepts", async () => {
  const waypoint = buildWaypoint({ name: "🌵".repeat(40) });

  expect((await exportAndParse({ waypoints: [waypoint] })).waypoints).toEqual([waypoint]);
});

test("removes characters that XML cannot hold", () => {
  expect(exportText({ waypoints: [buildWaypoint({ name: "A\0\x0b\ud83cB" })] })).toContain(
    "<name>AB</name>",
  );
});

test("writes a small number without an exponent", () => {
  expect(exportText({ tracks: [buildTrack({ points: [buildPoint({ altM: 1e-7 })] })] })).toMatch(
    /<ele>0\.00000010*<\/ele>/,
  );
});

test("writes a waypoint's children in the order of the GPX 1.1 schema", () => {
  const waypoint = buildWaypoint({ note: "Shade", createdAt: "2027-01-09T16:00:00.000Z" });

  expect(exportText({ waypoints: [waypoint] })).toMatch(
    /<time>.*<name>.*<desc>.*<sym>Flag, Red.*<extensions>/,
  );
});
