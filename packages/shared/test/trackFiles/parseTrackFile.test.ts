import { parseTrackFile } from "../../src/trackFiles";
import {
  buildGpx,
  buildKml,
  buildPointElement,
  buildTrackGpx,
  buildWaypointGpx,
  parseText,
} from "./builders";

const LARGE_POINT_COUNT = 6000;
const POINT_LINES = `${buildPointElement("<ele>80</ele>")}\n`.repeat(LARGE_POINT_COUNT);

test.each([
  ["a byte order mark", (text: string) => `\ufeff${text}`],
  ["CRLF line ends", (text: string) => text.replaceAll("\n", "\r\n")],
  ["blank lines around it", (text: string) => `\n\n${text}\n\n`],
  ["NUL padding", (text: string) => `${text}\0\0\0`],
])("gives the same result for a file with %s", async (_description, transformText) => {
  const text = buildWaypointGpx("<name>Lunch</name><desc>One\nTwo</desc>");

  expect(await parseText(transformText(text))).toEqual(await parseText(text));
});

test("selects the format by content, whatever the file name", async () => {
  const { waypoints } = await parseText(buildWaypointGpx(""), { fileName: "ride.kmz" });

  expect(waypoints).toHaveLength(1);
});

describe("a file of several chunks", () => {
  test("loses no point", async () => {
    const { tracks } = await parseText(buildTrackGpx(POINT_LINES));

    expect(tracks[0].points.filter((point) => point.altM === 80)).toHaveLength(LARGE_POINT_COUNT);
  });

  test("reports progress after each chunk", async () => {
    const onProgress = jest.fn();

    await parseText(buildTrackGpx(POINT_LINES), { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      expect.closeTo(0.4, 1),
      expect.closeTo(0.8, 1),
      1,
    ]);
  });

  test("stops when onProgress rejects", async () => {
    const onProgress = jest.fn().mockRejectedValue(new Error("canceled"));

    await expect(parseText(buildTrackGpx(POINT_LINES), { onProgress })).rejects.toThrow("canceled");
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  test("names the line of a syntax error in a later chunk", async () => {
    await expect(parseText(buildTrackGpx(`${POINT_LINES}<a></b>`))).rejects.toMatchObject({
      code: "malformed",
      lineNumber: LARGE_POINT_COUNT + 3,
    });
  });
});

describe("errors", () => {
  test.each([
    ["empty", ""],
    ["empty", "\ufeff \r\n"],
    ["kmz", "PK\x03\x04\x14\0\0\0doc.kml"],
    ["archive", "PK\x03\x04\x14\0\0\0ride.gpx"],
    ["fit", "\x0e\x10\x43\x08\x78\x06\0\0.FIT"],
    ["gdb", "MsRcf\0"],
    ["json", `{ "type": "FeatureCollection" }`],
    ["notXml", "lat,lon\n32.9,-115.1"],
    ["tcx", "<TrainingCenterDatabase/>"],
    ["html", "<!DOCTYPE html><html><meta charset=utf-8></html>"],
    ["unknownXml", "<svg/>"],
    ["malformed", buildWaypointGpx("<name>A < B</name>")],
    ["networkLink", buildKml("<NetworkLink><Link><href>map.kml</href></Link></NetworkLink>")],
    ["noValidPoints", buildTrackGpx(`<trkpt lat="-115.1" lon="32.9"/>`)],
    ["noContent", buildGpx("<metadata/>")],
  ])("reports %s for %j", async (code, text) => {
    await expect(parseText(text)).rejects.toMatchObject({ name: "TrackFileError", code });
  });

  test("recognizes a Lowrance file by its extension", async () => {
    await expect(parseText("\x04\0\0\0", { fileName: "Trails.USR" })).rejects.toMatchObject({
      code: "usr",
    });
  });

  test("rejects a file over 50 MB", async () => {
    await expect(parseTrackFile(new Uint8Array(50 * 1024 * 1024 + 1))).rejects.toMatchObject({
      code: "tooLarge",
    });
  });

  test("reports truncated wherever a file is cut", async () => {
    const text = buildWaypointGpx("<!-- note --><name><![CDATA[Lunch]]></name>");

    for (let length = 1; length < text.length; length += 1) {
      await expect(parseText(text.slice(0, length))).rejects.toMatchObject({ code: "truncated" });
    }
  });
});
