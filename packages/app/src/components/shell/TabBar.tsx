import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { EdgeInsets } from "react-native-safe-area-context";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Icon, Text, Touchable } from "../ui";

export const TABS = [
  { routeName: "index", href: "/", labelKey: "map", icon: "map-outline", selectedIcon: "map" },
  {
    routeName: "places",
    href: "/places",
    labelKey: "places",
    icon: "map-marker-multiple-outline",
    selectedIcon: "map-marker-multiple",
  },
  {
    routeName: "record",
    href: "/record",
    labelKey: "record",
    icon: "record-circle-outline",
    selectedIcon: "record-circle",
  },
  {
    routeName: "tracks",
    href: "/tracks",
    labelKey: "tracks",
    icon: "map-marker-path",
    selectedIcon: "map-marker-path",
  },
  {
    routeName: "weather",
    href: "/weather",
    labelKey: "weather",
    icon: "weather-windy",
    selectedIcon: "weather-windy",
  },
] as const;

interface TabBarProps {
  selectedRouteName: string | undefined;
  insets: EdgeInsets;
}

export function TabBar({ selectedRouteName, insets }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isWide } = useLayout();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.card,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {TABS.map(({ routeName, href, labelKey, icon, selectedIcon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? "primary" : "mutedText";
        const label = t(`common.tabs.${labelKey}`);
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => router.navigate(href)}
            style={[styles.tab, isWide && styles.wideTab]}
          >
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
            <Icon name={isSelected ? selectedIcon : icon} size={26} color={color} />
            <Text variant="tab" color={color}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_SIZE.riding + SPACING.xs,
  },
  wideTab: { flexDirection: "row", gap: SPACING.sm, minHeight: TOUCH_SIZE.regular },
  indicator: {
    position: "absolute",
    top: -1,
    left: "25%",
    right: "25%",
    height: 3,
    borderRadius: 2,
  },
});
