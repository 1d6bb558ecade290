import fc from "fast-check";
import { parseCoordinateInput } from "../../src/coordinateInput";
import { computeDistanceM } from "../../src/geo";
import { buildShareMessage } from "../../src/shareLinks";
import { formatDecimalDegrees, formatDegreesMinutes } from "../../src/units";

const DUNES = { west: -115.4, south: 32.68, east: -114.68, north: 33.25 };
const EXPECTED_POSITION = { lat: expect.closeTo(32.99, 8), lon: expect.closeTo(-115.07, 8) };

function parseText(text) {
  return parseCoordinateInput(text, DUNES);
}

test.each([
  "32.99, -115.07",
  "32.99,-115.07",
  "32.99-115.07",
  "  +32.99\u00a0-115.07\n",
  "32.99\n-115.07",
  "32.99, −115.07",
  "32.99, – 115.07",
  "\u202a32.99, -115.07\u202c",
  "(32.99; -115.07).",
  "Lat: 32.99 Long: -115.07",
  "32.99N 115.07W",
  "32.99° n, 115.07° w",
  "N32.99 W115.07",
  "32.99 W115.07",
  "115.07 W 32.99 N",
  "32.99 north 115.07 west",
  "32.99 N -115.07 W",
  "32 59.4 -115 4.2",
  "N 32° 59.400' W 115° 04.200'",
  "32º 59.4’ N 115º 04.2’ W",
  "32 59 24 -115 04 12",
  `32°59'24"N 115°04'12"W`,
  "32°59’24”N, 115°04’12”W",
  "32°59′24″N 115°04′12″W",
  "32°59'24''N 115°04'12''W",
  "32′ 59.400 N / 115′ 04.200 W",
  "32 degrees 59.4 minutes north, 115 degrees 4.2 minutes west",
  "32 deg 59 min 24 sec N 115 deg 4 min 12 sec W",
  "32.99 N. 115.07 W.",
  "N32.99-115.07",
  "GPS: 32.99, -115.07",
  "“32.99, -115.07”",
  "32:59:24N 115:04:12W",
  "32-59-24N 115-04-12W",
  "32,99 -115,07",
  "32,99, -115,07",
  "32,99,-115,07",
  "32 59,4 N 115 4,2 W",
  "geo:32.99,-115.07",
  "geo:32.99,-115.07,120;u=35",
  "geo:0,0?q=32.99,-115.07(Lunch)",
  "slipface://s?n=Camp&lat=32.99&lon=-115.07",
  "Meet at https://slipface.example/s?n=Camp&lat=32.99&lon=-115.07.",
  "Is it https://slipface.example/s?n=Camp&lat=32.99&lon=-115.07?",
  "https://maps.google.com/?ll=33.1,-115.2&q=32.99,-115.07",
  "https://www.google.com/maps/search/?api=1&query=32.99%2C-115.07",
  "https://maps.apple.com/?ll=32.99,-115.07&q=Dropped%20Pin",
  "https://maps.apple.com/place?coordinate=32.99,-115.07",
  "Wash 6\n32.99000, -115.07000",
  "Stuck at 32.990,-115.070, bring a strap 🙏",
  "I'm OK https://messenger.example/abc (32.9900, -115.0700) - see you",
])("parses %j", (text) => {
  expect(parseText(text)).toMatchObject({
    position: EXPECTED_POSITION,
    error: null,
    correction: null,
  });
});

test("applies a minus sign to the minutes too", () => {
  expect(parseText("33 -115 30").position).toEqual({ lat: 33, lon: -115.5 });
});

test("takes the name from a pasted share message", () => {
  const message = buildShareMessage("https://slipface.example", {
    name: "Wash 6 & 7",
    lat: 32.99,
    lon: -115.07,
  });

  expect(parseText(message)).toMatchObject({ position: EXPECTED_POSITION, name: "Wash 6 & 7" });
});

test.each([
  ["a missing minus", "32.99, 115.07"],
  ["a minus on the wrong number", "-32.99, 115.07"],
  ["a minus on both numbers", "-32.99, -115.07"],
  ["a swapped pair", "-115.07, 32.99"],
  ["a swapped pair without its minus", "115.07, 32.99"],
])("offers a correction for %s", (_description, text) => {
  expect(parseText(text).correction).toEqual(EXPECTED_POSITION);
});

test("offers no correction that lies outside the dunes", () => {
  expect(parseText("40.7, 74.0")).toMatchObject({
    position: { lat: 40.7, lon: 74 },
    correction: null,
  });
});

test.each([
  [" ", "empty"],
  ["32.99", "missingValue"],
  ["32.99,", "missingValue"],
  ["N 32 59.4", "missingValue"],
  ["32 59 24", "missingValue"],
  ["From 32.990, -115.070 to 32.950, -115.100", "multiplePositions"],
  ["N32.59.400 W115.04.200", "ambiguousPoints"],
  ["https://www.google.com/maps/@32.9900,-115.0700,15z", "linkWithoutPosition"],
  ["32.99 -115.07 120.5", "unrecognizedFormat"],
  ["32,99,115,07", "ambiguousCommas"],
  ["32 59 24 45 12", "ambiguousSplit"],
  ["32.99 N 115.07 N", "conflictingHemispheres"],
  ["-32.99 N 115.07 W", "conflictingHemispheres"],
  ["32 75.2 -115 4.2", "minutesOutOfRange"],
  ["95.1, -115.07", "latitudeOutOfRange"],
  ["32.99, -215.07", "longitudeOutOfRange"],
  ["https://example.com/maps/abc", "linkWithoutPosition"],
  ["geo:0,0?q=Glamis", "linkWithoutPosition"],
])("rejects %j with cause %s", (text, cause) => {
  expect(parseText(text)).toMatchObject({ position: null, error: { cause } });
});

test.each(["by", "📍"])("names %j as text that is not part of a coordinate", (text) => {
  expect(parseText(`32.99 ${text} 115.07`).error).toEqual({ cause: "unexpectedText", text });
});

test.each([
  ["decimal degrees", formatDecimalDegrees],
  ["degrees-minutes", (position) => Object.values(formatDegreesMinutes(position)).join(" ")],
])("formatting as %s and parsing stays within 2 m", (_notation, formatPosition) => {
  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(positions, (position) => {
      expect(computeDistanceM(position, parseText(formatPosition(position)).position)).toBeLessThan(
        2,
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
