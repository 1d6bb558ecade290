import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFollowReadout } from "../../components/following/useFollowReadout";
import { PanelScreen, Screen } from "../../components/layout";
import { Button, ButtonRow, EmptyState } from "../../components/ui";
import { useServices } from "../../hooks/useServices";
import { navigateBack, navigateFromRoot } from "../../navigation/navigate";
import { reverseFollowing } from "../../services/following/reverseFollowing";
import { stopGuidance } from "../../services/guidance/guidanceService";
import { FollowMap } from "./FollowMap";
import { FollowPanel } from "./FollowPanel";

function FollowButtons({ isFinished }: { isFinished: boolean }): ReactNode {
  const { t } = useTranslation();
  const services = useServices();

  function handleStop(): void {
    navigateBack();
    void stopGuidance(services);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon="swap-vertical"
        label={t("following.reverse")}
        onPress={() => void reverseFollowing(services)}
      />
      {isFinished ? (
        <Button icon="check-bold" label={t("common.done")} onPress={handleStop} />
      ) : (
        <Button
          variant="secondaryDanger"
          icon="stop"
          label={t("common.stop")}
          accessibilityLabel={t("following.stop")}
          onPress={handleStop}
        />
      )}
    </ButtonRow>
  );
}

export function FollowScreen(): ReactNode {
  const { t } = useTranslation();
  const readout = useFollowReadout();

  if (!readout) {
    return (
      <Screen title={t("following.title")}>
        <EmptyState
          icon="map-marker-path"
          title={t("following.emptyTitle")}
          message={t("following.emptyMessage")}
        >
          <Button label={t("tracks.openTracks")} onPress={() => navigateFromRoot("/tracks")} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <PanelScreen
      media={<FollowMap nextPosition={readout.steeringTarget?.position} />}
      footer={<FollowButtons isFinished={readout.isFinished} />}
    >
      <FollowPanel readout={readout} />
    </PanelScreen>
  );
}
