import {
  computeBounds,
  computeMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type LatLon,
} from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS } from "../../theme/tokens";

const MARGIN = 11;
const ENDPOINT_RADIUS = 4.5;
/** Keeps the GPS drift of a parked rider from being enlarged to look like a ride. */
const MIN_EXTENT_M = 100;

/** Fits `outline` into a square of side `size`, north up and centered. */
function projectOutline(outline: readonly LatLon[], size: number): { cx: number; cy: number }[] {
  const { west, south, east, north } = computeBounds(outline);
  const metersPerDegreeLon = computeMetersPerDegreeLon(north);
  const extentM = Math.max(
    (east - west) * metersPerDegreeLon,
    (north - south) * METERS_PER_DEGREE_LAT,
    MIN_EXTENT_M,
  );
  const pointsPerMeter = (size - 2 * MARGIN) / extentM;
  return outline.map(({ lat, lon }) => ({
    cx: size / 2 + (lon - (west + east) / 2) * metersPerDegreeLon * pointsPerMeter,
    cy: size / 2 - (lat - (south + north) / 2) * METERS_PER_DEGREE_LAT * pointsPerMeter,
  }));
}

/** A square thumbnail of a track's shape, with a green dot at its start. */
export function TrackOutline({
  outline,
  size,
}: {
  outline: readonly LatLon[];
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  const vertices = projectOutline(outline, size);
  const endpointProps = { r: ENDPOINT_RADIUS, stroke: colors.mutedSurface, strokeWidth: 1.5 };
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.small,
        backgroundColor: colors.mutedSurface,
      }}
    >
      {vertices.length > 0 && (
        <Svg width={size} height={size}>
          <Polyline
            points={vertices.map(({ cx, cy }) => `${cx},${cy}`).join(" ")}
            fill="none"
            stroke={colors.rider}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle {...vertices.at(-1)} {...endpointProps} fill={colors.text} />
          <Circle {...vertices[0]} {...endpointProps} fill={colors.primary} />
        </Svg>
      )}
    </View>
  );
}
