import { Section, Text, Touchable } from "@slipface/app/src/components/ui";
import { useTheme } from "@slipface/app/src/providers/ThemeProvider";
import { RADIUS, SPACING } from "@slipface/app/src/theme/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export interface Control {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
}

export function ControlGroup({
  title,
  controls,
}: {
  title: string;
  controls: Control[];
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Section title={title}>
      <View style={styles.row}>
        {controls.map(({ label, isSelected = false, onPress }) => (
          <Touchable
            key={label}
            aria-label={`${title}: ${label}`}
            onPress={onPress}
            style={[
              styles.chip,
              { backgroundColor: isSelected ? colors.primary : colors.mutedSurface },
            ]}
          >
            <Text variant="captionStrong" color={isSelected ? "onPrimary" : "text"}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  chip: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.md, borderRadius: RADIUS.small },
});
