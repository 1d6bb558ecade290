import type { FollowDirection } from "@slipface/shared/following";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { openGuidance } from "../../components/guidance/openGuidance";
import { PanelScreen, Screen } from "../../components/layout";
import { TrackActions } from "../../components/tracks/TrackActions";
import { TrackSourceLabel } from "../../components/tracks/TrackSourceLabel";
import { Button, ButtonRow, EmptyState, IconButton, Notice, Text } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { formatDateTime } from "../../i18n/dates";
import { navigateBack, navigateFromRoot } from "../../navigation/navigate";
import { joinFeatureNames } from "../../services/closures/areaIndex";
import type { ElevationSample } from "../../services/tracks/elevationProfile";
import type { ListedTrack } from "../../stores/trackStore";
import { SPACING } from "../../theme/tokens";
import { ElevationChart } from "./ElevationChart";
import { OutlinePane } from "./OutlinePane";
import { TrackMap } from "./TrackMap";
import { TrackStatisticsCard } from "./TrackStatisticsCard";
import { useTrackGeometry } from "./useTrackGeometry";

function TrackHeading({ track }: { track: ListedTrack }): ReactNode {
  return (
    <View>
      <Text role="heading" variant="title">
        {track.name}
      </Text>
      <View style={styles.byline}>
        {track.startedAt !== null && (
          <Text variant="caption" color="mutedText">
            {formatDateTime(track.startedAt)}
          </Text>
        )}
        <TrackSourceLabel source={track.source} />
      </View>
    </View>
  );
}

function FollowButtons({ trackId }: { trackId: string }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  function followTrack(direction: FollowDirection): void {
    void openGuidance(services, { type: "track", refId: trackId, direction });
  }

  return (
    <ButtonRow>
      <Button label={t("tracks.detail.followForward")} onPress={() => followTrack("forward")} />
      <Button
        label={t("tracks.detail.followReverse")}
        variant="secondary"
        onPress={() => followTrack("reverse")}
      />
    </ButtonRow>
  );
}

function TrackDetail({ track }: { track: ListedTrack }): ReactNode {
  const { t } = useTranslation();
  const { trackLines, bounds, profile, closures } = useTrackGeometry(track.id);
  const [selectedSample, setSelectedSample] = useState<ElevationSample | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <PanelScreen
        media={
          bounds ? (
            <TrackMap
              outline={track.outline}
              trackLines={trackLines}
              bounds={bounds}
              cursor={selectedSample}
            />
          ) : (
            <OutlinePane outline={track.outline} />
          )
        }
        mediaActions={
          <IconButton
            icon="dots-horizontal"
            variant="floating"
            label={t("tracks.actions.open", { name: track.name })}
            onPress={() => setIsMenuOpen(true)}
          />
        }
        footer={<FollowButtons trackId={track.id} />}
      >
        <TrackHeading track={track} />
        {closures.length > 0 && (
          <Notice
            tone="closure"
            title={t("tracks.detail.closureTitle")}
            message={joinFeatureNames(closures)}
          />
        )}
        {!bounds && (
          <Notice
            icon="map-marker-off-outline"
            title={t("tracks.detail.outsideTitle")}
            message={t("tracks.detail.outsideMessage")}
          />
        )}
        <TrackStatisticsCard track={track} />
        {profile ? (
          <ElevationChart
            profile={profile}
            selectedSample={selectedSample}
            onSelectSample={setSelectedSample}
          />
        ) : (
          <Notice
            tone="neutral"
            icon="chart-line-variant"
            title={t("tracks.detail.noElevationsTitle")}
            message={t("tracks.detail.noElevationsMessage")}
          />
        )}
      </PanelScreen>
      {isMenuOpen && (
        <TrackActions track={track} onClose={() => setIsMenuOpen(false)} onDeleted={navigateBack} />
      )}
    </>
  );
}

export function TrackDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const track = useAppStore("tracks", ({ tracks }) =>
    tracks.find((candidate) => candidate.id === id),
  );
  if (track) return <TrackDetail key={track.id} track={track} />;
  return (
    <Screen title={t("common.tabs.tracks")}>
      <EmptyState
        icon="map-marker-path"
        title={t("tracks.detail.missingTitle")}
        message={t("tracks.detail.missingMessage")}
      >
        <Button label={t("tracks.openTracks")} onPress={() => navigateFromRoot("/tracks")} />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
});
