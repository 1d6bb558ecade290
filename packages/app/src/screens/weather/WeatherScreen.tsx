import type { WeatherView } from "@slipface/shared/weather";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { Screen } from "../../components/layout";
import { Notice, Text } from "../../components/ui";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../providers/ThemeProvider";
import { requestWeatherRefresh } from "../../services/weather/refreshWeather";
import { AlertList } from "./AlertList";
import { CurrentConditions } from "./CurrentConditions";
import { DailyCard } from "./DailyCard";
import { HourlyCard } from "./HourlyCard";
import { NoForecast } from "./NoForecast";
import { ReadingTiles } from "./ReadingTiles";
import { RefreshButton } from "./RefreshButton";
import { useWeatherView } from "./useWeatherView";

function Forecast({ view, nowMs }: { view: WeatherView; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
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
      {view.hourly.length > 0 && <HourlyCard hours={view.hourly} nowMs={nowMs} />}
      {view.daily.length > 0 && <DailyCard days={view.daily} nowMs={nowMs} />}
      <Text variant="caption" color="mutedText">
        {t("weather.credit")}
      </Text>
    </>
  );
}

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const { view, nowMs } = useWeatherView();
  // Separate from the store's isRefreshing, so that an automatic refresh does not move the content.
  const [isPulled, setIsPulled] = useState(false);

  async function handlePull(): Promise<void> {
    setIsPulled(true);
    await requestWeatherRefresh(services);
    setIsPulled(false);
  }

  return (
    <Screen
      title={t("common.tabs.weather")}
      hasBackButton={false}
      headerTrailing={view && <RefreshButton view={view} />}
      refreshControl={
        <RefreshControl
          refreshing={isPulled}
          onRefresh={() => void handlePull()}
          tintColor={colors.mutedText}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
        />
      }
    >
      {view ? (
        <Forecast view={view} nowMs={nowMs} />
      ) : (
        <>
          <NoForecast />
          <ReadingTiles view={null} nowMs={nowMs} />
        </>
      )}
    </Screen>
  );
}
