import type { DailyForecast } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DividedList, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../providers/ThemeProvider";
import { RADIUS, SPACING } from "../../theme/tokens";
import { ConditionIcon } from "./ConditionIcon";
import { ForecastCard } from "./ForecastCard";
import { useColumnScale } from "./useColumnScale";
import { STRONG_WIND_MPH, useWindFormatter } from "./useWindFormatter";
import { formatWeekday } from "./weatherTimes";

/** In points, at the default text size. */
const COLUMN_WIDTHS = { day: 52, temperature: 32, wind: 58 };

interface RangeBarProps {
  day: DailyForecast;
  /** The lowest low and the highest high of all days. */
  scale: { minF: number; maxF: number };
}

function RangeBar({ day: { lowF, highF }, scale: { minF, maxF } }: RangeBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { flex: 1, backgroundColor: colors.border }]}>
      <View style={{ flexGrow: lowF - minF }} />
      <View
        style={[
          styles.bar,
          { flexGrow: Math.max(1, highF - lowF), backgroundColor: colors.warning },
        ]}
      />
      <View style={{ flexGrow: maxF - highF }} />
    </View>
  );
}

function DayRow({ day, scale, isToday }: RangeBarProps & { isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  const { hasLargeText } = useLayout();
  const widthScale = useColumnScale();
  const formatWind = useWindFormatter();
  const wind = formatWind(day.maxWindMph);
  const low = formatTemperature(day.lowF);
  const high = formatTemperature(day.highF);
  const isWindy = day.maxWindMph >= STRONG_WIND_MPH;
  const temperatureStyle = { minWidth: COLUMN_WIDTHS.temperature * widthScale };
  const summary = t("weather.daySummary", {
    day: isToday ? t("weather.today") : formatWeekday(day.date, "long"),
    condition: day.condition,
    high: high.spoken,
    low: low.spoken,
    wind: wind.spoken,
  });

  const temperatures = (
    <View style={[styles.line, styles.temperatures]}>
      <Text color="mutedText" align="right" style={temperatureStyle}>
        {low.value}°
      </Text>
      <RangeBar day={day} scale={scale} />
      <Text variant="bodyStrong" style={temperatureStyle}>
        {high.value}°
      </Text>
    </View>
  );
  return (
    <View accessible aria-label={summary} style={styles.day}>
      <View style={styles.line}>
        <Text variant="bodyStrong" style={{ minWidth: COLUMN_WIDTHS.day * widthScale }}>
          {isToday ? t("weather.today") : formatWeekday(day.date, "short")}
        </Text>
        <ConditionIcon condition={day.condition} />
        {!hasLargeText && temperatures}
        <Text
          variant={isWindy ? "captionStrong" : "caption"}
          color={isWindy ? "warningText" : "mutedText"}
          align="right"
          style={[styles.wind, { minWidth: COLUMN_WIDTHS.wind * widthScale }]}
        >
          {wind.text}
        </Text>
      </View>
      {hasLargeText && temperatures}
      <Text variant="caption" color="mutedText">
        {day.condition}
      </Text>
    </View>
  );
}

export function DailyCard({
  days,
  todayDate,
}: {
  days: readonly DailyForecast[];
  todayDate: string;
}): ReactNode {
  const { t } = useTranslation();
  const scale = {
    minF: Math.min(...days.map((day) => day.lowF)),
    maxF: Math.max(...days.map((day) => day.highF)),
  };
  return (
    <ForecastCard
      title={t("weather.daily", { dayCount: days.length })}
      legend={t("weather.topWind")}
    >
      <DividedList>
        {days.map((day) => (
          <DayRow key={day.date} day={day} scale={scale} isToday={day.date === todayDate} />
        ))}
      </DividedList>
    </ForecastCard>
  );
}

const styles = StyleSheet.create({
  day: { paddingVertical: SPACING.sm },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  temperatures: { flexGrow: 1, gap: SPACING.sm },
  bar: { flexDirection: "row", height: 6, borderRadius: RADIUS.pill },
  wind: { marginLeft: "auto" },
});
