import type { WeatherView } from "@slipface/shared/weather";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Notice, Text } from "../../components/ui";
import { SPACING } from "../../theme/tokens";
import { AlertList } from "./AlertList";
import { CurrentConditions } from "./CurrentConditions";
import { DailyCard } from "./DailyCard";
import { HourlyCard } from "./HourlyCard";
import { ReadingTiles } from "./ReadingTiles";

interface ForecastProps {
  view: WeatherView;
  nowMs: number;
  /** Puts the daily forecast beside the current conditions instead of below the hourly one. */
  hasTwoColumns: boolean;
}

export function Forecast({ view, nowMs, hasTwoColumns }: ForecastProps): ReactNode {
  const { t } = useTranslation();
  const dailyCard = view.daily.length > 0 && (
    <DailyCard days={view.daily} todayDate={view.todayDate} />
  );
  return (
    <>
      <View style={styles.columns}>
        <View style={styles.column}>
          {view.isStale && (
            <Notice
              icon="clock-alert-outline"
              title={t("weather.staleTitle")}
              message={t("weather.staleMessage")}
            />
          )}
          <AlertList view={view} nowMs={nowMs} />
          <CurrentConditions view={view} nowMs={nowMs} />
          <ReadingTiles view={view} nowMs={nowMs} />
        </View>
        {hasTwoColumns && dailyCard && <View style={styles.column}>{dailyCard}</View>}
      </View>
      {view.hourly.length > 0 && <HourlyCard hours={view.hourly} nowMs={nowMs} />}
      {!hasTwoColumns && dailyCard}
      <Text variant="caption" color="mutedText">
        {t("weather.credit")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.lg },
  column: { flex: 1, justifyContent: "space-between", gap: SPACING.lg },
});
