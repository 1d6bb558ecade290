import { offsetPosition } from "../../src/geo";
import { convertToPair } from "../support/arbitraries";

const ORIGIN = { lat: 33, lon: -115 };

export function buildPosition(eastM, northM) {
  return offsetPosition(ORIGIN, eastM, northM);
}

/** Builds a path from [eastM, northM] pairs. */
export function buildPath(...offsets) {
  return offsets.map(([eastM, northM]) => convertToPair(buildPosition(eastM, northM)));
}

export function buildSquareRing(westM, southM, sideM) {
  const [eastM, northM] = [westM + sideM, southM + sideM];
  return buildPath(
    [westM, southM],
    [eastM, southM],
    [eastM, northM],
    [westM, northM],
    [westM, southM],
  );
}

export function buildClosure(id, ...polygon) {
  return { id, name: id, kind: "ohvClosure", polygon };
}
