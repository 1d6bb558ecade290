import alea from "alea";
import { computeRotationDeg, normalizeDegrees, type LatLon } from "@slipface/shared/geo";
import { interpolateValue, computeSmoothstep } from "../grid/interpolation";
import type { TerrainReader } from "../terrain/types";
import { findSubject, type Subject } from "./findSubject";
import { AFTERNOON, MORNING, SUNRISE, SUNSET } from "./lighting";
import { convertToMercatorGrid } from "./localGrid";
import { scorePreview } from "./scorePreview";
import type { Camera, Lighting, View } from "./types";

interface Framing {
  searchRadiusM: number;
  distanceM: number;
  /** Camera height divided by distance, without zoom. */
  heightRatio: number;
  horizonRatio: number;
  maxZoom: number;
  verticalExaggeration: number;
}

const CLOSE_UP: Framing = {
  searchRadiusM: 5000,
  distanceM: 1100,
  heightRatio: 0.17,
  horizonRatio: 0.32,
  maxZoom: 4.5,
  verticalExaggeration: 1.6,
};
const OVERVIEW: Framing = {
  searchRadiusM: 20_000,
  distanceM: 4000,
  heightRatio: 0.22,
  horizonRatio: 0.24,
  maxZoom: 2.6,
  verticalExaggeration: 1.9,
};
/** A coarser source has no single dunes, so its places are shown from high above. */
const MAX_CLOSE_UP_RESOLUTION_M = 20;
const MIN_FOCAL_RATIO = 1.4;
const REMOTE_HEIGHT_RATIO = 0.27;
const MAX_NEAR_SUBJECT_DISTANCE_M = 1000;
const HEADING_OFFSETS_DEG = [0, -8, 8, -18, 18, -30, 30];

function selectFraming(terrain: TerrainReader, origin: LatLon): Framing {
  const grid = { origin, center: { eastM: 0, northM: 0 }, cellSizeM: 4, size: 1 };
  const [resolutionM = Infinity] = terrain.readElevation(
    convertToMercatorGrid(grid),
  ).sourceResolutionsM;
  return resolutionM <= MAX_CLOSE_UP_RESOLUTION_M ? CLOSE_UP : OVERVIEW;
}

/** A near dune gets the sun on the side that faces the camera; a distant one gets any lighting. */
function selectLighting(subject: Subject, getRandom: () => number): Lighting {
  const isMorning =
    subject.distanceM < MAX_NEAR_SUBJECT_DISTANCE_M ? subject.bearingDeg > 180 : getRandom() < 0.5;
  const [lowerSun, higherSun] = isMorning ? [SUNRISE, MORNING] : [SUNSET, AFTERNOON];
  return getRandom() < 0.5 ? lowerSun : higherSun;
}

/** Returns the azimuth of `lighting` whose angle to `headingDeg` is nearest to `angleDeg`. */
function selectSunAzimuthDeg(lighting: Lighting, headingDeg: number, angleDeg: number): number {
  function computeErrorDeg(azimuthDeg: number): number {
    return Math.abs(Math.abs(computeRotationDeg(headingDeg, azimuthDeg)) - angleDeg);
  }
  return lighting.sunAzimuthsDeg.reduce((bestDeg, azimuthDeg) =>
    computeErrorDeg(azimuthDeg) < computeErrorDeg(bestDeg) ? azimuthDeg : bestDeg,
  );
}

function generateCamera(framing: Framing, subject: Subject, getRandom: () => number): Camera {
  // A distant subject gets a longer lens, and the origin moves toward the bottom of the picture.
  const remoteness = computeSmoothstep(0.1, 0.6, subject.distanceM / framing.searchRadiusM);
  const zoom = interpolateValue(
    1,
    framing.maxZoom,
    remoteness * interpolateValue(0.45, 1, getRandom()),
  );
  const baseDistanceM = framing.distanceM * interpolateValue(0.85, 1.15, getRandom());
  return {
    headingDeg: subject.bearingDeg,
    distanceM: baseDistanceM * zoom,
    heightM: baseDistanceM * interpolateValue(framing.heightRatio, REMOTE_HEIGHT_RATIO, remoteness),
    focalRatio: MIN_FOCAL_RATIO * zoom,
    horizonRatio: framing.horizonRatio * interpolateValue(0.8, 1.2, getRandom()),
  };
}

/**
 * Looks across `origin` toward the nearest large dune, and returns the best of several headings and
 * sun positions. `seed` varies the lens, the lighting and the clouds, so neighboring places differ.
 */
export function composeView(terrain: TerrainReader, origin: LatLon, seed: string): View {
  const getRandom = alea(seed);
  const framing = selectFraming(terrain, origin);
  const subject = findSubject(terrain, origin, framing.searchRadiusM);
  const lighting = selectLighting(subject, getRandom);
  const camera = generateCamera(framing, subject, getRandom);
  const cloudCover = interpolateValue(0.35, 1, getRandom());

  const candidates = HEADING_OFFSETS_DEG.map((offsetDeg) => {
    const headingDeg = normalizeDegrees(camera.headingDeg + offsetDeg);
    const view = {
      origin,
      camera: { ...camera, headingDeg },
      lighting,
      sunAzimuthDeg: selectSunAzimuthDeg(
        lighting,
        headingDeg,
        interpolateValue(50, 110, getRandom()),
      ),
      verticalExaggeration: framing.verticalExaggeration,
      cloudCover,
      hasMarker: framing === OVERVIEW,
      seed,
    };
    return { view, score: scorePreview(terrain, view) * (1 - Math.abs(offsetDeg) / 90) };
  });
  return candidates.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .view;
}
