import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { useTheme } from "../../providers/ThemeProvider";
import type { ColorName } from "../../theme/colors";
import { getTextStyle, type TextVariant } from "../../theme/typography";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function Text({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <NativeText
      // getTextStyle applies the system text size, so that text and layout use the same scale.
      allowFontScaling={false}
      style={[getTextStyle(variant, fontScale), { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
