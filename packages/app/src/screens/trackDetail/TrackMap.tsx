import type { MapLine, MapPin } from "@slipface/map";
import type { Bounds, LatLon } from "@slipface/shared/geo";
import type { TrackLine } from "@slipface/shared/trackLines";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { DuneMap } from "../../components/map/DuneMap";
import { useMapCamera } from "../../components/map/useMapCamera";
import { useMapPins } from "../../components/map/useMapPins";
import { PIN_COLORS } from "../../theme/colors";
import { TOUCH_SIZE } from "../../theme/tokens";

/** Below this height, in points, the map has no room for the track between its two rows of buttons. */
const MAX_SMALL_PHONE_HEIGHT = 600;

interface TrackMapProps {
  outline: readonly LatLon[];
  trackLines: readonly TrackLine[];
  bounds: Bounds;
  /** The position selected in the elevation chart. */
  cursor: LatLon | null;
}

/** Returns a dot at `position`, or no pin if there is none. */
function buildDotPins(
  id: string,
  position: LatLon | null | undefined,
  label: string,
  color: string,
): MapPin[] {
  if (!position) return [];
  return [
    {
      id,
      lat: position.lat,
      lon: position.lon,
      label,
      color,
      icon: null,
      labelPriority: 0,
      canCluster: false,
    },
  ];
}

export function TrackMap({ outline, trackLines, bounds, cursor }: TrackMapProps): ReactNode {
  const { t } = useTranslation();
  const camera = useMapCamera({ bounds });
  const { width, height } = useWindowDimensions();
  const isSmallPhone = Math.max(width, height) < MAX_SMALL_PHONE_HEIGHT;
  const mapPins = useMapPins();
  const lines = useMemo(
    () =>
      trackLines.map(({ kind, positions }, index): MapLine => ({
        id: `track-${index}`,
        style: kind === "gap" ? "gap" : "track",
        positions,
      })),
    [trackLines],
  );
  const pins = useMemo(
    () => [
      ...mapPins,
      ...buildDotPins(
        "track-finish",
        outline.at(-1),
        t("tracks.detail.finish"),
        PIN_COLORS.trackEnd,
      ),
      ...buildDotPins("track-start", outline[0], t("tracks.detail.start"), PIN_COLORS.camp),
      ...buildDotPins("track-cursor", cursor, t("tracks.detail.elevation"), PIN_COLORS.essential),
    ],
    [mapPins, outline, cursor, t],
  );
  return (
    <DuneMap
      hasLinePriority
      camera={camera}
      pins={pins}
      lines={lines}
      topClearance={isSmallPhone ? 0 : TOUCH_SIZE.regular}
    />
  );
}
