import type { RiderAlert } from "./devices";
import type { Services } from "./types";

/** Vibrates while the app is active, where a banner carries the text; otherwise sends a notification. */
export async function deliverAlert(
  { devices, stores }: Services,
  alert: RiderAlert,
): Promise<void> {
  const shouldVibrate = stores.settings.getState().vibrate;
  if (!stores.session.getState().isActive) {
    await devices.alertNotifier.showNotification(alert, { shouldVibrate });
  } else if (shouldVibrate) {
    await devices.alertNotifier.vibrate();
  }
}

/** Asks for notification permission if the rider has not been asked yet, and returns whether it is granted. */
export async function ensureNotificationPermission({
  devices: { permissions },
}: Services): Promise<boolean> {
  const status = await permissions.getNotificationStatus();
  return (
    (status === "undetermined" ? await permissions.requestNotifications() : status) === "granted"
  );
}
