import { useWindowDimensions } from "react-native";
import { useTheme } from "../providers/ThemeProvider";

export interface Layout {
  /** A tablet, or a phone in landscape: there is room for the map beside a panel. */
  isWide: boolean;
  /** A phone in landscape. */
  isShort: boolean;
  /** Content that sits side by side at the default text size must stack. */
  hasLargeText: boolean;
  panelWidth: number;
}

const MIN_TABLET_WIDTH = 700;
const MAX_SHORT_HEIGHT = 500;
const MIN_LARGE_FONT_SCALE = 1.35;
const MAX_PANEL_WIDTH = 400;

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const { fontScale } = useTheme();
  return {
    isWide: width >= MIN_TABLET_WIDTH || width > height,
    isShort: height <= MAX_SHORT_HEIGHT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    panelWidth: Math.min(MAX_PANEL_WIDTH, width / 2),
  };
}
