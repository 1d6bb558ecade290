import { readFileSync } from "node:fs";
import { computeRawDistanceM, parseTrackFile, type TrackFile } from "../../src/trackFiles";
import { exportAndParse } from "../trackFiles/builders";
import { getReferencePath } from "./referenceData";

interface ExpectedLine {
  point_count: number;
  length_m: number;
}

interface ExpectedFile {
  waypoint_count: number;
  route_count: number;
  /** Absent for KML. */
  track_count?: number;
  routes?: ExpectedLine[];
  segments: ExpectedLine[];
}

const TRACK_DIRECTORY = getReferencePath("tracks");
const LENGTH_TOLERANCE_RATIO = 0.001;
/** The reference reader does not validate, and counts this file's marker at latitude 100. */
const INVALID_WAYPOINT_COUNTS: Record<string, number> = { "formats/opentracks.kml": 1 };

// Counted with gpxpy 1.5.0 (GPX) and ElementTree (KML).
const expectedFiles = Object.entries<ExpectedFile>(
  JSON.parse(readFileSync(`${TRACK_DIRECTORY}/expected.json`, "utf8")).files,
);

function measureSegments({ tracks }: TrackFile) {
  return tracks.flatMap(({ points }) =>
    [...new Set(points.map((point) => point.segmentIndex))].map((segmentIndex) => {
      const segment = points.filter((point) => point.segmentIndex === segmentIndex);
      return { pointCount: segment.length, lengthM: computeRawDistanceM(segment) };
    }),
  );
}

test("covers all 27 reference files", () => {
  expect(expectedFiles).toHaveLength(27);
});

describe.each(expectedFiles)("%s", (fileName, expected) => {
  const expectedLines = [...(expected.routes ?? []), ...expected.segments];
  let file: TrackFile;

  beforeAll(async () => {
    file = await parseTrackFile(readFileSync(`${TRACK_DIRECTORY}/${fileName}`));
  });

  test("has the expected number of valid waypoints", () => {
    expect(file.waypoints).toHaveLength(
      expected.waypoint_count - (INVALID_WAYPOINT_COUNTS[fileName] ?? 0),
    );
  });

  if (expected.track_count !== undefined) {
    const expectedTrackCount = expected.track_count + expected.route_count;
    test("has one track for each track and route", () => {
      expect(file.tracks).toHaveLength(expectedTrackCount);
    });
  }

  test("has the expected number of points in each segment", () => {
    expect(measureSegments(file).map(({ pointCount }) => pointCount)).toEqual(
      expectedLines.map((line) => line.point_count),
    );
  });

  test("has the expected length of each segment within 0.1%", () => {
    const segments = measureSegments(file);

    const mismatches = expectedLines.filter(
      ({ length_m }, index) =>
        Math.abs(segments[index].lengthM - length_m) > length_m * LENGTH_TOLERANCE_RATIO,
    );

    expect(mismatches).toEqual([]);
  });

  test("gives the same tracks and waypoints after an export and an import", async () => {
    const { tracks, waypoints } = await exportAndParse(file);

    expect({ tracks, waypoints }).toEqual({ tracks: file.tracks, waypoints: file.waypoints });
  });
});
