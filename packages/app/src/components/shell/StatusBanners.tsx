import { isFixStale } from "@slipface/shared/location";
import { StatusBar } from "expo-status-bar";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { OverlayFontScale, useTheme } from "../../providers/ThemeProvider";
import { selectEnteredClosureNames } from "../../services/closures/closureAlertService";
import { clearWriteError } from "../../services/commitChanges";
import { TONES } from "../../theme/colors";
import { useOffTrackBanner } from "../following/useOffTrackBanner";
import { useRecordingBanner } from "../recording/useRecordingBanner";
import { useWatchBanner } from "../watch/useWatchBanner";
import { StatusBanner, type StatusBannerContent } from "./StatusBanner";

function useClosureBanner(): StatusBannerContent | null {
  const { t } = useTranslation();
  const closureNames = useAppStore("closures", selectEnteredClosureNames);
  const fix = useAppStore("location", (location) => (closureNames === null ? null : location.fix));
  const isFixCurrent = useAppStore(
    "session",
    ({ nowMs }) => fix !== null && !isFixStale(fix, nowMs),
  );
  if (closureNames === null) return null;
  const title = t(isFixCurrent ? "closures.inside" : "closures.lastFixInside");
  return {
    id: "closure",
    tone: "closure",
    icon: "cancel",
    title,
    message: closureNames,
    announcement: `${title}: ${closureNames}`,
  };
}

function useWriteErrorBanner(): StatusBannerContent | null {
  const { t } = useTranslation();
  const services = useServices();
  const hasWriteError = useAppStore("session", (session) => session.writeError !== null);
  if (!hasWriteError) return null;
  const title = t("errors.writeTitle");
  const message = t("errors.writeMessage");
  return {
    id: "writeError",
    tone: "dangerTint",
    icon: "database-alert",
    title,
    message,
    announcement: `${title}. ${message}`,
    action: { icon: "close", onPress: () => clearWriteError(services) },
  };
}

/** The banners above every screen. They take space in the layout, so they cover nothing. */
export function StatusBanners({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const banners = [
    useClosureBanner(),
    useOffTrackBanner(),
    useWriteErrorBanner(),
    useWatchBanner(),
    useRecordingBanner(),
  ].filter((banner) => banner !== null);
  const [firstBanner] = banners;
  const hasLightText =
    firstBanner &&
    (firstBanner.tone.endsWith("Tint")
      ? isDark
      : colors[TONES[firstBanner.tone].foreground] === "#ffffff");

  return (
    <>
      {firstBanner && <StatusBar style={hasLightText ? "light" : "dark"} />}
      <OverlayFontScale>
        {banners.map((content) => (
          <StatusBanner key={content.id} content={content} isFirst={content === firstBanner} />
        ))}
      </OverlayFontScale>
      <View style={styles.content}>
        <SafeAreaInsetsContext value={firstBanner ? insetsBelowBanner : insets}>
          {children}
        </SafeAreaInsetsContext>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, overflow: "hidden" } });
