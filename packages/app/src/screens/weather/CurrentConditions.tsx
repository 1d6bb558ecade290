import { WEATHER_POINT } from "@slipface/catalog";
import { isSunUp } from "@slipface/shared/sun";
import type { DailyForecast, WeatherView } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FigureText, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import type { Figure } from "../../i18n/createFormatter";
import { ConditionIcon } from "./ConditionIcon";
import { formatTimeWithDay } from "./weatherTimes";

const ICON_SIZE = 88;

interface HeadlineProps {
  temperature: Figure;
  condition: string;
  summary: string;
  caption: string;
  isNight?: boolean;
  isStale?: boolean;
}

function Headline({
  temperature,
  condition,
  summary,
  caption,
  isNight,
  isStale,
}: HeadlineProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <FigureText figure={temperature} size="hero" isStale={isStale} />
        <ConditionIcon condition={condition} isNight={isNight} size={ICON_SIZE} />
      </View>
      {condition !== "" && <Text variant="bodyStrong">{summary}</Text>}
      <Text variant="caption" color="mutedText">
        {caption}
      </Text>
    </View>
  );
}

function DayHeadline({ day }: { day: DailyForecast }): ReactNode {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  const high = formatTemperature(day.highF);
  const low = formatTemperature(day.lowF);
  const spoken = t("weather.highAndLow", { high: high.spoken, low: low.spoken });
  return (
    <Headline
      temperature={{ ...high, value: `${high.value}°`, unit: `/ ${low.value}°`, spoken }}
      condition={day.condition}
      summary={t("weather.conditionToday", { condition: day.condition })}
      caption={t("weather.forecastForToday")}
    />
  );
}

/** The temperature and the sky, with when and where they were measured or forecast. */
export function CurrentConditions({
  view,
  nowMs,
}: {
  view: WeatherView;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  if (view.fallbackDay) return <DayHeadline day={view.fallbackDay} />;

  const { tempF, condition, station } = view.current;
  const temperature = formatTemperature(tempF);
  const time = formatTimeWithDay(t, view.currentAt, nowMs);
  return (
    <Headline
      temperature={{ ...temperature, value: `${temperature.value}°`, unit: "" }}
      condition={condition}
      summary={t("weather.atDunes", { condition })}
      caption={
        station
          ? t("weather.measured", { time, station: station.name })
          : t("weather.forecastFor", { time })
      }
      isNight={!isSunUp(Date.parse(view.currentAt), WEATHER_POINT)}
      isStale={view.isStale}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
