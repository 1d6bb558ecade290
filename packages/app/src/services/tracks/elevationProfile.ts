import { computeDistanceM, interpolatePosition, type LatLon } from "@slipface/shared/geo";
import type { TrackPoint } from "@slipface/shared/schemas";

/** About one sample for every 1.5 points of a phone's width. */
const SAMPLE_COUNT = 240;

export interface ElevationSample extends LatLon {
  distanceM: number;
  altM: number;
}

export interface ElevationProfile {
  /** Evenly spaced along the track, from its first altitude to its last. */
  samples: ElevationSample[];
  minAltM: number;
  maxAltM: number;
}

/** Returns each known altitude with its distance along the track. A pause adds no distance. */
function listAltitudes(points: readonly TrackPoint[]): ElevationSample[] {
  const altitudes: ElevationSample[] = [];
  let distanceM = 0;
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous?.segmentIndex === point.segmentIndex)
      distanceM += computeDistanceM(previous, point);
    if (point.altM !== null)
      altitudes.push({ lat: point.lat, lon: point.lon, altM: point.altM, distanceM });
  });
  return altitudes;
}

function interpolateSample(
  start: ElevationSample,
  end: ElevationSample,
  distanceM: number,
): ElevationSample {
  const lengthM = end.distanceM - start.distanceM;
  const fraction = lengthM === 0 ? 0 : (distanceM - start.distanceM) / lengthM;
  return {
    ...interpolatePosition(start, end, fraction),
    distanceM,
    altM: start.altM + fraction * (end.altM - start.altM),
  };
}

/** Returns altitude against distance, or null unless altitudes are known at two different positions. */
export function buildElevationProfile(points: readonly TrackPoint[]): ElevationProfile | null {
  const altitudes = listAltitudes(points);
  const first = altitudes[0];
  const last = altitudes.at(-1);
  if (!first || !last || first.distanceM === last.distanceM) return null;

  const stepM = (last.distanceM - first.distanceM) / (SAMPLE_COUNT - 1);
  let endIndex = 1;
  const samples = Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
    const distanceM = first.distanceM + sampleIndex * stepM;
    while ((altitudes[endIndex]?.distanceM ?? Infinity) < distanceM) endIndex += 1;
    return interpolateSample(
      altitudes[endIndex - 1] ?? first,
      altitudes[endIndex] ?? last,
      distanceM,
    );
  });
  return {
    samples,
    minAltM: altitudes.reduce((minAltM, { altM }) => Math.min(minAltM, altM), Infinity),
    maxAltM: altitudes.reduce((maxAltM, { altM }) => Math.max(maxAltM, altM), -Infinity),
  };
}
