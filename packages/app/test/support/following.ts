import { offsetPosition } from "@slipface/shared/geo";
import { startGuidance } from "../../src/services/guidance/guidanceService";
import { OPEN_DUNES } from "./positions";
import { createTestPhone } from "./testPhone";
import { buildTrack, saveTracks } from "./tracks";

export const TRACK_ID = "ridge-run";

export function getPosition(eastM, northM = 0) {
  return offsetPosition(OPEN_DUNES, eastM, northM);
}

/** Saves "Ridge run", which runs due east. Each of `segments` lists the eastM of its points. */
export function saveTrack(phone, segments = [[0, 1000, 2000]]) {
  const points = segments.flatMap((offsetsM, segmentIndex) =>
    offsetsM.map((eastM) => ({
      ...getPosition(eastM),
      t: null,
      altM: null,
      speedMps: null,
      accuracyM: null,
      segmentIndex,
    })),
  );
  saveTracks(phone, [buildTrack({ id: TRACK_ID, name: "Ridge run", distanceM: 2000, points })]);
}

export function followTrack({ services }, direction = "forward", refId = TRACK_ID) {
  return startGuidance(services, { type: "track", refId, direction });
}

/** Creates a phone that follows "Ridge run" forward and has no fix yet. */
export async function createFollowingPhone(segments?) {
  const phone = await createTestPhone();
  saveTrack(phone, segments);
  await followTrack(phone);
  return phone;
}

/** Delivers fixes 80 m north of the track that span `durationS`, to a phone or a rendered app. */
export async function leaveTrack(receiver, durationS = 10) {
  for (let elapsedS = 0; elapsedS <= durationS; elapsedS += 1) {
    await receiver.deliverFix(getPosition(500, 80));
  }
}

/** Delivers the fixes of a ride along the track at 20 m/s, to a phone or a rendered app. */
export async function rideAlongTrack(receiver, fromEastM, toEastM) {
  const sign = Math.sign(toEastM - fromEastM);
  for (let distanceM = 0; distanceM <= Math.abs(toEastM - fromEastM); distanceM += 20) {
    await receiver.deliverFix({ ...getPosition(fromEastM + sign * distanceM), speedMps: 20 });
  }
}
