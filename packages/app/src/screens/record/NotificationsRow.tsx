import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Icon, ListRow } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { refreshNotificationStatus } from "../../services/recording/recordingPermissions";

/** Links to the system settings while notifications are refused. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const isActive = useAppStore("session", (session) => session.isActive);
  const areNotificationsDenied = useAppStore(
    "recording",
    (recording) => recording.areNotificationsDenied,
  );
  useFocusEffect(
    useCallback(() => {
      if (isActive) void refreshNotificationStatus(services);
    }, [services, isActive]),
  );

  if (!areNotificationsDenied) return null;
  return (
    <ListRow
      title={t("recording.notificationsDenied.title")}
      subtitle={t("recording.notificationsDenied.message")}
      titleColor="warningText"
      leading={<Icon name="bell-off" color="warningText" />}
      onPress={() => void services.devices.permissions.openAppSettings()}
    />
  );
}
