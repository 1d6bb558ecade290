import { WEATHER_POINT } from "@slipface/catalog";
import { isSunUp } from "@slipface/shared/sun";
import type { HourlyForecast } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Icon, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { formatTime } from "../../i18n/dates";
import { useTheme } from "../../providers/ThemeProvider";
import { TONES } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/tokens";
import { ConditionIcon } from "./ConditionIcon";
import { ForecastCard } from "./ForecastCard";
import { TemperatureCurve } from "./TemperatureCurve";
import { useColumnScale } from "./useColumnScale";
import { STRONG_WIND_MPH, useWindFormatter } from "./useWindFormatter";

const COLUMN_WIDTH = 54;

interface HourCellProps {
  hour: HourlyForecast;
  label: string;
}

/** A screen reader gets the whole column from this cell. */
function HourHeading({ hour, label }: HourCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  const formatWind = useWindFormatter();
  const summary = t("weather.hourSummary", {
    time: label,
    condition: hour.condition,
    temperature: formatTemperature(hour.tempF).spoken,
    wind: formatWind(hour.windMph, hour.windDirDeg).spoken,
    gusts: formatWind(hour.gustMph).spoken,
  });
  return (
    <View accessible aria-label={summary} style={styles.heading}>
      <Text variant="captionStrong" color="mutedText">
        {label}
      </Text>
      <ConditionIcon
        condition={hour.condition}
        isNight={!isSunUp(Date.parse(hour.startsAt), WEATHER_POINT)}
      />
    </View>
  );
}

function HourWind({ hour: { windMph, gustMph, windDirDeg } }: { hour: HourlyForecast }): ReactNode {
  const { colors } = useTheme();
  const formatWind = useWindFormatter();
  const { background, foreground } = TONES[windMph >= STRONG_WIND_MPH ? "warningTint" : "neutral"];
  return (
    <View style={[styles.wind, { backgroundColor: colors[background] }]}>
      <View style={styles.speed}>
        {windDirDeg !== null && (
          // The arrow points the way the wind blows: down for wind from 0°.
          <View style={{ transform: [{ rotate: `${windDirDeg}deg` }] }}>
            <Icon name="arrow-down-thick" size={14} color={foreground} />
          </View>
        )}
        <Text variant="bodyStrong" color={foreground}>
          {formatWind(windMph).value}
        </Text>
      </View>
      <Text variant="caption" color={foreground}>
        {formatWind(gustMph).value}
      </Text>
    </View>
  );
}

export function HourlyCard({
  hours,
  nowMs,
}: {
  hours: readonly HourlyForecast[];
  nowMs: number;
}): ReactNode {
  const { t } = useTranslation();
  const { unit } = useFormatter().formatSpeed(0);
  const columnWidth = COLUMN_WIDTH * useColumnScale();

  function formatHour({ startsAt }: HourlyForecast): string {
    return Date.parse(startsAt) <= nowMs
      ? t("weather.now")
      : formatTime(startsAt).replace(":00", "");
  }

  return (
    <ForecastCard
      title={t("weather.hourly", { count: hours.length })}
      legend={t("weather.hourlyLegend", { unit })}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.table, { width: hours.length * columnWidth }]}>
          <View style={styles.row}>
            {hours.map((hour) => (
              <HourHeading key={hour.startsAt} hour={hour} label={formatHour(hour)} />
            ))}
          </View>
          <TemperatureCurve
            temperaturesF={hours.map((hour) => hour.tempF)}
            columnWidth={columnWidth}
          />
          <View aria-hidden style={styles.row}>
            {hours.map((hour) => (
              <HourWind key={hour.startsAt} hour={hour} />
            ))}
          </View>
        </View>
      </ScrollView>
    </ForecastCard>
  );
}

const styles = StyleSheet.create({
  // Columns scroll out at the card's border, not at its padding.
  scroller: { marginHorizontal: -SPACING.lg },
  scrollContent: { paddingHorizontal: SPACING.sm },
  table: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  heading: { flex: 1, alignItems: "center", gap: SPACING.xs },
  wind: {
    flex: 1,
    alignItems: "center",
    marginHorizontal: SPACING.xs / 2,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  speed: { flexDirection: "row", alignItems: "center" },
});
