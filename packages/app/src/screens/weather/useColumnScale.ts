import { useTheme } from "../../providers/ThemeProvider";
import { getTextScale } from "../../theme/typography";

/** Returns the factor by which a fixed-width column of text must grow. */
export function useColumnScale(): number {
  return getTextScale("body", useTheme().fontScale);
}
