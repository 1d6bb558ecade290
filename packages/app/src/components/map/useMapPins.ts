import type { MapPin } from "@slipface/map";
import type { GuidanceTarget } from "@slipface/shared/guidance";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { PIN_COLORS } from "../../theme/colors";
import { buildCampPin, buildPlacePins, buildWaypointPin, LABEL_PRIORITY } from "./mapPins";

const EMPHASIS = { canCluster: false, labelPriority: LABEL_PRIORITY.destination };

/** Takes the pin with id `pinId` out of any cluster and gives its label precedence. */
function emphasizePin(pins: readonly MapPin[], pinId: string): MapPin[] {
  return pins.map((pin) => (pin.id === pinId ? { ...pin, ...EMPHASIS } : pin));
}

function includeTarget(pins: MapPin[], target: GuidanceTarget | null): MapPin[] {
  switch (target?.type) {
    case "place":
    case "waypoint":
      return emphasizePin(pins, `/${target.type}/${target.refId}`);
    case "spot": {
      const { lat, lon, name } = target;
      return [
        ...pins,
        {
          ...EMPHASIS,
          id: "/guidance",
          lat,
          lon,
          label: name,
          icon: "map-marker",
          color: PIN_COLORS.landmark,
        },
      ];
    }
    default:
      return pins;
  }
}

/** Returns the pins of all places, the waypoints, camp and the guidance target. A fix does not change them. */
export function useMapPins(): MapPin[] {
  const { t } = useTranslation();
  const { clock } = useServices().devices;
  const camp = useAppStore("camp", (state) => state.camp);
  const waypoints = useAppStore("waypoints", (state) => state.waypoints);
  const target = useAppStore("guidance", (guidance) => guidance.target);
  const placePins = useMemo(() => buildPlacePins(clock.getNowMs()), [clock]);

  return useMemo(() => {
    const campPins = camp ? [buildCampPin(camp, t("camp.title"))] : [];
    return includeTarget([...placePins, ...waypoints.map(buildWaypointPin), ...campPins], target);
  }, [camp, placePins, t, target, waypoints]);
}
