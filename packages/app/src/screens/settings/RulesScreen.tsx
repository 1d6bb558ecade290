import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { IconParagraph, IconTile, ListRow, Notice } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { openDialer } from "../../services/openDialer";
import { RowGroup } from "./RowGroup";

export function RulesScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  // The metric text is written out, because a legal limit must be rounded to the safe side.
  const textKey = useAppStore("settings", ({ units }) =>
    units === "metric" ? "metricText" : "text",
  );
  return (
    <Screen title={t("settings.rules.title")}>
      <Notice
        icon="sign-caution"
        title={t("settings.rules.signsTitle")}
        message={t("settings.rules.signsMessage")}
      />
      <IconParagraph
        icon="ticket-confirmation-outline"
        title={t("settings.rules.permit.title")}
        text={t("settings.rules.permit.text")}
      />
      <IconParagraph
        icon="flag-triangle"
        title={t("settings.rules.whip.title")}
        text={t(`settings.rules.whip.${textKey}`)}
      />
      <IconParagraph
        icon="speedometer-slow"
        title={t("settings.rules.speed.title")}
        text={t(`settings.rules.speed.${textKey}`)}
      />
      <IconParagraph
        icon="bottle-wine-outline"
        title={t("settings.rules.glass.title")}
        text={t("settings.rules.glass.text")}
      />
      <RowGroup title={t("settings.rules.questions")}>
        <ListRow
          leading={<IconTile icon="phone-outline" />}
          title={t("settings.rules.office")}
          subtitle={t("settings.rules.officePhone")}
          onPress={() => void openDialer(services, t("settings.rules.officePhone"))}
        />
      </RowGroup>
    </Screen>
  );
}
