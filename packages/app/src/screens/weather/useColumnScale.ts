import { useTheme } from "../../providers/ThemeProvider";

/** Body and caption text stop growing at this multiple of their default size. */
const MAX_TEXT_SCALE = 2;

/** Returns the factor by which a fixed-width column of text must grow. */
export function useColumnScale(): number {
  return Math.min(Math.max(1, useTheme().fontScale), MAX_TEXT_SCALE);
}
