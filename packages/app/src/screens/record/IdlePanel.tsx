import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { LocationAccessNotice } from "../../components/location/LocationAccessNotice";
import { TrackCard } from "../../components/tracks/TrackCard";
import { Section, Text } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/tokens";

const RECENT_RIDE_COUNT = { phone: 1, tablet: 4 };

export function IdlePanel(): ReactNode {
  const { t } = useTranslation();
  const { isWide, isShort } = useLayout();
  const recentRides = useAppStore("tracks", (state) => state.tracks)
    .filter(({ source }) => source !== "imported")
    .slice(0, isWide && !isShort ? RECENT_RIDE_COUNT.tablet : RECENT_RIDE_COUNT.phone);
  return (
    <>
      <View style={styles.introduction}>
        <Text role="heading" variant="title">
          {t("recording.idle.title")}
        </Text>
        <Text color="mutedText">{t("recording.idle.message")}</Text>
      </View>
      <LocationAccessNotice />
      {recentRides.length > 0 && (
        <Section title={t("recording.idle.recentRides", { count: recentRides.length })}>
          {recentRides.map((track) => (
            <TrackCard key={track.id} track={track} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ introduction: { gap: SPACING.xs } });
