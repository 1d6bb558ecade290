import { AREA_BOUNDS } from "@slipface/catalog";
import type { ClosureArea } from "@slipface/shared/closures";
import { computeBounds, isInsideBounds, type Bounds } from "@slipface/shared/geo";
import { buildTrackLines, type TrackLine } from "@slipface/shared/trackLines";
import { useMemo } from "react";
import { useServices } from "../../hooks/useServices";
import {
  buildElevationProfile,
  type ElevationProfile,
} from "../../services/tracks/elevationProfile";
import { findTrackClosures } from "../../services/tracks/findTrackClosures";
import { readTrackPoints } from "../../services/tracks/trackService";

interface TrackGeometry {
  trackLines: TrackLine[];
  /** Around the part of the track that is on the map; null if none of it is. */
  bounds: Bounds | null;
  profile: ElevationProfile | null;
  closures: ClosureArea[];
}

/** Reads a track's points once and keeps only what is drawn. */
export function useTrackGeometry(trackId: string): TrackGeometry {
  const services = useServices();
  return useMemo(() => {
    const points = readTrackPoints(services, trackId);
    const pointsInArea = points.filter((point) => isInsideBounds(point, AREA_BOUNDS));
    const trackLines = buildTrackLines(points);
    return {
      trackLines,
      bounds: pointsInArea.length === 0 ? null : computeBounds(pointsInArea),
      profile: buildElevationProfile(points),
      closures: findTrackClosures(trackLines),
    };
  }, [services, trackId]);
}
