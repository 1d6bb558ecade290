import { Stack } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { LocationAccessDialog } from "../../components/location/LocationAccessDialog";
import { PositionRequestDialog } from "../../components/location/PositionRequestDialog";
import { RecordingDialogs } from "../../components/recording/RecordingDialogs";
import { StatusBanners } from "../../components/shell/StatusBanners";
import { ToastHost } from "../../components/shell/ToastHost";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppStore } from "../../hooks/useAppStore";
import { useHasArrived } from "../../hooks/useDestination";
import { useServices } from "../../hooks/useServices";
import { navigateFromRoot } from "../../navigation/navigate";
import { useTheme } from "../../providers/ThemeProvider";
import { clearPendingRoute } from "../../services/routeRequests";

function usePendingRoute(): void {
  const services = useServices();
  const pendingRoute = useAppStore("session", (session) => session.pendingRoute);
  useEffect(() => {
    if (pendingRoute === null) return;
    clearPendingRoute(services);
    navigateFromRoot(pendingRoute);
  }, [services, pendingRoute]);
}

export function RootLayout(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(useHasArrived() ? t("guidance.arrived") : null);
  usePendingRoute();

  return (
    <SafeAreaProvider style={{ backgroundColor: colors.page }}>
      <StatusBanners>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        />
        <ToastHost />
      </StatusBanners>
      <LocationAccessDialog />
      <PositionRequestDialog />
      <RecordingDialogs />
    </SafeAreaProvider>
  );
}
