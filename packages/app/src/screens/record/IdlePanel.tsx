import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { TrackCard } from "../../components/tracks/TrackCard";
import { Section, Text } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { SPACING } from "../../theme/tokens";

export function IdlePanel(): ReactNode {
  const { t } = useTranslation();
  const lastRide = useAppStore("tracks", ({ tracks }) =>
    tracks.find(({ source }) => source !== "imported"),
  );
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t("recording.idle.title")}
        </Text>
        <Text color="mutedText">{t("recording.idle.message")}</Text>
      </View>
      <LocationAccessNotice />
      {lastRide && (
        <Section title={t("recording.idle.lastRide")}>
          <TrackCard track={lastRide} />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs } });
