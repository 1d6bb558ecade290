import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconParagraph, Text } from "./ui";

export function DisclaimerPoints(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <IconParagraph icon="map-outline" text={t("firstLaunch.reference")} />
      <IconParagraph icon="sign-caution" text={t("firstLaunch.signs")} />
      <IconParagraph icon="eye-outline" text={t("firstLaunch.terrain")} />
      <Text variant="caption" color="mutedText">
        {t("firstLaunch.affiliation")}
      </Text>
    </>
  );
}
