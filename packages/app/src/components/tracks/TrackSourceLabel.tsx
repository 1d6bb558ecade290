import type { TrackSource } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/tokens";
import { CaptionIcon, Text, type IconName } from "../ui";

const SOURCE_ICONS: Record<TrackSource, IconName> = {
  phone: "cellphone",
  watch: "watch-variant",
  imported: "tray-arrow-down",
};

export function TrackSourceLabel({ source }: { source: TrackSource }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.label}>
      <CaptionIcon name={SOURCE_ICONS[source]} color="mutedText" />
      <Text variant="caption" color="mutedText">
        {t(`tracks.sources.${source}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
