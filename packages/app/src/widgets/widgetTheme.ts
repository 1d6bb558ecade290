import type { ImageProps } from "@expo/ui/swift-ui";
import type { SurfaceIcon } from "../services/surfaces/surfaceDevices";
import { DARK_COLORS, LIGHT_COLORS } from "../theme/colors";
import { RADIUS, SPACING } from "../theme/tokens";

/** Android draws `surface_<icon>` instead, which plugins/surfaceIcons.js generates. */
const SF_SYMBOLS: Record<SurfaceIcon | "arrow", ImageProps["systemName"]> = {
  arrived: "flag.checkered",
  arrow: "location.north.fill",
  camp: "flag.fill",
  closure: "nosign",
  compass: "safari",
  record: "record.circle",
  sunset: "sunset.fill",
  waiting: "location.slash",
  warning: "exclamationmark.triangle.fill",
  waypoint: "mappin.and.ellipse",
  weather: "thermometer.medium",
  wind: "wind",
};

const WIDGET_THEME = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  radius: RADIUS,
  spacing: SPACING,
  symbols: SF_SYMBOLS,
};

/**
 * Babel turns a "widget" function into a string that runs outside the app. It can use its
 * arguments and the exports of @expo/ui under their own names, and nothing else.
 */
export interface LayoutProps<Content> {
  content: Content;
  theme: typeof WIDGET_THEME;
}

export function buildLayoutProps<Content>(content: Content): LayoutProps<Content> {
  return { content, theme: WIDGET_THEME };
}
