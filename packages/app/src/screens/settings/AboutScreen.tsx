import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import appMark from "../../../assets/splash-icon.png";
import { DisclaimerPoints } from "../../components/DisclaimerPoints";
import { Screen } from "../../components/layout";
import { BasemapDescription } from "../../components/map/BasemapDescription";
import { IconParagraph, ListRow, Section } from "../../components/ui";
import { useServices } from "../../hooks/useServices";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { version } = useServices().config;
  return (
    <Screen title={t("settings.about.title")}>
      <ListRow
        leading={<Image source={appMark} alt="" style={styles.mark} />}
        title={t("settings.version", { version })}
        subtitle={t("settings.about.description")}
      />
      <Section title={t("settings.about.disclaimer")}>
        <DisclaimerPoints />
      </Section>
      <Section title={t("settings.about.privacy")}>
        <IconParagraph icon="lock-outline" text={t("settings.about.privacyDevice")} />
        <IconParagraph icon="weather-windy" text={t("settings.about.privacyWeather")} />
        <IconParagraph icon="link-variant" text={t("settings.about.privacySharing")} />
      </Section>
      <BasemapDescription />
    </Screen>
  );
}

const styles = StyleSheet.create({ mark: { width: 64, height: 64 } });
