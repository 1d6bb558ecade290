import {
  buildFollowRoute,
  computeFollowReading,
  INITIAL_FOLLOW_STATE,
  reduceFollowing,
  type FollowDirection,
  type FollowEvent,
  type FollowReading,
  type FollowRoute,
} from "../../src/following";
import { offsetPosition } from "../../src/geo";
import type { LocationFix } from "../../src/location";
import { buildPoint, ORIGIN } from "../trackLines/builders";

export type Offset = [eastM: number, northM: number];

/** Returns offsets about `stepM` apart along the polyline through `corners`. */
function samplePath(corners: Offset[], stepM = 10): Offset[] {
  return corners.flatMap(([eastM, northM], cornerIndex): Offset[] => {
    if (cornerIndex === corners.length - 1) return [[eastM, northM]];
    const [nextEastM, nextNorthM] = corners[cornerIndex + 1];
    const stepCount = Math.ceil(Math.hypot(nextEastM - eastM, nextNorthM - northM) / stepM);
    return Array.from({ length: stepCount }, (_, stepIndex) => [
      eastM + ((nextEastM - eastM) * stepIndex) / stepCount,
      northM + ((nextNorthM - northM) * stepIndex) / stepCount,
    ]);
  });
}

/** Parses "eastM,northM eastM,northM ..." and samples the polyline through those corners. */
export function parsePath(corners: string, stepM = 10): Offset[] {
  const offsets = corners.split(" ").map((corner): Offset => {
    const [eastM, northM] = corner.split(",").map(Number);
    return [eastM, northM];
  });
  return samplePath(offsets, stepM);
}

export function repeatOffset(offset: Offset, count: number): Offset[] {
  return Array.from({ length: count }, () => offset);
}

export function buildRoute(path: Offset[], direction: FollowDirection = "forward"): FollowRoute {
  const route = buildFollowRoute(
    path.map((offset) => buildPoint(...offset)),
    direction,
  );
  if (!route) throw new Error("path must contain two distinct offsets");
  return route;
}

export function buildFix(offset: Offset, overrides: Partial<LocationFix> = {}): LocationFix {
  const position = offsetPosition(ORIGIN, ...offset);
  return {
    ...position,
    t: 0,
    altM: null,
    speedMps: null,
    courseDeg: null,
    accuracyM: 5,
    ...overrides,
  };
}

/** Returns one fix a second along `path`. */
export function buildFixes(path: Offset[], overrides: Partial<LocationFix> = {}): LocationFix[] {
  return path.map((offset, index) => buildFix(offset, { t: index * 1000, ...overrides }));
}

export function replayFixes(
  route: FollowRoute,
  fixes: LocationFix[],
  { initialState = INITIAL_FOLLOW_STATE, offTrackM = 50 } = {},
) {
  let state = initialState;
  const events: FollowEvent[] = [];
  const readings: FollowReading[] = [];
  for (const fix of fixes) {
    const result = reduceFollowing(route, state, fix, offTrackM);
    state = result.state;
    events.push(...result.events);
    readings.push(computeFollowReading(route, state, fix));
  }
  return { state, events, readings, reading: readings[readings.length - 1] };
}

export function replayPath(route: FollowRoute, corners: string) {
  return replayFixes(route, buildFixes(parsePath(corners)));
}
