import alea from "alea";
import { createNoise2D, type NoiseFunction2D } from "simplex-noise";
import { RADIANS_PER_DEGREE } from "@slipface/shared/geo";
import { computeSmoothstep } from "../grid/interpolation";
import { MAX_DEPTH_M } from "./cascades";
import { mixColors } from "./color";
import type { LinearColor, View } from "./types";

const CLOUD_OCTAVE_COUNT = 6;
/** The depth at which haze replaces 63% of the ground's color, for a camera on the ground. */
const HAZE_DEPTH_M = 20_000;
/** A camera at this height looks through air half as dense. */
const HAZE_HEIGHT_M = 700;

/** `x` runs from -0.5 at the left edge to 0.5; `altitude` from 0 at the horizon to 1 at the top. */
export type SkyShader = (x: number, altitude: number) => LinearColor;

function sampleFractalNoise(sampleNoise: NoiseFunction2D, x: number, y: number): number {
  let sum = 0;
  let frequency = 1;
  let amplitude = 0.5;
  for (let octave = 0; octave < CLOUD_OCTAVE_COUNT; octave++) {
    // Offsetting each octave by the running sum draws the noise out into wisps.
    sum += amplitude * sampleNoise(x * frequency + sum, y * frequency + sum);
    frequency *= 2.1;
    amplitude *= 0.56;
  }
  return sum;
}

export function createSkyShader({
  camera,
  lighting,
  sunAzimuthDeg,
  cloudCover,
  seed,
}: View): SkyShader {
  const getRandom = alea(seed, "sky");
  const sampleNoise = createNoise2D(getRandom);
  const cloudShear = 3 * (getRandom() - 0.5);
  const sunSide = Math.sin((sunAzimuthDeg - camera.headingDeg) * RADIANS_PER_DEGREE);

  return (x, altitude) => {
    // The horizon's glow reaches higher on the side of the sun.
    const gradient = altitude * (1 - 0.35 * sunSide * x);
    const upperColor = mixColors(
      lighting.lowerSkyColor,
      lighting.zenithColor,
      computeSmoothstep(0, 1.1, gradient),
    );
    const clearColor = mixColors(upperColor, lighting.horizonColor, Math.exp(-4.5 * gradient));

    const cloudDepth = 1 / (altitude + 0.25);
    const cloudX = 1.3 * x * cloudDepth;
    const density = sampleFractalNoise(
      sampleNoise,
      cloudX + 7,
      1.7 * cloudDepth + cloudShear * cloudX,
    );
    const opacity = cloudCover * computeSmoothstep(0.4 - 0.6 * cloudCover, 0.8, density);
    return mixColors(
      clearColor,
      lighting.cloudColor,
      opacity * computeSmoothstep(0, 0.3, altitude),
    );
  };
}

/** Fades `color` toward the haze with depth, and into the horizon where the terrain ends. */
export function applyHaze(
  color: LinearColor,
  depthM: number,
  { camera, lighting }: View,
): LinearColor {
  const hazeDepthM = HAZE_DEPTH_M * (1 + camera.heightM / HAZE_HEIGHT_M);
  // Haze starts at the origin, so that a long lens shows the place as clearly as a short one.
  const transmittance = Math.exp(-Math.max(depthM - camera.distanceM, 0) / hazeDepthM);
  const hazyColor = mixColors(lighting.hazeColor, color, transmittance);
  return mixColors(
    hazyColor,
    lighting.horizonColor,
    computeSmoothstep(0.2, 1, depthM / MAX_DEPTH_M),
  );
}
