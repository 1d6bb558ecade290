import fc from "fast-check";
import {
  buildAppLink,
  buildShareLink,
  buildShareMessage,
  describeQueryError,
  parseShareQuery,
} from "../../src/shareLinks";

const BASE_URL = "https://links.example";
const SPOT = { name: "Lunch bowl", lat: 32.99, lon: -115.07 };
const QUERY = "n=Lunch%20bowl&lat=32.99000&lon=-115.07000";

function parseOwnLink(name: string) {
  return parseShareQuery(new URL(buildShareLink(BASE_URL, { ...SPOT, name })).searchParams);
}

test("encodes only the name and the coordinates", () => {
  const waypoint = { ...SPOT, id: "waypoint-1", note: "Private note" };

  expect(buildShareLink(BASE_URL, waypoint)).toBe(`${BASE_URL}/s?${QUERY}`);
});

test("accepts a baseUrl with a trailing slash", () => {
  expect(buildShareLink(`${BASE_URL}/`, SPOT)).toBe(`${BASE_URL}/s?${QUERY}`);
});

test("builds an app link with the same query", () => {
  expect(buildAppLink(SPOT)).toBe(`slipface://s?${QUERY}`);
});

test("puts plain coordinates beside the link in the message", () => {
  expect(buildShareMessage(BASE_URL, SPOT)).toBe(
    `Lunch bowl\n32.99000, -115.07000\n${BASE_URL}/s?${QUERY}`,
  );
});

test.each([
  "<b>Camp</b>",
  `Today's "spot"`,
  "A&lat=1 #2",
  "50% + 1",
  "%41",
  "🏜️ Camp",
  "</script>",
])("round-trips the name %s", (name) => {
  expect(parseOwnLink(name)).toEqual({ success: true, data: { ...SPOT, name } });
});

test("round-trips any trimmed name", () => {
  const names = fc
    .string({ unit: "binary", minLength: 1, maxLength: 40 })
    .filter((name) => name === name.trim());

  fc.assert(
    fc.property(names, (name) => {
      expect(parseOwnLink(name)).toMatchObject({ data: { name } });
    }),
    { seed: 1 },
  );
});

test("ignores a parameter that a messenger appended", () => {
  expect(parseShareQuery(new URLSearchParams(`${QUERY}&fbclid=1`))).toEqual({
    success: true,
    data: SPOT,
  });
});

test.each([
  ["lat=33&lon=-115", "The name (n) is missing."],
  ["n=%20&lat=33&lon=-115", "The name (n) is empty."],
  ["n=A&n=B&lat=33&lon=-115", "The name (n) appears more than once."],
  [`n=${"A".repeat(101)}&lat=33&lon=-115`, "The name (n) is longer than 100 characters."],
  ["n=A&lon=-115", "The latitude (lat) is missing."],
  ["n=A&lat=&lon=-115", "The latitude (lat) is empty."],
  ["n=A&lat=0x21&lon=-115", "The latitude (lat) is not a decimal number."],
  ["n=A&lat=90.1&lon=-115", "The latitude (lat) must be between -90 and 90."],
  ["n=A&lat=33&lon=-", "The longitude (lon) is not a decimal number."],
  ["n=A&lat=33&lon=-115&lon=-114", "The longitude (lon) appears more than once."],
  ["n=A&lat=33&lon=-181", "The longitude (lon) must be between -180 and 180."],
])("rejects %s", (query, expectedMessage) => {
  const result = parseShareQuery(new URLSearchParams(query));

  expect(result.success ? null : describeQueryError(result.error)).toBe(expectedMessage);
});
