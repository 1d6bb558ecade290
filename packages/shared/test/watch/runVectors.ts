// Runs the inputs of the JSON vectors. VectorTests.swift does the same for the watch.
import { buildAreaIndex, findCrossings } from "../../src/closures";
import { buildFollowRoute, INITIAL_FOLLOW_STATE } from "../../src/following";
import { offsetPosition } from "../../src/geo";
import { reduceArrival } from "../../src/guidance";
import { getRecorderStatistics, INITIAL_RECORDER_STATE, recordFixes } from "../../src/recording";
import * as units from "../../src/units";
import { parsePath, replayFixes } from "../following/builders";
import catalog from "./fixtures/catalog.json";

const ORIGIN = { lat: 32.95, lon: -115.105 };

function buildFix({ timeS, eastM = 0, northM = 0, speedMps = null, accuracyM = 5 }) {
  const position = offsetPosition(ORIGIN, eastM, northM);
  return { ...position, t: timeS * 1000, altM: null, speedMps, courseDeg: null, accuracyM };
}

/** Returns one fix a second, about 10 m apart, along "eastM,northM eastM,northM ...". */
function buildPathFixes({ path, speedMps, accuracyM }, startS = 0) {
  return parsePath(path).map(([eastM, northM], index) =>
    buildFix({ timeS: startS + index, eastM, northM, speedMps, accuracyM }),
  );
}

export function runFormatVector({ quantity, amount }, unitSystem) {
  if (quantity === "durationS") return units.formatDuration(amount);
  const formatAmount = {
    distanceM: units.formatDistance,
    lengthM: units.formatLength,
    speedMps: units.formatSpeed,
    temperatureF: units.formatTemperature,
  }[quantity];
  return units.joinQuantity(formatAmount(amount, unitSystem));
}

export function runFilterVector({ fixes }) {
  const { state, points } = recordFixes(INITIAL_RECORDER_STATE, fixes.map(buildFix));
  return {
    timesS: points.map(({ t }) => t / 1000),
    segmentIndices: points.map(({ segmentIndex }) => segmentIndex),
    distanceM: Math.round(getRecorderStatistics(state).distanceM),
  };
}

/** Returns the events of each fix. The destination is the origin. */
export function runArrivalVector({ fixes }) {
  let state = { arrivedAtMs: null };
  return fixes.map((fix) => {
    const result = reduceArrival(ORIGIN, state, buildFix(fix));
    state = result.state;
    return result.events;
  });
}

/** Returns the outcome at the end of each leg. */
export function runRetraceVector({ ride, offTrackM, legs }) {
  const points = buildPathFixes(ride).map((fix) => ({ ...fix, segmentIndex: 0 }));
  const route = buildFollowRoute(points, "reverse");
  let initialState = INITIAL_FOLLOW_STATE;
  let startS = 0;
  return legs.map((leg) => {
    const fixes = buildPathFixes(leg, startS);
    const { state, events, reading } = replayFixes(route, fixes, { initialState, offTrackM });
    const target = reading.returnPoint ?? reading.nextPoint;
    initialState = state;
    startS += fixes.length;
    return {
      remainingM: Math.round(reading.remainingM),
      arrowBearingDeg: target && Math.round(target.bearingDeg) % 360,
      isOffTrack: state.offTrackAlert.isActive,
      events,
    };
  });
}

export function runCrossingVector({ from, to }) {
  const closureAreas = catalog.closures.map(({ name, paths }) => ({ name, polygon: paths }));
  const { closures, hazards } = findCrossings(
    buildAreaIndex(closureAreas, catalog.hazards),
    from,
    to,
  );
  return [...closures, ...hazards].map(({ name }) => name);
}
