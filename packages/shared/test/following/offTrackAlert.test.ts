import {
  buildFix,
  buildFixes,
  buildRoute,
  parsePath,
  repeatOffset,
  replayFixes,
  type Offset,
} from "./builders";
import { addGpsNoise } from "../support/rideNoise";

const route = buildRoute(parsePath("0,0 5000,0"));

/** Returns the offsets of a rider `crossTrackM` from the route, from second 0 to second `durationS`. */
function buildStop(crossTrackM: number, durationS = 0): Offset[] {
  return repeatOffset([1000, crossTrackM], durationS + 1);
}

function replayStops(...stops: Offset[][]) {
  return replayFixes(route, buildFixes(stops.flat()));
}

test("does not alert after 9 s beyond the threshold", () => {
  expect(replayStops(buildStop(80, 9)).events).toEqual([]);
});

test("alerts after 10 s beyond the threshold", () => {
  const { state, events } = replayStops(buildStop(80, 10));

  expect(events).toEqual(["offTrack"]);
  expect(state.offTrackAlert.isActive).toBe(true);
});

test("alerts once however long the rider stays off the track", () => {
  expect(replayStops(buildStop(80, 600)).events).toEqual(["offTrack"]);
});

test("measures the 10 s between fix times, not in fixes", () => {
  const fixes = [0, 10_000].map((t) => buildFix([1000, 80], { t }));

  expect(replayFixes(route, fixes).events).toEqual(["offTrack"]);
});

test("restarts the 10 s after one fix inside the threshold", () => {
  expect(replayStops(buildStop(80, 9), buildStop(45), buildStop(80, 9)).events).toEqual([]);
});

test("uses offTrackM as the threshold", () => {
  expect(replayFixes(route, buildFixes(buildStop(80, 60)), { offTrackM: 100 }).events).toEqual([]);
});

test("clears the banner inside the threshold", () => {
  expect(replayStops(buildStop(80, 10), buildStop(49)).state.offTrackAlert.isActive).toBe(false);
});

test("shows the banner without a vibration after a return to 72% of the threshold", () => {
  const { state, events } = replayStops(buildStop(80, 10), buildStop(36), buildStop(80, 10));

  expect(events).toEqual(["offTrack", "backOnTrack"]);
  expect(state.offTrackAlert.isActive).toBe(true);
});

test("vibrates again after a return to 68% of the threshold", () => {
  const { events } = replayStops(buildStop(80, 10), buildStop(34), buildStop(80, 10));

  expect(events).toEqual(["offTrack", "backOnTrack", "offTrack"]);
});

test("vibrates once while parked for an hour at the threshold", () => {
  const { events } = replayFixes(route, addGpsNoise(buildFixes(buildStop(50, 3600)), 11));

  expect(events.filter((event) => event === "offTrack")).toHaveLength(1);
});

test("measures to the nearest segment, not to the nearest vertex", () => {
  const sparseRoute = buildRoute(parsePath("0,0 5000,0", 5000));

  expect(replayFixes(sparseRoute, buildFixes(buildStop(10, 60))).events).toEqual([]);
});

test("counts a segment that progress may not match yet", () => {
  const loopRoute = buildRoute(parsePath("0,0 1000,0 1000,500 0,500 0,0"));

  expect(replayFixes(loopRoute, buildFixes(repeatOffset([0, 150], 60))).events).toEqual([]);
});

test("ignores a redelivered batch", () => {
  const fixes = buildFixes([...buildStop(0), ...buildStop(80, 10)]);

  expect(replayFixes(route, [...fixes, ...fixes]).events).toEqual(["offTrack"]);
});

test("alerts 10 s after the clock steps back an hour", () => {
  const fixes = [buildFix([1000, 80], { t: 3_600_000 }), ...buildFixes(buildStop(80, 10))];

  expect(replayFixes(route, fixes).events).toEqual(["offTrack"]);
});

test("ignores an inaccurate fix whose accuracy circle spans the threshold", () => {
  expect(replayFixes(route, buildFixes(buildStop(80, 60), { accuracyM: 100 })).events).toEqual([]);
});

test("alerts on an inaccurate fix whose accuracy circle is beyond the threshold", () => {
  const fixes = buildFixes(buildStop(400, 10), { accuracyM: 100 });

  expect(replayFixes(route, fixes).events).toEqual(["offTrack"]);
});
