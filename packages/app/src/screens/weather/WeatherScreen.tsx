import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { Screen } from "../../components/layout";
import { useLayout } from "../../hooks/useLayout";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../providers/ThemeProvider";
import { requestWeatherRefresh } from "../../services/weather/refreshWeather";
import { Forecast } from "./Forecast";
import { NoForecast } from "./NoForecast";
import { ReadingTiles } from "./ReadingTiles";
import { RefreshButton } from "./RefreshButton";
import { useWeatherView } from "./useWeatherView";

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const { view, nowMs } = useWeatherView();
  const { isWide, hasLargeText } = useLayout();
  const hasTwoColumns = view !== null && isWide && !hasLargeText;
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
      isFullWidth={hasTwoColumns}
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
        <Forecast view={view} nowMs={nowMs} hasTwoColumns={hasTwoColumns} />
      ) : (
        <>
          <NoForecast />
          <ReadingTiles view={null} nowMs={nowMs} />
        </>
      )}
    </Screen>
  );
}
