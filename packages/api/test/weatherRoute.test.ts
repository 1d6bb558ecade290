import { startTestApi, WEATHER_PATH } from "./support/testApi";

test("allows shared caches and other origins", async () => {
  const { app } = await startTestApi();

  const { headers } = await app.request(WEATHER_PATH);

  expect(headers.get("Cache-Control")).toMatch(/^public, max-age=60,/);
  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
});

test("sends the User-Agent and Accept headers that NWS requires", async () => {
  const { nws, fetchWeather } = await startTestApi();

  await fetchWeather();

  expect(nws.getRequests("forecast")[0]?.headers).toMatchObject({
    "user-agent": "Slipface tests",
    accept: "application/geo+json",
  });
});

test.each([
  ["lat=33.012345&lon=-115.054321", "/points/32.99,-115.07"],
  ["lat=32.68&lon=-114.68", "/points/32.74,-114.695"],
])("snaps %s to the grid", async (query, expectedUrl) => {
  const { nws, fetchWeather } = await startTestApi();

  await fetchWeather(`/weather?${query}`);

  expect(nws.getRequests("points").map((request) => request.url)).toEqual([expectedUrl]);
});

test.each([
  ["lon=-115.07", "(lat) is missing"],
  ["lat=&lon=-115.07", "(lat) is empty"],
  ["lat=33&lat=33&lon=-115.07", "(lat) appears more than once"],
  ["lat=33&lon=west", "(lon) is not a decimal number"],
  ["lat=34.05&lon=-118.24", "outside the map: lat must be from 32.68 to 33.25"],
])("rejects %s without an upstream request", async (query, expectedCause) => {
  const { app, nws } = await startTestApi();

  const response = await app.request(`/weather?${query}`);

  expect(response.status).toBe(400);
  expect((await response.json()).error).toContain(expectedCause);
  expect(nws.getRequests("points")).toEqual([]);
});
