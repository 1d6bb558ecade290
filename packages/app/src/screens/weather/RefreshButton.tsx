import type { WeatherView } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Pill, Touchable } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { requestWeatherRefresh } from "../../services/weather/refreshWeather";
import { TOUCH_SIZE } from "../../theme/tokens";

/** Shows the forecast's age, and is the button for the pull gesture. */
export function RefreshButton({ view }: { view: WeatherView }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { formatAge } = useFormatter();
  const { isRefreshing, lastRefresh } = useAppStore("weather", (weather) => weather);
  const status = t("weather.updated", { age: formatAge(view.ageMs) });
  const idleIcon = lastRefresh?.hasFailed ? "cloud-off-outline" : "refresh";
  return (
    <Touchable
      aria-label={t("weather.refresh", { status })}
      aria-busy={isRefreshing}
      onPress={() => void requestWeatherRefresh(services)}
      style={styles.button}
    >
      <Pill
        label={status}
        icon={isRefreshing ? "timer-sand" : idleIcon}
        tone={view.isStale ? "warningTint" : "neutral"}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", minHeight: TOUCH_SIZE.regular },
});
