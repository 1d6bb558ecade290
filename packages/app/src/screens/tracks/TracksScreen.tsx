import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/layout";
import { Button, EmptyState } from "../../components/ui";
import { useAppStore } from "../../hooks/useAppStore";
import { useServices } from "../../hooks/useServices";
import { startImportFromPicker } from "../../services/tracks/importTrackFile";
import { TrackList } from "./TrackList";
import { TracksOverviewMap } from "./TracksOverviewMap";

export function TracksScreen(): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const tracks = useAppStore("tracks", (state) => state.tracks);
  const isEmpty = tracks.length === 0;

  async function handleImport(): Promise<void> {
    if (await startImportFromPicker(services)) router.navigate("/import");
  }

  const importButtonProps = {
    icon: "tray-arrow-down",
    variant: "secondary",
    onPress: () => void handleImport(),
  } as const;
  return (
    <Screen
      hasBackButton={false}
      isScrollable={isEmpty}
      title={t("common.tabs.tracks")}
      headerTrailing={
        !isEmpty && (
          <Button {...importButtonProps} size="regular" label={t("tracks.import.title")} />
        )
      }
      sideMap={<TracksOverviewMap tracks={tracks} />}
    >
      {isEmpty ? (
        <EmptyState
          icon="map-marker-path"
          title={t("tracks.emptyTitle")}
          message={t("tracks.emptyMessage")}
        >
          <Button
            icon="record-circle-outline"
            label={t("tracks.recordRide")}
            onPress={() => router.navigate("/record")}
          />
          <Button {...importButtonProps} label={t("tracks.import.chooseFile")} />
        </EmptyState>
      ) : (
        <TrackList tracks={tracks} />
      )}
    </Screen>
  );
}
