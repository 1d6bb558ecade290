import { startTestApi } from "./support/testApi";

const SPOT_PATH = "/s?n=Lunch&lat=32.99&lon=-115.07";

async function fetchPage(path: string, variables = {}) {
  const { app } = await startTestApi({ variables });
  const response = await app.request(path);
  return { status: response.status, headers: response.headers, markup: await response.text() };
}

test("renders the name and the coordinates into the preview tags", async () => {
  const { markup } = await fetchPage(SPOT_PATH);

  expect(markup).toContain('property="og:title" content="Lunch"');
  expect(markup).toContain('property="og:description" content="32.99000, -115.07000');
});

test("escapes the name wherever it appears", async () => {
  const { markup } = await fetchPage(`/s?n=${encodeURIComponent('"><b>')}&lat=33&lon=-115`);

  expect(markup).toContain("&quot;&gt;&lt;b&gt;</h1>");
  expect(markup).not.toContain("<b>");
});

test("keeps the query out of referrers and shared caches", async () => {
  const { headers } = await fetchPage(SPOT_PATH);

  expect(headers.get("Referrer-Policy")).toBe("strict-origin");
  expect(headers.get("Cache-Control")).toContain("private");
});

test("allows no other origin without a Google Maps key", async () => {
  const policy = (await fetchPage(SPOT_PATH)).headers.get("Content-Security-Policy");

  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/https:|unsafe/);
});

test("uses a new nonce for each response with a Google Maps key", async () => {
  const { app } = await startTestApi({ variables: { GOOGLE_MAPS_BROWSER_KEY: "test-key" } });

  const responses = await Promise.all([app.request(SPOT_PATH), app.request(SPOT_PATH)]);

  const policies = responses.map(({ headers }) => headers.get("Content-Security-Policy"));
  expect(policies[0]).toContain("script-src 'nonce-");
  expect(policies[0]).not.toBe(policies[1]);
});

test.each([
  ["lat=33&lon=-115", "The name (n) is missing."],
  ["n=Lunch&lat=&lon=-115", "The latitude (lat) is empty."],
  ["n=Lunch&lat=33&lon=-115&lon=-114", "The longitude (lon) appears more than once."],
  ["n=Lunch&lat=91&lon=-115", "The latitude (lat) must be between -90 and 90."],
])("responds to %s with a 400 page that names the cause", async (query, expectedCause) => {
  expect(await fetchPage(`/s?${query}`)).toMatchObject({
    status: 400,
    markup: expect.stringContaining(expectedCause),
  });
});

test("responds to an unknown path with a 404 page", async () => {
  expect(await fetchPage("/unknown")).toMatchObject({
    status: 404,
    markup: expect.stringContaining("Page not found"),
  });
});
