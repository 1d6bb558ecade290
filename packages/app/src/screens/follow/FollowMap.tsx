import type { MapPin } from "@slipface/map";
import type { LatLon } from "@slipface/shared/geo";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFollowLines } from "../../components/following/useFollowLines";
import { DuneMap } from "../../components/map/DuneMap";
import { LABEL_PRIORITY } from "../../components/map/mapPins";
import { useMapPins } from "../../components/map/useMapPins";
import { useAppStore } from "../../hooks/useAppStore";
import { PIN_COLORS } from "../../theme/colors";
import { useFollowCamera } from "./useFollowCamera";

const STANDALONE_PIN = { canCluster: false, labelPriority: LABEL_PRIORITY.destination };
const FINISH_PIN = {
  ...STANDALONE_PIN,
  id: "follow-finish",
  icon: "flag-checkered",
  color: PIN_COLORS.trackEnd,
} as const;
const NEXT_POINT_PIN = {
  ...STANDALONE_PIN,
  id: "follow-next-point",
  icon: null,
  color: PIN_COLORS.camp,
};

export function FollowMap({ nextPosition }: { nextPosition: LatLon | undefined }): ReactNode {
  const { t } = useTranslation();
  const camera = useFollowCamera();
  const lines = useFollowLines();
  const mapPins = useMapPins();
  const finish = useAppStore("following", ({ session }) => session?.route.end);
  const { lat, lon } = nextPosition ?? {};

  const pins = useMemo(() => {
    const followPins: MapPin[] = [];
    if (finish)
      followPins.push({
        ...FINISH_PIN,
        lat: finish.lat,
        lon: finish.lon,
        label: t("tracks.detail.finish"),
      });
    if (lat !== undefined && lon !== undefined)
      followPins.push({ ...NEXT_POINT_PIN, lat, lon, label: t("following.nextPoint") });
    return [...mapPins, ...followPins];
  }, [mapPins, finish, lat, lon, t]);

  return <DuneMap camera={camera} pins={pins} lines={lines} />;
}
