import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { navigateBack } from "../../navigation/navigate";
import { OverlayFontScale } from "../../providers/ThemeProvider";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { IconButton, Text } from "../ui";

export interface ScreenHeaderProps {
  title: string;
  hasBackButton?: boolean;
  headerTrailing?: ReactNode;
}

export function ScreenHeader({
  title,
  hasBackButton = true,
  headerTrailing,
}: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OverlayFontScale>
      <View style={styles.header}>
        {hasBackButton && (
          <IconButton icon="chevron-left" label={t("common.back")} onPress={navigateBack} />
        )}
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {headerTrailing}
        </View>
      </View>
    </OverlayFontScale>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_SIZE.regular + 2 * SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleRow: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
