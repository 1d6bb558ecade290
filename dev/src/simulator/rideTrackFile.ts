import type { Services } from "@slipface/app/src/services/types";
import { parseTrackFile } from "@slipface/shared/trackFiles";
import type { Simulator } from "./createSimulator";

/** Asks for a GPX or KML file and rides its first track. A failure goes to the simulator's log. */
export async function rideTrackFile(
  { appendLog, startRide }: Simulator,
  { devices }: Services,
): Promise<void> {
  try {
    const file = await devices.files.pickFile();
    if (!file) return;
    const [track] = (await parseTrackFile(await file.readBytes(), { fileName: file.name })).tracks;
    if (track) startRide(track.points);
    else appendLog(`${file.name} has no track to ride`);
  } catch (error) {
    appendLog(String(error));
  }
}
