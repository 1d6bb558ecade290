import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { Button, EmptyState } from "../../components/ui";

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="map-marker-question-outline"
        title={t("errors.notFoundTitle")}
        message={t("errors.notFoundMessage")}
      >
        <Button label={t("common.openMap")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
