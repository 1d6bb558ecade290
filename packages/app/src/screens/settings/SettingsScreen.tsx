import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { IconTile, ListRow, Section, SegmentedControl, SwitchRow, Text } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { updateSettings } from "../../services/settings/settingsService";
import { exportEverything } from "../../services/tracks/exportTracks";
import { OffTrackStepper } from "./OffTrackStepper";
import { RowGroup } from "./RowGroup";

const UNIT_SYSTEMS = ["imperial", "metric"] as const;
const APPEARANCES = ["system", "light", "dark"] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useAppStore("settings", (state) => state);
  return (
    <Screen title={t("settings.title")}>
      <Section title={t("settings.units.title")}>
        <SegmentedControl
          label={t("settings.units.title")}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={settings.units}
          onChange={(units) => updateSettings(services, { units })}
        />
      </Section>
      <Section title={t("settings.appearance.title")}>
        <SegmentedControl
          label={t("settings.appearance.title")}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => updateSettings(services, { appearance })}
        />
      </Section>
      <RowGroup title={t("settings.alerts")}>
        <SwitchRow
          title={t("settings.vibration.title")}
          subtitle={t("settings.vibration.subtitle")}
          value={settings.vibrate}
          onChange={(vibrate) => updateSettings(services, { vibrate })}
        />
        <OffTrackStepper />
      </RowGroup>
      <RowGroup title={t("settings.yourData")}>
        <ListRow
          leading={<IconTile icon="flag-outline" />}
          title={t("camp.title")}
          onPress={() => router.navigate("/camp")}
        />
        <ListRow
          leading={<IconTile icon="map-marker-outline" />}
          title={t("waypoints.listTitle")}
          onPress={() => router.navigate("/waypoints")}
        />
        <ListRow
          leading={<IconTile icon="export-variant" />}
          title={t("settings.exportAll.title")}
          subtitle={t("settings.exportAll.subtitle")}
          onPress={() => void exportEverything(services)}
        />
      </RowGroup>
      <RowGroup title={t("settings.information")}>
        <ListRow
          leading={<IconTile icon="sign-caution" />}
          title={t("settings.rules.title")}
          onPress={() => router.navigate("/settings/rules")}
        />
        <ListRow
          leading={<IconTile icon="layers-outline" />}
          title={t("settings.credits.title")}
          subtitle={t("settings.credits.subtitle")}
          onPress={() => router.navigate("/settings/credits")}
        />
        <ListRow
          leading={<IconTile icon="information-outline" />}
          title={t("settings.about.title")}
          subtitle={t("settings.about.subtitle")}
          onPress={() => router.navigate("/settings/about")}
        />
      </RowGroup>
      <Text variant="caption" color="mutedText" align="center">
        {t("settings.version", { version: services.config.version })}
      </Text>
    </Screen>
  );
}
