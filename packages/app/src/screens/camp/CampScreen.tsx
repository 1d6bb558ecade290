import { computeOffset } from "@slipface/shared/geo";
import type { Camp } from "@slipface/shared/schemas";
import { formatDecimalDegrees } from "@slipface/shared/units";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MarkCampButton } from "../../components/camp/MarkCampButton";
import { GoButton } from "../../components/guidance/GoButton";
import { PanelScreen, Screen } from "../../components/layout";
import { OffsetCard } from "../../components/location/OffsetCard";
import { CAMP_PIN } from "../../components/map/mapPins";
import { SpotMap } from "../../components/map/SpotMap";
import { ShareButton } from "../../components/sharing/ShareButton";
import {
  Button,
  ButtonRow,
  DividedList,
  EmptyState,
  ListRow,
  Section,
  Text,
} from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { formatDateTime } from "../../i18n/dates";
import { restoreCamp } from "../../services/camp/campService";

function EarlierCamps({ currentCamp }: { currentCamp: Camp }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const { formatOffset } = useFormatter();
  const earlierCamps = useAppStore("camp", (state) => state.earlierCamps);
  if (earlierCamps.length === 0) return null;
  return (
    <Section title={t("camp.earlier")}>
      <DividedList>
        {earlierCamps.map((camp) => {
          const time = formatDateTime(camp.markedAt);
          return (
            <ListRow
              key={`${camp.lat},${camp.lon}`}
              title={time}
              subtitle={t("camp.offsetFromCamp", {
                offset: formatOffset(computeOffset(currentCamp, camp)).text,
              })}
              trailing={
                <Button
                  label={t("camp.restore")}
                  accessibilityLabel={t("camp.restoreFrom", { time })}
                  variant="secondary"
                  size="regular"
                  onPress={() => restoreCamp(services, camp)}
                />
              }
            />
          );
        })}
      </DividedList>
    </Section>
  );
}

function CampDetail({ camp }: { camp: Camp }): ReactNode {
  const { t } = useTranslation();
  return (
    <PanelScreen
      media={<SpotMap {...CAMP_PIN} position={camp} label={t("camp.title")} />}
      footer={
        <ButtonRow>
          <GoButton target={{ type: "camp" }} position={camp} />
          <ShareButton name={t("camp.shareName")} position={camp} />
        </ButtonRow>
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t("camp.title")}
        </Text>
        <Text variant="caption" color="mutedText">
          {t("camp.markedAt", { time: formatDateTime(camp.markedAt) })}
        </Text>
        <Text selectable variant="caption" color="mutedText">
          {formatDecimalDegrees(camp)}
        </Text>
      </View>
      <OffsetCard position={camp} />
      <EarlierCamps currentCamp={camp} />
    </PanelScreen>
  );
}

export function CampScreen(): ReactNode {
  const { t } = useTranslation();
  const camp = useAppStore("camp", (state) => state.camp);
  if (camp) return <CampDetail camp={camp} />;
  return (
    <Screen title={t("camp.title")}>
      <EmptyState icon="flag-outline" title={t("camp.emptyTitle")} message={t("camp.emptyMessage")}>
        <MarkCampButton />
      </EmptyState>
    </Screen>
  );
}
