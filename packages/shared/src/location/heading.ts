import { normalizeDegrees } from "../geo";
import type { LocationFix } from "./locationFix";

/** Above this speed the GPS course wins, because a roll cage or magnetic mount deflects a compass. */
const MIN_COURSE_SPEED_MPS = 2;
/** The Earth's field measures 25 to 65 µT; a value outside that range indicates interference. */
const MIN_FIELD_STRENGTH_UT = 25;
const MAX_FIELD_STRENGTH_UT = 65;

export interface CompassReading {
  /** Direction of the device's top edge from true north; null until the device has a position. */
  trueHeadingDeg: number | null;
  isCalibrated: boolean;
  /** Magnetic field strength in microtesla; null without a magnetometer sample. */
  fieldStrengthUt: number | null;
  /** Clockwise angle from the device's top edge to the top edge of the interface. */
  screenRotationDeg: number;
}

export interface Heading {
  headingDeg: number;
  source: "course" | "compass" | "lastCourse";
}

export interface HeadingInputs {
  /** The current fix, or null when there is none or it is stale. */
  fix: LocationFix | null;
  compass: CompassReading | null;
  lastCourseDeg: number | null;
}

/** Returns the course of `fix` if the rider moves fast enough for it to be reliable. */
export function getReliableCourseDeg(fix: LocationFix): number | null {
  return fix.speedMps !== null && fix.speedMps > MIN_COURSE_SPEED_MPS ? fix.courseDeg : null;
}

function getReliableCompassDeg(compass: CompassReading): number | null {
  const { trueHeadingDeg, isCalibrated, fieldStrengthUt, screenRotationDeg } = compass;
  const hasInterference =
    fieldStrengthUt !== null &&
    (fieldStrengthUt < MIN_FIELD_STRENGTH_UT || fieldStrengthUt > MAX_FIELD_STRENGTH_UT);
  if (trueHeadingDeg === null || !isCalibrated || hasInterference) return null;
  return normalizeDegrees(trueHeadingDeg + screenRotationDeg);
}

/** Selects the most reliable heading. Null means that the interface must be drawn north-up. */
export function selectHeading({ fix, compass, lastCourseDeg }: HeadingInputs): Heading | null {
  const courseDeg = fix && getReliableCourseDeg(fix);
  if (courseDeg !== null) return { headingDeg: courseDeg, source: "course" };

  const compassDeg = compass && getReliableCompassDeg(compass);
  if (compassDeg !== null) return { headingDeg: compassDeg, source: "compass" };

  return lastCourseDeg === null ? null : { headingDeg: lastCourseDeg, source: "lastCourse" };
}
