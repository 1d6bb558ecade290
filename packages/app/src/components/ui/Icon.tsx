import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color that is the same in both themes, such as a pin's. It overrides `color`. */
  fixedColor?: string;
}

/** A decorative icon; the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = "text", fixedColor }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={fixedColor ?? colors[color]}
    />
  );
}
