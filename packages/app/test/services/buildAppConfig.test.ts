import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { buildAppConfig } from "../../config/buildAppConfig";
import { appConfigSchema } from "../../src/services/appConfig";

const DEFAULT_TILES_DIRECTORY = path.join(__dirname, "../../../basemap/tiles/default");
const STORE_ENVIRONMENT = { APP_VARIANT: "store", API_BASE_URL: "https://slipface.example" };

const aerialTilesDirectory = mkdtempSync(path.join(tmpdir(), "slipface-tiles-"));
beforeAll(() =>
  writeFileSync(
    path.join(aerialTilesDirectory, "metadata.json"),
    JSON.stringify({ kind: "aerial" }),
  ),
);
afterAll(() => rmSync(aerialTilesDirectory, { recursive: true }));

test("an empty environment gives a valid configuration with the local API", () => {
  const config = appConfigSchema.parse(buildAppConfig({}, DEFAULT_TILES_DIRECTORY));

  expect(config).toMatchObject({ apiBaseUrl: "http://localhost:8787", hasGoogleMapsKey: false });
});

test("trims spaces and a trailing slash from API_BASE_URL, and shares from it by default", () => {
  const config = buildAppConfig(
    { ...STORE_ENVIRONMENT, API_BASE_URL: " https://slipface.example/ " },
    aerialTilesDirectory,
  );

  expect(config).toMatchObject({
    apiBaseUrl: "https://slipface.example",
    shareBaseUrl: "https://slipface.example",
  });
});

test("a store build refuses the default basemap and names the command", () => {
  expect(() => buildAppConfig(STORE_ENVIRONMENT, DEFAULT_TILES_DIRECTORY)).toThrow(
    'run "npm run basemap"',
  );
});

test.each([
  ["", "API_BASE_URL is not set"],
  ["http://slipface.example", "API_BASE_URL must be a URL with protocol https:"],
  ["slipface.example", "API_BASE_URL must be a URL with protocol https:"],
])("a store build refuses API_BASE_URL=%j", (url, expectedMessage) => {
  expect(() =>
    buildAppConfig({ ...STORE_ENVIRONMENT, API_BASE_URL: url }, aerialTilesDirectory),
  ).toThrow(expectedMessage);
});

test.each(["production", "Store"])("rejects APP_VARIANT=%s", (variant) => {
  expect(() => buildAppConfig({ APP_VARIANT: variant }, DEFAULT_TILES_DIRECTORY)).toThrow(
    `APP_VARIANT must be "store" or empty, received "${variant}"`,
  );
});
