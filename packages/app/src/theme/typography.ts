import type { TextStyle } from "react-native";

export const FONT_FAMILIES = {
  medium: "Barlow_500Medium",
  semiBold: "Barlow_600SemiBold",
  bold: "Barlow_700Bold",
  condensed: "BarlowSemiCondensed_700Bold",
} as const;

interface TextVariantDefinition {
  style: TextStyle;
  fontSize: number;
  lineHeight: number;
  /** Text that is already large grows less with the system text size. */
  maxFontScale: number;
}

const MEDIUM: TextStyle = { fontFamily: FONT_FAMILIES.medium };
const SEMI_BOLD: TextStyle = { fontFamily: FONT_FAMILIES.semiBold };
const BOLD: TextStyle = { fontFamily: FONT_FAMILIES.bold };
const UPPER_CASE: TextStyle = { ...BOLD, letterSpacing: 0.8, textTransform: "uppercase" };
const CONDENSED: TextStyle = { fontFamily: FONT_FAMILIES.condensed, fontVariant: ["tabular-nums"] };

const TEXT_VARIANTS = {
  hero: { style: CONDENSED, fontSize: 92, lineHeight: 100, maxFontScale: 1 },
  display: { style: CONDENSED, fontSize: 56, lineHeight: 62, maxFontScale: 1.15 },
  title: { style: CONDENSED, fontSize: 32, lineHeight: 38, maxFontScale: 1.4 },
  figure: { style: CONDENSED, fontSize: 30, lineHeight: 36, maxFontScale: 1.5 },
  heading: { style: CONDENSED, fontSize: 23, lineHeight: 28, maxFontScale: 1.6 },
  button: { style: BOLD, fontSize: 18, lineHeight: 23, maxFontScale: 1.5 },
  bodyStrong: { style: SEMI_BOLD, fontSize: 18, lineHeight: 23, maxFontScale: 2 },
  body: { style: MEDIUM, fontSize: 17, lineHeight: 24, maxFontScale: 2 },
  captionStrong: { style: SEMI_BOLD, fontSize: 15, lineHeight: 20, maxFontScale: 2 },
  caption: { style: MEDIUM, fontSize: 15, lineHeight: 20, maxFontScale: 2 },
  label: { style: UPPER_CASE, fontSize: 13, lineHeight: 17, maxFontScale: 1.7 },
  tab: { style: SEMI_BOLD, fontSize: 13, lineHeight: 17, maxFontScale: 1.15 },
} satisfies Record<string, TextVariantDefinition>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the factor by which the system text size `fontScale` enlarges `variant`. */
export function getTextScale(variant: TextVariant, fontScale: number): number {
  return Math.min(Math.max(1, fontScale), TEXT_VARIANTS[variant].maxFontScale);
}

/** Returns the style of `variant` with the system text size `fontScale` already applied. */
export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const { style, fontSize, lineHeight } = TEXT_VARIANTS[variant];
  const scale = getTextScale(variant, fontScale);
  return { ...style, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}
