import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TrackOutline } from "./TrackOutline";
import { TrackSourceLabel } from "./TrackSourceLabel";
import { Card, FigureText, Text, Touchable } from "../ui";
import { useFormatter } from "../../hooks/useFormatter";
import { useLayout } from "../../hooks/useLayout";
import { formatDateTime } from "../../i18n/dates";
import type { ListedTrack } from "../../stores/trackStore";
import { SPACING } from "../../theme/tokens";

const THUMBNAIL_SIZE = 72;

interface TrackCardProps {
  track: ListedTrack;
  trailing?: ReactNode;
  /** Set during a swipe, so that lifting the finger does not open the track. */
  isDisabled?: boolean;
}

/** A track's thumbnail, name, date, distance and source. A press opens Track Detail. */
export function TrackCard({ track, trailing, isDisabled = false }: TrackCardProps): ReactNode {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const distance = useFormatter().formatDistance(track.distanceM);
  const date = track.startedAt === null ? t("tracks.noDate") : formatDateTime(track.startedAt);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[track.name, date, distance.spoken, t(`tracks.sources.${track.source}`)].join(
          ", ",
        )}
        disabled={isDisabled}
        onPress={() => router.navigate(`/track/${track.id}`)}
        style={styles.content}
      >
        <TrackOutline outline={track.outline} size={THUMBNAIL_SIZE} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={hasLargeText ? 4 : 2}>
            {track.name}
          </Text>
          <Text variant="caption" color="mutedText">
            {date}
          </Text>
          <View style={styles.figures}>
            <FigureText figure={distance} size="heading" />
            <TrackSourceLabel source={track.source} />
          </View>
        </View>
      </Touchable>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingHorizontal: 0, paddingVertical: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: 0,
  },
  text: { flex: 1 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.md,
  },
});
