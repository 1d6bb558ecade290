import { getCompassPoint } from "@slipface/shared/geo";
import {
  computeSunTimes,
  formatClockTime,
  getLocalTime,
  getUvCategory,
} from "@slipface/shared/sun";
import { HOUR_MS, MINUTE_MS } from "@slipface/shared/units";
import { computeSunValues, type CurrentWeather, type WeatherView } from "@slipface/shared/weather";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Statistic, Text } from "../../components/ui";
import type { Figure } from "../../i18n/createFormatter";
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

function formatClockFigure(epochMs: number): Figure {
  const { value, unit } = formatClockTime(getLocalTime(epochMs, WEATHER_POSITION.timeZone));
  const text = `${value} ${unit}`;
  return { value, unit, text, spoken: text };
}

/** Returns the time left until sunset or, after it, the time of the next sunrise. */
function describeDaylight(t: TFunction, sunsetMs: number, nowMs: number): string {
  const remainingMinutes = Math.ceil((sunsetMs - nowMs) / MINUTE_MS);
  if (remainingMinutes <= 0) {
    const { sunriseMs } = computeSunTimes(sunsetMs + 12 * HOUR_MS, WEATHER_POSITION);
    return t("weather.sunrise", { time: formatClockFigure(sunriseMs).value });
  }
  const hours = Math.floor(remainingMinutes / 60);
  const minutes = remainingMinutes % 60;
  return hours > 0 ? t("weather.inHours", { hours, minutes }) : t("weather.inMinutes", { minutes });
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
  const { sunset, uvIndex } = computeSunValues(nowMs, WEATHER_POSITION);
  const sunsetMs = Date.parse(sunset);
  const uvText = String(Math.round(uvIndex));
  return (
    <View style={styles.row}>
      {view && <WindTile current={view.current} isStale={view.isStale} />}
      <Tile
        label={t("weather.uv")}
        figure={{ value: uvText, unit: "", text: uvText, spoken: uvText }}
        caption={t(`weather.uvCategories.${getUvCategory(uvIndex)}`)}
      />
      <Tile
        label={t("weather.sunset")}
        figure={formatClockFigure(sunsetMs)}
        caption={describeDaylight(t, sunsetMs, nowMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: { flexGrow: 1, minWidth: "28%", paddingHorizontal: SPACING.md },
});
