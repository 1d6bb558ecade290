import { WEATHER_POINT } from "@slipface/catalog";
import { isSunUp } from "@slipface/shared/sun";
import { useAppStore } from "../../hooks/useAppStore";
import { useTheme } from "../../providers/ThemeProvider";

/** Many phones stay in dark mode all day, so the system setting dims the map only once the sun is down. */
export function useIsMapDimmed(): boolean {
  const { isDark } = useTheme();
  const isDarkChosen = useAppStore("settings", ({ appearance }) => appearance === "dark");
  const isDarkAtNight = useAppStore(
    "session",
    ({ nowMs }) => isDark && !isSunUp(nowMs, WEATHER_POINT),
  );
  return isDarkChosen || isDarkAtNight;
}
