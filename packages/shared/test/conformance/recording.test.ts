import { readFileSync } from "node:fs";
import { computeRideStatistics } from "../../src/recording";
import type { TrackStatistics } from "../../src/schemas";
import { parseTrackFile } from "../../src/trackFiles";
import { expectWithinPercent } from "../recording/recordRide";

async function replayRecording(fileName: string): Promise<TrackStatistics | null> {
  const filePath = `${process.env.REFERENCE_DATA_DIRECTORY}/tracks/recordings/${fileName}`;
  const { tracks } = await parseTrackFile(readFileSync(filePath));
  return computeRideStatistics(tracks.flatMap(({ points }) => points));
}

test.each([
  { fileName: "car-1hz-gaps.gpx", distanceM: 37_228, movingTimeS: 2852, topSpeedMps: 28 },
  { fileName: "bicycle-lezyne-jump.gpx", distanceM: 8026, movingTimeS: 1413, topSpeedMps: 12.8 },
])("measures $fileName within 3%", async ({ fileName, ...expected }) => {
  const statistics = await replayRecording(fileName);

  expectWithinPercent(statistics?.distanceM, expected.distanceM, 3);
  expectWithinPercent(statistics?.movingTimeS, expected.movingTimeS, 3);
  expectWithinPercent(statistics?.topSpeedMps, expected.topSpeedMps, 3);
});

test("measures 0 m for a stationary phone", async () => {
  expect(await replayRecording("android-2016-stationary.gpx")).toMatchObject({ distanceM: 0 });
});
