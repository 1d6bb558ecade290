import { getRecorderStatistics } from "@slipface/shared/recording";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { RideFigures } from "../../components/recording/RideFigures";
import { useIsSignalLost } from "../../components/recording/useRideStatus";
import { Notice, Statistic } from "../../components/ui";
import { useAppStore, useAppStoreWhileFocused } from "../../hooks/useAppStore";
import { useFix } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { useLayout } from "../../hooks/useLayout";

function CurrentSpeed({ isLarge }: { isLarge: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const { fix, isStale } = useFix();
  // A parked Android phone has no speed reading.
  const speedMps = fix && !isStale ? (fix.speedMps ?? 0) : null;
  return (
    <Statistic
      size={isLarge ? "hero" : "display"}
      label={t("recording.speed")}
      figure={formatSpeed(speedMps)}
      isStale={isStale}
      style={styles.speed}
    />
  );
}

/** Says why no fixes are being recorded, if none are. */
function SignalNotice(): ReactNode {
  const { t } = useTranslation();
  const isSignalLost = useIsSignalLost();
  const hasAccess = useAppStore("location", ({ access }) => access === "granted");
  if (!hasAccess) return <LocationAccessNotice />;
  if (!isSignalLost) return null;
  return (
    <Notice title={t("recording.signalLost.title")} message={t("recording.signalLost.message")} />
  );
}

export function RidePanel(): ReactNode {
  const recorder = useAppStoreWhileFocused("recording", (recording) => recording.recorder);
  const { isWide, isShort } = useLayout();
  const isTablet = isWide && !isShort;
  return (
    <>
      <SignalNotice />
      <RideFigures statistics={getRecorderStatistics(recorder)} isLarge={isTablet}>
        <CurrentSpeed isLarge={isTablet} />
      </RideFigures>
    </>
  );
}

// A minimum width keeps the figure in place as its digits change.
const styles = StyleSheet.create({ speed: { minWidth: "46%" } });
