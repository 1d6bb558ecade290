import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TrackCard } from "../../../components/tracks/TrackCard";
import {
  Divider,
  Icon,
  Notice,
  Section,
  Statistic,
  StatisticRow,
  Text,
  type ButtonProps,
  type IconName,
} from "../../../components/ui";
import { useAppStore } from "../../../hooks/useAppStore";
import type { Figure } from "../../../i18n/createFormatter";
import { navigateFromRoot } from "../../../navigation/navigate";
import type { ImportSummary } from "../../../stores/trackStore";
import { SPACING } from "../../../theme/tokens";
import { FileCard } from "./FileCard";
import { ImportFrame } from "./ImportFrame";

const MAX_LISTED_TRACK_COUNT = 10;

const NOTES = [
  { countName: "duplicateTrackCount", icon: "content-copy" },
  { countName: "duplicateWaypointCount", icon: "content-copy" },
  { countName: "skippedPointCount", icon: "map-marker-off-outline" },
  { countName: "skippedPolygonCount", icon: "vector-polygon" },
  { countName: "truncatedNameCount", icon: "content-cut" },
  { countName: "truncatedNoteCount", icon: "content-cut" },
] as const satisfies { countName: keyof ImportSummary; icon: IconName }[];

function formatCount(count: number): Figure {
  const text = String(count);
  return { value: text, unit: "", text, spoken: text };
}

function NewTracks({ trackIds }: { trackIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const tracks = useAppStore("tracks", (state) => state.tracks).filter(({ id }) =>
    trackIds.includes(id),
  );
  const unlistedCount = tracks.length - MAX_LISTED_TRACK_COUNT;
  if (tracks.length === 0) return null;
  return (
    <Section title={t("tracks.import.newTracks")}>
      {tracks.slice(0, MAX_LISTED_TRACK_COUNT).map((track) => (
        <TrackCard key={track.id} track={track} />
      ))}
      {unlistedCount > 0 && (
        <Text color="mutedText">{t("tracks.import.moreTracks", { count: unlistedCount })}</Text>
      )}
    </Section>
  );
}

export function ImportResult({
  fileName,
  summary,
}: {
  fileName: string;
  summary: ImportSummary;
}): ReactNode {
  const { t } = useTranslation();
  const { addedTrackIds, addedWaypointCount } = summary;
  const hasAdditions = addedTrackIds.length + addedWaypointCount > 0;
  const notes = NOTES.filter(({ countName }) => summary[countName] > 0);
  const actions: ButtonProps[] = [
    { label: t("common.done"), onPress: () => navigateFromRoot("/tracks") },
  ];
  if (addedWaypointCount > 0) {
    actions.push({
      label: t("tracks.import.openWaypoints"),
      variant: "secondary",
      onPress: () => router.navigate("/waypoints"),
    });
  }

  return (
    <ImportFrame actions={actions}>
      <Notice
        isAlert
        tone="primaryTint"
        icon="check-circle"
        title={
          hasAdditions ? t("tracks.import.completedTitle") : t("tracks.import.nothingNewTitle")
        }
      />
      <FileCard fileName={fileName}>
        <StatisticRow>
          <Statistic
            label={t("tracks.import.tracksAdded")}
            figure={formatCount(addedTrackIds.length)}
            style={styles.statistic}
          />
          <Statistic
            label={t("tracks.import.waypointsAdded")}
            figure={formatCount(addedWaypointCount)}
            style={styles.statistic}
          />
        </StatisticRow>
        {notes.length > 0 && <Divider />}
        {notes.map(({ countName, icon }) => (
          <View key={countName} style={styles.note}>
            <Icon name={icon} size={20} color="mutedText" />
            <Text variant="caption" style={styles.noteText}>
              {t(`tracks.import.notes.${countName}`, { count: summary[countName] })}
            </Text>
          </View>
        ))}
      </FileCard>
      <NewTracks trackIds={addedTrackIds} />
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
  note: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  noteText: { flex: 1 },
});
