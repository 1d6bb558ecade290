import { buildRide, createDuneProfile } from "../../../shared/test/support/rides";
import { addGpsNoise } from "../../../shared/test/support/rideNoise";
import { startRecording } from "../../src/services/recording/recordingService";
import { closeBackgroundLocationDialog } from "../../src/services/recording/recordingPermissions";
import { OPEN_DUNES, START_TIME_MS } from "./positions";
import { createTestPhone } from "./testPhone";

/** Returns the noisy fixes of a ride east at 10 m/s, over a 30 m dune every 500 m. */
export function buildDuneRide(durationS: number) {
  const computeAltitudeM = createDuneProfile(30, 500);
  return addGpsNoise(
    buildRide({ durationS, origin: OPEN_DUNES, startMs: START_TIME_MS, computeAltitudeM }),
    1,
  );
}

export const FIXES = buildDuneRide(199);
export const FIX_TIMES = FIXES.map(({ t }) => t);

/** Returns a phone that is recording and has received `fixes`. */
export async function createRecordingPhone(fixes = []) {
  const phone = await createTestPhone();
  await startRecording(phone.services);
  closeBackgroundLocationDialog(phone.services);
  if (fixes.length > 0) await phone.deliverFixes(fixes);
  return phone;
}

export function getRecording(phone) {
  return phone.services.stores.recording.getState();
}

export function listStoredTimes(phone): number[] {
  return phone.sqlite.exec("SELECT t FROM track_points ORDER BY id")[0]?.values.flat() ?? [];
}
