import type { LatLon } from "@slipface/shared/geo";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { shareSpot } from "../../services/sharing/shareSpot";
import { Button } from "../ui";

export function ShareButton({
  name,
  position: { lat, lon },
}: {
  name: string;
  position: LatLon;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  return (
    <Button
      variant="secondary"
      icon="export-variant"
      label={t("common.share")}
      onPress={() => void shareSpot(services, { name, lat, lon })}
    />
  );
}
