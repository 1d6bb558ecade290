import { AFTERNOON, MORNING, SUNRISE, SUNSET } from "./lighting";
import type { View } from "./types";

/** Corrections to the composed views, by place id. */
export const VIEW_OVERRIDES: Readonly<Record<string, Partial<View>>> = {
  // The Essentials are listed together, so each needs its own look.
  "oldsmobile-hill": {
    camera: { headingDeg: 216, distanceM: 1800, heightM: 115, focalRatio: 2.6, horizonRatio: 0.42 },
    lighting: MORNING,
    sunAzimuthDeg: 125,
  },
  "osborne-overlook": {
    camera: { headingDeg: 145, distanceM: 1100, heightM: 160, focalRatio: 1.6, horizonRatio: 0.3 },
    lighting: AFTERNOON,
    sunAzimuthDeg: 235,
  },
  "china-wall": {
    camera: { headingDeg: 160, distanceM: 1200, heightM: 140, focalRatio: 1.8, horizonRatio: 0.35 },
    lighting: SUNSET,
    sunAzimuthDeg: 245,
  },
  "glamis-beach-store": {
    camera: { headingDeg: 252, distanceM: 4200, heightM: 260, focalRatio: 5.5, horizonRatio: 0.26 },
    lighting: AFTERNOON,
    sunAzimuthDeg: 290,
  },
  // Each of these shares its subject with a neighbor, and would get the same lighting.
  "wash-3": { lighting: SUNSET, sunAzimuthDeg: 290 },
  "wash-5": { lighting: SUNRISE, sunAzimuthDeg: 125 },
  "wash-7": { lighting: MORNING, sunAzimuthDeg: 125 },
  "wash-9": { lighting: SUNRISE, sunAzimuthDeg: 125 },
  "wash-11": { lighting: MORNING, sunAzimuthDeg: 125 },
  "gordons-well": { lighting: AFTERNOON },
};
