import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Statistic } from "../../components/ui";
import { useFix } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import type { FollowReadout } from "../../services/following/selectFollowReadout";
import { SPACING } from "../../theme/tokens";

/** The remaining distance, and the distance to where the arrow points. */
export function FollowFigures({ readout }: { readout: FollowReadout }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatOffset } = useFormatter();
  const { fix, isStale } = useFix();
  return (
    <View style={styles.figures}>
      <Statistic
        label={t("following.remaining")}
        figure={formatDistance(readout.remainingM)}
        size="display"
        isStale={isStale || !fix}
      />
      <Statistic
        label={readout.returnPoint ? t("following.toTrack") : t("following.nextPoint")}
        figure={formatOffset(readout.steeringTarget)}
        isStale={isStale}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
