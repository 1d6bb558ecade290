import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { resolveLocationAccess } from "../../services/location/locationAccess";
import { Notice } from "../ui";

/** Says why precise location is unavailable and how to fix it. Renders nothing when it is available. */
export function LocationAccessNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const access = useAppStore("location", (location) => location.access);
  if (access === "granted") return null;
  return (
    <Notice
      icon="crosshairs-off"
      title={t(`location.access.${access}.title`)}
      message={t(`location.access.${access}.message`)}
      action={{
        label: t(`location.access.${access}.action`),
        onPress: () => void resolveLocationAccess(services),
      }}
      style={style}
    />
  );
}
