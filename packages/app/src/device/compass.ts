import { watchHeadingAsync } from "expo-location";
import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from "expo-screen-orientation";
import { Magnetometer } from "expo-sensors";
import pLimit from "p-limit";
import type { Compass } from "../services/devices";

/** expo-location grades calibration from 0 to 3; level 2 is an error under 35°. */
const MIN_CALIBRATION_LEVEL = 2;
const MAGNETOMETER_INTERVAL_MS = 1000;

const SCREEN_ROTATION_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

// Android serves one heading watch, so a removal must not overtake the next watch.
const enqueueWatchChange = pLimit(1);

export const compass: Compass = {
  subscribe(listener) {
    let fieldStrengthUt: number | null = null;
    let orientation = Orientation.PORTRAIT_UP;

    void getOrientationAsync().then((initialOrientation) => (orientation = initialOrientation));
    const orientationSubscription = addOrientationChangeListener(({ orientationInfo }) => {
      orientation = orientationInfo.orientation;
    });

    Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
    const fieldSubscription = Magnetometer.addListener(({ x, y, z }) => {
      // iOS reports a zero field until the sensor is calibrated.
      fieldStrengthUt = Math.hypot(x, y, z) || null;
    });

    const headingSubscriptionPromise = enqueueWatchChange(
      () =>
        watchHeadingAsync(({ trueHeading, accuracy }) =>
          listener({
            // trueHeading is -1 until the system has a position to take the declination from.
            trueHeadingDeg: trueHeading < 0 ? null : trueHeading,
            isCalibrated: accuracy >= MIN_CALIBRATION_LEVEL,
            fieldStrengthUt,
            screenRotationDeg: SCREEN_ROTATION_DEG[orientation],
          }),
        ),
      // A device without a compass rejects; with no reading the heading falls back to the course.
    ).catch(() => null);

    return () => {
      orientationSubscription.remove();
      fieldSubscription.remove();
      void enqueueWatchChange(async () => (await headingSubscriptionPromise)?.remove());
    };
  },
};
