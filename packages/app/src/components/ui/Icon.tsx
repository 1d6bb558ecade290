import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";
import { getTextScale } from "../../theme/typography";

const CAPTION_ICON_SIZE = 16;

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

/** A small icon that grows with the caption text beside it. */
export function CaptionIcon(iconProps: Pick<IconProps, "name" | "color">): ReactNode {
  const { fontScale } = useTheme();
  return <Icon {...iconProps} size={CAPTION_ICON_SIZE * getTextScale("caption", fontScale)} />;
}
