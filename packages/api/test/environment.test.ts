import { parseEnvironment } from "../src/environment";

test("uses the defaults for unset and blank variables", () => {
  expect(parseEnvironment({ PORT: "", GOOGLE_MAPS_BROWSER_KEY: " " })).toEqual({
    PORT: 8787,
    NWS_BASE_URL: "https://api.weather.gov",
    NWS_USER_AGENT: "Slipface/1.0",
  });
});

test("removes a trailing slash from NWS_BASE_URL", () => {
  expect(parseEnvironment({ NWS_BASE_URL: "http://nws.invalid/" }).NWS_BASE_URL).toBe(
    "http://nws.invalid",
  );
});

test.each([
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["NWS_BASE_URL", "nws.invalid"],
  ["NWS_USER_AGENT", "Slipface\n1.0"],
  ["APPLE_TEAM_ID", "short"],
  ["ANDROID_CERT_FINGERPRINTS", "AB:CD"],
])("names %s when its value is %j", (name, value) => {
  expect(() => parseEnvironment({ [name]: value })).toThrow(name);
});
