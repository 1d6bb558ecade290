import { getCompassPoint } from "@slipface/shared/geo";
import {
  computeSunTimes,
  estimateUvIndex,
  getUvCategory,
  type SunTimes,
} from "@slipface/shared/sun";
import { DAY_MS, MINUTE_MS, splitDuration } from "@slipface/shared/units";
import type { CurrentWeather, DailyForecast, WeatherView } from "@slipface/shared/weather";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Statistic, Text } from "../../components/ui";
import type { Figure } from "../../i18n/createFormatter";
import { formatTime } from "../../i18n/dates";
import { WEATHER_POSITION } from "../../services/weather/weatherPosition";
import { SPACING } from "../../theme/tokens";
import { useWindFormatter } from "./useWindFormatter";

interface TileProps {
  label: string;
  figure: Figure;
  caption: string;
  isStale?: boolean;
}

function Tile({ caption, ...statisticProps }: TileProps): ReactNode {
  return (
    <Card style={styles.tile}>
      <Statistic {...statisticProps} />
      <Text variant="caption" color="mutedText">
        {caption}
      </Text>
    </Card>
  );
}

function WindTile({ current, isStale }: { current: CurrentWeather; isStale: boolean }): ReactNode {
  const { t } = useTranslation();
  const formatWind = useWindFormatter();
  const { windMph, windDirDeg, gustMph, gustSource } = current;
  const wind = formatWind(windMph, windDirDeg);
  const unit = windDirDeg === null ? wind.unit : `${wind.unit} ${getCompassPoint(windDirDeg)}`;
  const caption =
    gustMph === null
      ? t("weather.noGusts")
      : t(`weather.gusts.${gustSource}`, { speed: formatWind(gustMph).value });
  return (
    <Tile
      label={t("weather.wind")}
      figure={{ ...wind, unit }}
      caption={caption}
      isStale={isStale}
    />
  );
}

function TopWindTile({ day }: { day: DailyForecast }): ReactNode {
  const { t } = useTranslation();
  const formatWind = useWindFormatter();
  return (
    <Tile
      label={t("weather.topWind")}
      figure={formatWind(day.maxWindMph)}
      caption={t("weather.today")}
    />
  );
}

function formatTimeFigure(epochMs: number): Figure {
  const text = formatTime(epochMs);
  const [value = text, unit = ""] = text.split(" ");
  return { value, unit, text, spoken: text };
}

/** Returns the time left until sunset or, at night, the time of the next sunrise. */
function describeDaylight(t: TFunction, { sunriseMs, sunsetMs }: SunTimes, nowMs: number): string {
  if (nowMs >= sunriseMs && nowMs < sunsetMs) {
    const { hours, minutes } = splitDuration(Math.ceil((sunsetMs - nowMs) / MINUTE_MS) * 60);
    return hours > 0
      ? t("weather.inHours", { hours, minutes })
      : t("weather.inMinutes", { minutes });
  }
  const nextSunriseMs =
    nowMs < sunriseMs ? sunriseMs : computeSunTimes(sunsetMs + DAY_MS, WEATHER_POSITION).sunriseMs;
  return t("weather.sunrise", { time: formatTimeFigure(nextSunriseMs).value });
}

/** Wind, UV and sunset. The last two are computed on the phone, so they show without a forecast too. */
export function ReadingTiles({
  view,
  nowMs,
}: {
  view: WeatherView | null;
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const sunTimes = computeSunTimes(nowMs, WEATHER_POSITION);
  const uvIndex = estimateUvIndex(nowMs, WEATHER_POSITION);
  const uvText = String(Math.round(uvIndex));
  return (
    <View style={styles.row}>
      {view?.fallbackDay && <TopWindTile day={view.fallbackDay} />}
      {view && !view.fallbackDay && <WindTile current={view.current} isStale={view.isStale} />}
      <Tile
        label={t("weather.uv")}
        figure={{ value: uvText, unit: "", text: uvText, spoken: uvText }}
        caption={t(`weather.uvCategories.${getUvCategory(uvIndex)}`)}
      />
      <Tile
        label={t("weather.sunset")}
        figure={formatTimeFigure(sunTimes.sunsetMs)}
        caption={describeDaylight(t, sunTimes, nowMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: "28%", paddingHorizontal: SPACING.md },
});
