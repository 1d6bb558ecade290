import type { ReactNode } from "react";
import type { Figure } from "../../i18n/createFormatter";
import type { ColorName } from "../../theme/colors";
import type { TextVariant } from "../../theme/typography";
import { Text } from "./Text";

const UNIT_VARIANTS = {
  hero: "figure",
  display: "bodyStrong",
  figure: "captionStrong",
  heading: "captionStrong",
} as const satisfies Partial<Record<TextVariant, TextVariant>>;

export interface FigureTextProps {
  figure: Figure;
  size?: keyof typeof UNIT_VARIANTS;
  /** Grays a figure that comes from a stale fix. */
  isStale?: boolean;
}

/** A large number with its small unit. Screen readers get the unit in words. */
export function FigureText({
  figure,
  size = "figure",
  isStale = false,
}: FigureTextProps): ReactNode {
  const color: ColorName = isStale ? "mutedText" : "text";
  return (
    <Text aria-label={figure.spoken} variant={size} color={color}>
      {figure.value}
      {figure.unit !== "" && (
        // Without its own line height, the unit cannot shrink the line that the number sets.
        <Text variant={UNIT_VARIANTS[size]} color="mutedText" style={{ lineHeight: undefined }}>
          {` ${figure.unit}`}
        </Text>
      )}
    </Text>
  );
}
