import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button, EmptyState, Text } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { useTheme } from "../../providers/ThemeProvider";
import { requestWeatherRefresh } from "../../services/weather/refreshWeather";
import { SPACING } from "../../theme/tokens";

export function NoForecast(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const services = useServices();
  const isLoading = useAppStore(
    "weather",
    ({ isRefreshing, lastRefresh }) => isRefreshing || !lastRefresh,
  );

  if (isLoading) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text variant="heading" align="center">
          {t("weather.loading")}
        </Text>
      </View>
    );
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t("weather.emptyTitle")}
      message={t("weather.emptyMessage")}
    >
      <Button
        icon="refresh"
        label={t("weather.tryAgain")}
        onPress={() => void requestWeatherRefresh(services)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, padding: SPACING.xl },
});
