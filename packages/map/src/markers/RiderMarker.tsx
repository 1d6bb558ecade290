import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { MAP_COLORS } from "../styles";
import type { MapRider } from "../types";
import { MARKER_Z_INDEX, type AnchorComponent } from "./anchor";
import { Disc } from "./Disc";
import { COVERED_RIDER_DIAMETER, HEADING_CONE_RADIUS, RIDER_DIAMETER } from "./markerSizes";

/** Room for the dot's shadow, in points. */
const SHADOW_MARGIN = 4;

/** A 56° sector that points up from the center of its frame. */
const HEADING_CONE = (
  <Svg width={2 * HEADING_CONE_RADIUS} height={2 * HEADING_CONE_RADIUS} viewBox="-52 -52 104 104">
    <Path
      d="M0 0 L-23.5 -44.1 A50 50 0 0 1 23.5 -44.1 Z"
      fill={MAP_COLORS.rider}
      fillOpacity={0.4}
      stroke={MAP_COLORS.outline}
      strokeOpacity={0.7}
      strokeLinejoin="round"
    />
  </Svg>
);

interface RiderMarkerProps {
  Anchor: AnchorComponent;
  rider: MapRider;
  mapHeadingDeg: number;
  /** True while a pin lies on top of the dot. */
  isCovered: boolean;
  accessibilityLabel: string;
}

/** The cone is a separate marker below the pins, so that its large frame takes no tap from them. */
export function RiderMarker(props: RiderMarkerProps): ReactElement {
  const { Anchor, rider, mapHeadingDeg, isCovered, accessibilityLabel } = props;
  const { lat, lon, headingDeg, isStale } = rider;
  const color = isStale ? MAP_COLORS.staleRider : MAP_COLORS.rider;
  const diameter = isCovered ? COVERED_RIDER_DIAMETER : RIDER_DIAMETER;
  return (
    <>
      {headingDeg !== null && !isStale && (
        <Anchor
          lat={lat}
          lon={lon}
          zIndex={MARKER_Z_INDEX.headingCone}
          appearanceKey="cone"
          rotation={{ bearingDeg: headingDeg, mapHeadingDeg }}
        >
          {HEADING_CONE}
        </Anchor>
      )}
      <Anchor
        // MapKit's marker view never shrinks, so each size is a marker of its own.
        key={diameter}
        lat={lat}
        lon={lon}
        zIndex={MARKER_Z_INDEX.rider}
        appearanceKey={color}
        accessibilityLabel={accessibilityLabel}
      >
        <Disc diameter={diameter} frameSize={diameter + 2 * SHADOW_MARGIN} color={color} />
      </Anchor>
    </>
  );
}
