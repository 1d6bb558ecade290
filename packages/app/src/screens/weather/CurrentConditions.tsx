import { WEATHER_POINT } from "@slipface/catalog";
import { isSunUp } from "@slipface/shared/sun";
import type { WeatherView } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { ConditionIcon } from "./ConditionIcon";
import { formatTimeWithDay } from "./weatherTimes";

const ICON_SIZE = 88;

/** The temperature and the sky, with when and where they were measured or forecast. */
export function CurrentConditions({
  view,
  nowMs,
}: {
  view: WeatherView;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { tempF, condition, station } = view.current;
  const temperature = useFormatter().formatTemperature(tempF);
  const time = formatTimeWithDay(t, station?.observedAt ?? view.fetchedAt, nowMs);
  return (
    <View>
      <View style={styles.row}>
        <Text
          aria-label={temperature.spoken}
          variant="hero"
          color={view.isStale ? "mutedText" : "text"}
        >
          {temperature.value}°
        </Text>
        <ConditionIcon
          condition={condition}
          isNight={!isSunUp(Date.parse(view.fetchedAt), WEATHER_POINT)}
          size={ICON_SIZE}
        />
      </View>
      {condition !== "" && <Text variant="bodyStrong">{t("weather.atDunes", { condition })}</Text>}
      <Text variant="caption" color="mutedText">
        {station
          ? t("weather.measured", { time, station: station.name })
          : t("weather.forecastFor", { time })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
