import * as Location from "expo-location";
import pLimit from "p-limit";
import type { FixListener, LocationSource, NotificationText } from "../services/devices";
import { LIGHT_COLORS } from "../theme/colors";
import { convertLocations } from "./convertLocations";
import { lifecycle } from "./lifecycle";
import { LOCATION_TASK_NAME } from "./locationTask";

const LOCATION_OPTIONS: Location.LocationOptions = {
  // The default accuracy is 100 m, which the recorder rejects.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog offers network positioning, and declining it would reject the subscription.
  mayShowUserSettingsDialog: false,
};

function buildTaskOptions({ title, body }: NotificationText): Location.LocationTaskOptions {
  return {
    ...LOCATION_OPTIONS,
    activityType: Location.ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    deferredUpdatesDistance: 0,
    deferredUpdatesInterval: 0,
    foregroundService: {
      notificationTitle: title,
      notificationBody: body,
      notificationColor: LIGHT_COLORS.primary,
      killServiceOnDestroy: false,
    },
  };
}

/** Runs either the position subscription or the task, whose fixes arrive through `defineLocationTask`. */
export function createLocationSource(): LocationSource {
  const enqueueChange = pLimit(1);
  let fixListener: FixListener | null = null;
  let subscription: Location.LocationSubscription | null = null;
  let hasStartedTask = false;

  // The rider can revoke and grant access again while the app is inactive, which may end the updates.
  lifecycle.subscribe((isActive) => {
    if (!isActive) hasStartedTask = false;
  });

  async function startTask(serviceText: NotificationText): Promise<void> {
    if (hasStartedTask) return;
    // Android cannot start the service from the background, so a headless start keeps the
    // registered task. The first call in the foreground restarts it, and with it the service.
    if (
      !lifecycle.isActive() &&
      (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
    )
      return;
    await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, buildTaskOptions(serviceText));
    hasStartedTask = true;
  }

  async function stopTask(): Promise<void> {
    hasStartedTask = false;
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  }

  async function startSubscription(): Promise<void> {
    subscription ??= await Location.watchPositionAsync(
      LOCATION_OPTIONS,
      (location) => fixListener?.(convertLocations([location], "subscription")),
      // On iOS an error, such as revoked access, ends the stream. The next setMode subscribes again.
      stopSubscription,
    );
  }

  function stopSubscription(): void {
    subscription?.remove();
    subscription = null;
  }

  return {
    setListener(listener) {
      fixListener = listener;
    },
    setMode: (mode, serviceText) =>
      enqueueChange(async () => {
        if (mode === "background") await startTask(serviceText);
        else await stopTask();
        if (mode === "foreground") await startSubscription();
        else stopSubscription();
      }),
  };
}
