import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";

export function WeatherScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton={false} title={t("common.tabs.weather")}>
      {null}
    </Screen>
  );
}
