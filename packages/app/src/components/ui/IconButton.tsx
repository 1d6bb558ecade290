import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";
import { FLOATING_SHADOW, RADIUS, TOUCH_SIZE } from "../../theme/tokens";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** "floating" lies on a map or a picture. */
  variant?: "muted" | "floating" | "plain";
  size?: keyof typeof TOUCH_SIZE;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "muted",
  size = "regular",
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: TOUCH_SIZE[size], height: TOUCH_SIZE[size] },
        variant === "muted" && { backgroundColor: colors.mutedSurface },
        variant === "floating" && { backgroundColor: colors.card, boxShadow: FLOATING_SHADOW },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size === "riding" ? 28 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
