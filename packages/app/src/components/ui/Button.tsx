import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import { TONES } from "../../theme/colors";
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_SIZE } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const BUTTON_VARIANTS = {
  primary: TONES.primary,
  secondary: TONES.neutral,
  danger: TONES.danger,
  secondaryDanger: { background: "mutedSurface", foreground: "danger" },
  card: { background: "card", foreground: "text" },
} as const;

const DISABLED_COLORS = { background: "mutedSurface", foreground: "mutedText" } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  size?: keyof typeof TOUCH_SIZE;
  icon?: IconName;
  isDisabled?: boolean;
  /** Adds the shadow of a control that lies on the map. */
  isFloating?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "riding",
  icon,
  isDisabled = false,
  isFloating = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = isDisabled ? DISABLED_COLORS : BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], minHeight: TOUCH_SIZE[size] },
        isFloating && styles.floating,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <Text variant="button" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  label: { flexShrink: 1 },
});
