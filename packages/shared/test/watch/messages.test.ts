// `swift test` checks that the watch writes and reads the same fixtures.
import { DEFAULT_SETTINGS } from "../../src/schemas";
import { HOUR_MS } from "../../src/units";
import {
  buildPhoneContext,
  getWatchMessageId,
  parseWatchMessage,
  watchCatalogSchema,
} from "../../src/watch";
import { buildWeatherCache, DUNES, FETCHED_AT_MS } from "../weather/builders";
import campMessage from "./fixtures/campMessage.json";
import catalog from "./fixtures/catalog.json";
import phoneContext from "./fixtures/phoneContext.json";
import rideMessage from "./fixtures/rideMessage.json";

function buildContext(overrides = {}) {
  const weatherCache = buildWeatherCache();
  return buildPhoneContext({
    nowMs: FETCHED_AT_MS,
    settings: { ...DEFAULT_SETTINGS, offTrackM: 80 },
    camp: { lat: 32.96, lon: -115.13, markedAt: "2027-01-15T16:00:00.000Z" },
    weatherCache: { ...weatherCache, hourly: weatherCache.hourly.slice(0, 3) },
    weatherPosition: DUNES,
    receivedIds: [rideMessage.id],
    ...overrides,
  });
}

function serializeRide(overrides) {
  return JSON.stringify({ ...rideMessage, ...overrides });
}

function changePoints(changes) {
  return { points: rideMessage.points.map((point) => ({ ...point, ...changes })) };
}

test.each([rideMessage, campMessage])("parses the $type fixture", (message) => {
  expect(parseWatchMessage(JSON.stringify(message))).toMatchObject({ isValid: true, message });
});

test("reads an omitted altM and speedMps as null", () => {
  const { message } = parseWatchMessage(serializeRide({}));

  expect(message.points.at(-1)).toMatchObject({ altM: null, speedMps: null });
});

test("ignores an unknown field", () => {
  expect(parseWatchMessage(serializeRide({ heartRates: [] })).isValid).toBe(true);
});

test.each([
  ["an empty file", ""],
  ["a truncated file", serializeRide({}).slice(0, -1)],
  ["JSON that is not an object", "null"],
  ["a missing version", serializeRide({ version: undefined })],
  ["an unknown type", serializeRide({ type: "waypoint" })],
  ["an id that is not a UUID", serializeRide({ id: "ride-1" })],
  ["a ride without points", serializeRide({ points: [] })],
  ["a latitude out of range", serializeRide(changePoints({ lat: 91 }))],
  ["a time out of range", serializeRide(changePoints({ t: 9e15 }))],
])("reports %s as malformed", (_description, text) => {
  expect(parseWatchMessage(text)).toEqual({ isValid: false, error: "malformed" });
});

test("reports a later version as unsupported", () => {
  expect(parseWatchMessage(serializeRide({ version: 2 }))).toEqual({
    isValid: false,
    error: "unsupportedVersion",
  });
});

test("reads the message id from a file name", () => {
  expect(getWatchMessageId(`${rideMessage.id}_7F3A.json`)).toBe(rideMessage.id);
});

test("builds the context fixture", () => {
  expect(buildContext()).toEqual(phoneContext);
});

test("leaves past hours out of the context", () => {
  expect(buildContext({ nowMs: FETCHED_AT_MS + 2 * HOUR_MS }).weather.hourly).toHaveLength(1);
});

test("acknowledges only the 100 most recent ids", () => {
  const receivedIds = Array.from({ length: 101 }, (_, index) => `id-${index}`);

  expect(buildContext({ receivedIds }).acknowledgedIds).toEqual(receivedIds.slice(1));
});

test("the catalog fixture matches the schema", () => {
  expect(watchCatalogSchema.parse(catalog)).toEqual(catalog);
});
