import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";

export function RecordScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen hasBackButton={false} title={t("common.tabs.record")}>
      {null}
    </Screen>
  );
}
