import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.mutedSurface }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <Text variant="button" color={isSelected ? "onPrimary" : "mutedText"} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.xs, borderRadius: RADIUS.card },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    minWidth: "30%",
    minHeight: TOUCH_SIZE.regular,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.small,
  },
});
