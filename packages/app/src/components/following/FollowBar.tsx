import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useAppStore } from "../../hooks/useAppStore";
import { useFix } from "../../hooks/useFix";
import { useFormatter } from "../../hooks/useFormatter";
import { GuidanceBarFrame } from "../guidance/GuidanceBarFrame";
import { FigureText, Text } from "../ui";
import { FollowDisc } from "./FollowDisc";
import { useFollowReadout } from "./useFollowReadout";

export function FollowBar(): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { isStale } = useFix();
  const readout = useFollowReadout();
  // This subscription stays active without focus, so the finish is announced on every screen above the Map tab.
  const finishedText = useAppStore("following", ({ session }) =>
    session && session.progress.state.finishedAtMs !== null
      ? t(`following.finished.${session.progress.direction}`)
      : null,
  );
  useAnnouncement(finishedText);
  if (!readout) return null;

  const remaining = formatDistance(readout.remainingM);
  return (
    <GuidanceBarFrame
      disc={<FollowDisc readout={readout} size={48} />}
      targetName={readout.name}
      isFinished={readout.isFinished}
      accessibilityLabel={t("following.open", { name: readout.name, distance: remaining.spoken })}
      onOpen={() => router.navigate("/follow")}
    >
      {readout.isFinished ? (
        <Text variant="heading">{finishedText}</Text>
      ) : (
        <FigureText
          figure={{ ...remaining, unit: t("following.remainingUnit", { unit: remaining.unit }) }}
          isStale={isStale}
        />
      )}
    </GuidanceBarFrame>
  );
}
