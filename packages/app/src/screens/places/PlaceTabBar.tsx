import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Divider, Text, Touchable } from "../../components/ui";
import { useTheme } from "../../providers/ThemeProvider";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { PLACE_TABS, type PlaceTab } from "./placeTabs";

interface PlaceTabBarProps {
  selectedTab: PlaceTab;
  onSelect: (tab: PlaceTab) => void;
}

/** Underlined tabs, which scroll sideways when they do not fit. */
export function PlaceTabBar({ selectedTab, onSelect }: PlaceTabBarProps): ReactNode {
  const { t } = useTranslation();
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
        {PLACE_TABS.map((tab) => {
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
                {t(`places.tabs.${tab}`)}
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
