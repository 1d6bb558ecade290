import { backgroundLocationAskedDocument } from "../../db/recordingRepository";
import { ensureNotificationPermission } from "../alerts";
import { commitChanges } from "../commitChanges";
import type { Services } from "../types";

export async function refreshNotificationStatus({ devices, stores }: Services): Promise<void> {
  const status = await devices.permissions.getNotificationStatus();
  stores.recording.setState({ areNotificationsDenied: status === "denied" });
}

/** Asks for notifications and, at the first recording, explains background location. A ride needs neither. */
export async function requestRidePermissions(services: Services): Promise<void> {
  const { database, devices, stores } = services;
  await ensureNotificationPermission(services);
  await refreshNotificationStatus(services);

  const backgroundStatus = await devices.permissions.getBackgroundLocationStatus();
  if (backgroundStatus !== "granted" && !backgroundLocationAskedDocument.read(database)) {
    stores.recording.setState({ dialog: "backgroundLocation" });
  }
}

export function closeRecordingDialog({ stores }: Services): void {
  stores.recording.setState({ dialog: null });
}

export function closeBackgroundLocationDialog(services: Services): void {
  commitChanges(services, (transaction) =>
    backgroundLocationAskedDocument.write(transaction, true),
  );
  closeRecordingDialog(services);
}
