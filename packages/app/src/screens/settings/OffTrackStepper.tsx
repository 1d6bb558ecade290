import { MAX_OFF_TRACK_M, MIN_OFF_TRACK_M } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { FigureText, IconButton, ListRow } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { updateSettings } from "../../services/settings/settingsService";
import { SPACING } from "../../theme/tokens";

const STEP_M = 10;

export function OffTrackStepper(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { formatLength } = useFormatter();
  const offTrackM = useAppStore("settings", (settings) => settings.offTrackM);

  function changeThreshold(deltaM: number): void {
    updateSettings(services, { offTrackM: offTrackM + deltaM });
    AccessibilityInfo.announceForAccessibility(formatLength(offTrackM + deltaM).spoken);
  }

  return (
    <>
      <ListRow title={t("settings.offTrack.title")} subtitle={t("settings.offTrack.subtitle")} />
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          label={t("settings.offTrack.decrease")}
          isDisabled={offTrackM - STEP_M < MIN_OFF_TRACK_M}
          onPress={() => changeThreshold(-STEP_M)}
        />
        <FigureText figure={formatLength(offTrackM)} />
        <IconButton
          icon="plus"
          label={t("settings.offTrack.increase")}
          isDisabled={offTrackM + STEP_M > MAX_OFF_TRACK_M}
          onPress={() => changeThreshold(STEP_M)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingBottom: SPACING.md,
  },
});
