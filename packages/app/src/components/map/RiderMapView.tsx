import { CLOSURES, ROADS } from "@slipface/catalog";
import type { MapViewProps } from "@slipface/map";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFix } from "../../hooks/useFix";
import { useHeading } from "../../hooks/useHeading";
import { useAppDependencies } from "../../providers/AppContext";

type RiderMapViewProps = Omit<MapViewProps, "closures" | "roads" | "rider" | "strings">;

/** The entry point's map renderer with the area's data and the live rider. */
export function RiderMapView(mapProps: RiderMapViewProps): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useAppDependencies();
  const { fix, isStale } = useFix();
  const headingDeg = useHeading()?.headingDeg ?? null;

  const rider = useMemo(
    () => fix && { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, headingDeg, isStale },
    [fix, headingDeg, isStale],
  );
  const strings = useMemo(
    () => ({
      closureCaption: t("closures.caption"),
      closureCaptionsById: { mexico: t("closures.borderCaption") },
      clusterSuffix: t("map.clusterSuffix"),
      rider: t("map.rider"),
    }),
    [t],
  );
  return (
    <MapView {...mapProps} closures={CLOSURES} roads={ROADS} rider={rider} strings={strings} />
  );
}
