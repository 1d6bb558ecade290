import { decodeColor } from "./color";
import { SUNSET } from "./lighting";
import type { View } from "./types";

/** The bowls south of Competition Hill, with the Chocolate Mountains behind them. */
export const FIRST_LAUNCH_VIEW: View = {
  origin: { lat: 32.975, lon: -115.125 },
  camera: { headingDeg: 10, distanceM: 1500, heightM: 160, focalRatio: 1.9, horizonRatio: 0.49 },
  // The deeper sky keeps white text legible.
  lighting: {
    ...SUNSET,
    zenithColor: decodeColor(26, 46, 104),
    lowerSkyColor: decodeColor(104, 100, 150),
  },
  sunAzimuthDeg: 270,
  verticalExaggeration: 1.6,
  cloudCover: 0,
  hasMarker: false,
  seed: "first-launch",
};
