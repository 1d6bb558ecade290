import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider, Text, Touchable } from "../ui";
import { useTheme } from "../../providers/ThemeProvider";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";

interface UnderlinedTabsProps<Tab> {
  tabs: readonly Tab[];
  selectedTab: Tab;
  getLabel: (tab: Tab) => string;
  onSelect: (tab: Tab) => void;
}

/** Underlined tabs, which scroll sideways when they do not fit. */
export function UnderlinedTabs<Tab extends string>({
  tabs,
  selectedTab,
  getLabel,
  onSelect,
}: UnderlinedTabsProps<Tab>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab === selectedTab;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onSelect(tab)}
              style={[styles.tab, { borderColor: isSelected ? colors.primary : "transparent" }]}
            >
              <Text variant="captionStrong" color={isSelected ? "text" : "mutedText"}>
                {getLabel(tab)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_SIZE.regular,
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 3,
  },
});
