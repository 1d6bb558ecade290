import type { WaypointColor } from "@slipface/shared/schemas";

export const LIGHT_COLORS = {
  page: "#ffffff",
  card: "#ffffff",
  mutedSurface: "#f1f5f9",
  border: "#e2e8f0",
  scrim: "#0f172a80",
  text: "#0f172a",
  mutedText: "#475569",
  primary: "#15803d",
  onPrimary: "#ffffff",
  primaryTint: "#dcfce7",
  onPrimaryTint: "#14532d",
  danger: "#b91c1c",
  onDanger: "#ffffff",
  dangerTint: "#fee2e2",
  onDangerTint: "#7f1d1d",
  warning: "#fbbf24",
  onWarning: "#0f172a",
  warningTint: "#fef3c7",
  onWarningTint: "#78350f",
  warningText: "#92400e",
  closure: "#7e22ce",
  onClosure: "#ffffff",
  rider: "#2563eb",
  toast: "#0f172a",
  onToast: "#ffffff",
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: "#0a0a0a",
  card: "#171717",
  mutedSurface: "#262626",
  border: "#2e2e2e",
  scrim: "#000000a6",
  text: "#f5f5f5",
  mutedText: "#a8b3c4",
  primary: "#22c55e",
  onPrimary: "#0a0a0a",
  primaryTint: "#052e16",
  onPrimaryTint: "#86efac",
  danger: "#f87171",
  onDanger: "#0a0a0a",
  dangerTint: "#450a0a",
  onDangerTint: "#fecaca",
  warningTint: "#422006",
  onWarningTint: "#fde68a",
  warningText: "#fbbf24",
  rider: "#60a5fa",
  toast: "#404040",
  onToast: "#f5f5f5",
};

/** Background and foreground pairs for pills, notices, banners and toasts. */
export const TONES = {
  neutral: { background: "mutedSurface", foreground: "text" },
  primary: { background: "primary", foreground: "onPrimary" },
  primaryTint: { background: "primaryTint", foreground: "onPrimaryTint" },
  danger: { background: "danger", foreground: "onDanger" },
  dangerTint: { background: "dangerTint", foreground: "onDangerTint" },
  warning: { background: "warning", foreground: "onWarning" },
  warningTint: { background: "warningTint", foreground: "onWarningTint" },
  closure: { background: "closure", foreground: "onClosure" },
  toast: { background: "toast", foreground: "onToast" },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;

// Pins lie on the terrain and carry a white icon, so their colors are the same in both themes.
export const PIN_COLORS = {
  camp: "#15803d",
  essential: "#b45309",
  campground: "#0f766e",
  landmark: "#334155",
  service: "#9f1239",
  rider: "#2563eb",
  trackEnd: "#0f172a",
  icon: "#ffffff",
};

export const WAYPOINT_PIN_COLORS: Record<WaypointColor, string> = {
  red: "#dc2626",
  orange: "#ea580c",
  yellow: "#b98a00",
  green: "#16a34a",
  teal: "#0891b2",
  blue: "#2563eb",
  pink: "#ec4899",
  black: "#1e293b",
};
