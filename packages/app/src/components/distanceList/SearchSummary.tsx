import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "../ui";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";

/** Replaces the tabs, at the same height, during a search. */
export function SearchSummary({ summary }: { summary: string }): ReactNode {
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
