import { computeRideStatistics } from "../../src/recording";
import type { TrackStatistics } from "../../src/schemas";
import { expectWithinPercent } from "../recording/recordRide";
import { readRecordedPoints } from "./referenceData";

async function replayRecording(fileName: string): Promise<TrackStatistics | null> {
  return computeRideStatistics(await readRecordedPoints(fileName));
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
