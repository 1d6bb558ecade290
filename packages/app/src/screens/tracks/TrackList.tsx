import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TrackActions, type TrackActionStep } from "../../components/tracks/TrackActions";
import { Section, Text } from "../../components/ui";
import { useFormatter } from "../../hooks/useFormatter";
import type { ListedTrack } from "../../stores/trackStore";
import { SPACING } from "../../theme/tokens";
import { buildListItems, type MonthItem, type TrackListItem } from "./buildListItems";
import { SwipeableTrackRow } from "./SwipeableTrackRow";

function getItemKey(item: TrackListItem): string {
  return item.type === "track" ? item.track.id : String(item.month);
}

function MonthHeader({ month, trackCount, distanceM }: MonthItem): ReactNode {
  const { t } = useTranslation();
  const distance = useFormatter().formatDistance(distanceM);
  const count = t("tracks.count", { count: trackCount });
  return (
    <View style={styles.monthHeader}>
      <Section
        title={month ?? t("tracks.undatedSection")}
        trailing={
          <Text
            aria-label={`${count}, ${distance.spoken}`}
            variant="caption"
            color="mutedText"
          >{`${count} · ${distance.text}`}</Text>
        }
      >
        {null}
      </Section>
    </View>
  );
}

export function TrackList({ tracks }: { tracks: readonly ListedTrack[] }): ReactNode {
  const items = useMemo(() => buildListItems(tracks), [tracks]);
  const [action, setAction] = useState<{ track: ListedTrack; initialStep: TrackActionStep } | null>(
    null,
  );
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={getItemKey}
        getItemType={(item) => item.type}
        // A new ride must appear at the top, not above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        renderItem={({ item }) =>
          item.type === "month" ? (
            <MonthHeader {...item} />
          ) : (
            <SwipeableTrackRow
              // The list recycles rows; the key keeps a swiped row from reappearing under another track.
              key={item.track.id}
              track={item.track}
              onAction={(initialStep) => setAction({ track: item.track, initialStep })}
            />
          )
        }
      />
      {action && <TrackActions {...action} onClose={() => setAction(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  monthHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
