// Procedural detail below the resolution of the survey. It changes the shading, never the heights.
import alea from "alea";
import { createNoise2D } from "simplex-noise";
import { computeSmoothstep } from "../grid/interpolation";
import { computePointAtBearing } from "./localGrid";
import type { LocalPoint, View } from "./types";

/** Sets the texture's scale: this many wavelengths span the picture at its origin. */
const WAVELENGTHS_PER_WIDTH = 110;
const MIN_SCRUB_DENSITY = 0.1;
const NO_SCRUB: Scrub = { coverage: 0, shadow: 0 };

/** Both values run from 0 to 1. */
interface Scrub {
  coverage: number;
  shadow: number;
}

export interface GroundTexture {
  /** Returns a change of irradiance. */
  sampleRipples(point: LocalPoint): number;
  /** `density` runs from 0 (bare sand) to 1. */
  sampleScrub(point: LocalPoint, density: number): Scrub;
}

export function createGroundTexture({ camera, sunAzimuthDeg, seed }: View): GroundTexture {
  const sampleNoise = createNoise2D(alea(seed, "ground"));
  const wavelengthM = camera.distanceM / camera.focalRatio / WAVELENGTHS_PER_WIDTH;
  const scrubRadiusM = 2 * camera.distanceM;
  const toSun = computePointAtBearing(sunAzimuthDeg, 0.35);

  return {
    sampleRipples({ eastM, northM }) {
      const x = eastM / wavelengthM;
      const y = northM / wavelengthM;
      const undulation = sampleNoise(x / 9, y / 14);
      // Ripples run north to south, across the prevailing west wind.
      const ripple = sampleNoise(1.5 * x + 2 * undulation, 0.4 * y);
      return 0.05 * undulation + 0.11 * ripple * (1 + 0.7 * undulation);
    },
    sampleScrub({ eastM, northM }, density) {
      // Distant scrub is smaller than a pixel, and would only add noise.
      const visibility = 1 - computeSmoothstep(0, scrubRadiusM ** 2, eastM ** 2 + northM ** 2);
      if (density * visibility < MIN_SCRUB_DENSITY) return NO_SCRUB;
      const x = eastM / wavelengthM;
      const y = northM / wavelengthM;
      const threshold = 1.05 - 0.33 * density * visibility + 0.2 * sampleNoise(x / 22, y / 22);
      return {
        coverage: computeSmoothstep(threshold, threshold + 0.12, sampleNoise(x, y)),
        shadow: computeSmoothstep(
          threshold,
          threshold + 0.25,
          sampleNoise(x + toSun.eastM, y + toSun.northM),
        ),
      };
    },
  };
}
