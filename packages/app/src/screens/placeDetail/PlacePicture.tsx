import type { Place } from "@slipface/catalog";
import { getPlacePicture } from "@slipface/catalog/pictures";
import { Image } from "expo-image";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, Text } from "../../components/ui";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";

interface PlacePictureProps {
  place: Place;
  /** "header" fills the top of the screen, under the panel's corners; "card" sits inside the panel. */
  variant: "header" | "card";
}

/** The place's picture, captioned as a terrain view or with the photograph's credit. */
export function PlacePicture({ place, variant }: PlacePictureProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isUnderStatusBar = useIsFocused() && variant === "header" && insets.top > 0;
  const { name, photoCredit } = place;
  const isPhoto = photoCredit !== undefined;
  return (
    <View style={[styles.frame, styles[variant], { backgroundColor: colors.mutedSurface }]}>
      {isUnderStatusBar && <StatusBar style="light" />}
      <Image
        accessible
        accessibilityLabel={t(isPhoto ? "places.photoOf" : "places.terrainViewOf", { name })}
        source={getPlacePicture(place)}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.caption, { backgroundColor: colors.card }]}>
        <Icon name={isPhoto ? "camera-outline" : "terrain"} size={16} color="mutedText" />
        <Text variant="tab" color="mutedText" style={styles.captionText}>
          {isPhoto ? t("places.photoCredit", { credit: photoCredit }) : t("places.terrainView")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    padding: SPACING.md,
    overflow: "hidden",
  },
  header: { flex: 1, paddingBottom: RADIUS.panel + SPACING.md },
  card: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  captionText: { flexShrink: 1 },
});
