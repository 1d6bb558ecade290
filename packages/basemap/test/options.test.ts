import { AREA_BOUNDS } from "@slipface/catalog";
import { parseOptions } from "../src/options";

test("defaults to the aerial basemap of the whole area, with its pictures", () => {
  expect(parseOptions([])).toMatchObject({
    bounds: AREA_BOUNDS,
    maxZoom: 15,
    output: "packages/basemap/tiles/aerial",
    pictures: "packages/catalog/pictures/aerial",
  });
});

test.each(["--output elsewhere", "--no-pictures"])("renders no pictures with %s", (commandLine) => {
  expect(parseOptions(commandLine.split(" ")).pictures).toBe(false);
});

test("reads several elevation files followed by bounds that start with a minus", () => {
  const options = parseOptions(
    "--elevation a.tif b.tif --bounds -115.4,32.68,-114.68,33.25 --output out".split(" "),
  );

  expect(options).toMatchObject({
    elevation: ["a.tif", "b.tif"],
    bounds: AREA_BOUNDS,
    maxZoom: 14,
  });
});

test("reads the base URL from USGS_BASE_URL", () => {
  const environment = jest.replaceProperty(process, "env", { USGS_BASE_URL: "http://127.0.0.1:1" });

  expect(parseOptions([]).baseUrl).toBe("http://127.0.0.1:1");
  environment.restore();
});

test("accepts spaces in the bounds", () => {
  expect(parseOptions(["--bounds", "-115.4, 32.68, -114.68, 33.25"]).bounds).toEqual(AREA_BOUNDS);
});

test.each([
  ["--bounds -115,32,-114", /--bounds.*four numbers/],
  ["--bounds -115,,-114,33", /--bounds.*four numbers/],
  ["--bounds west,32,-114,33", /--bounds.*four numbers/],
  ["--bounds -114,32,-115,33", /--bounds.*west less than east/],
  ["--bounds -115,33,-114,33", /--bounds.*south less than north/],
  ["--bounds 32,-115,33,-114", /--bounds.*south and north from -85 to 85/],
  ["--bounds -215,32,-114,33", /--bounds.*west and east from -180 to 180/],
  ["--bounds -115,32,114,33", /--bounds at --max-zoom 15 needs \d+ tiles/],
  ["--max-zoom 18", /--max-zoom.*integer from 9 to 17/],
  ["--max-zoom 12.5", /--max-zoom.*integer from 9 to 17/],
  ["--base-url localhost:8080", /--base-url.*http/],
  ["--output out --pictures out/pictures", /--pictures out\/pictures must be outside --output/],
  ["--output out --cache out", /--cache out must be outside --output/],
  ["--imagery a.tif", /--imagery requires --elevation/],
  ["--elevation a.tif", /--elevation requires --output/],
])("rejects %s", (commandLine, expectedMessage) => {
  expect(() => parseOptions(commandLine.split(" "))).toThrow(expectedMessage);
});
