import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "../../components/ui";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";

/** Replaces the tabs, at the same height, while a search covers all of them. */
export function SearchSummary({ matchCount }: { matchCount: number }): ReactNode {
  const { t } = useTranslation();
  const summary = t("places.search.matchCount", { count: matchCount });
  useAnnouncement(summary);
  return (
    <>
      <View style={styles.summary}>
        <Text variant="label" color="mutedText">
          {summary}
        </Text>
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    justifyContent: "center",
    minHeight: TOUCH_SIZE.regular,
    paddingHorizontal: SPACING.lg,
  },
});
