// `swift test` runs the same files. A change to one of these rules must be made in both languages.
import { computeOffset, computeRotationDeg, getCompassPoint } from "../../src/geo";
import {
  runArrivalVector,
  runCrossingVector,
  runFilterVector,
  runFormatVector,
  runRetraceVector,
} from "./runVectors";
import arrivalVectors from "./vectors/arrival.json";
import crossingVectors from "./vectors/crossings.json";
import filterVectors from "./vectors/fixFilter.json";
import formatVectors from "./vectors/formatting.json";
import geodesyVectors from "./vectors/geodesy.json";
import retraceVectors from "./vectors/retrace.json";
import rotationVectors from "./vectors/rotation.json";

test.each(geodesyVectors)("geodesy: $name", ({ from, to, expected }) => {
  const { distanceM, bearingDeg } = computeOffset(from, to);

  expect(distanceM).toBeCloseTo(expected.distanceM, 2);
  expect(bearingDeg).toBeCloseTo(expected.bearingDeg, 2);
  expect(getCompassPoint(bearingDeg)).toBe(expected.compassPoint);
});

test.each(rotationVectors)("rotation: $fromDeg to $toDeg", ({ fromDeg, toDeg, expected }) => {
  expect(computeRotationDeg(fromDeg, toDeg)).toBe(expected);
});

test.each(formatVectors)("formatting: $quantity $amount", (vector) => {
  expect(runFormatVector(vector, "imperial")).toBe(vector.imperial);
  expect(runFormatVector(vector, "metric")).toBe(vector.metric);
});

test.each(filterVectors)("fix filter: $name", (vector) => {
  expect(runFilterVector(vector)).toEqual(vector.expected);
});

test.each(arrivalVectors)("arrival: $name", (vector) => {
  expect(runArrivalVector(vector)).toEqual(vector.expected);
});

test.each(retraceVectors)("retrace: $name", (vector) => {
  expect(runRetraceVector(vector)).toEqual(vector.legs.map(({ expected }) => expected));
});

test.each(crossingVectors)("crossings: $name", (vector) => {
  expect(runCrossingVector(vector)).toEqual(vector.expected);
});
