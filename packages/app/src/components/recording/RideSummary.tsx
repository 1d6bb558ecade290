import { buildLiveLines } from "@slipface/shared/recording";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useAppStore";
import { TrackOutline } from "../tracks/TrackOutline";
import { Notice } from "../ui";
import { RideFigures } from "./RideFigures";
import { useRideStatistics } from "./useRideStatistics";

const OUTLINE_SIZE = 76;

/** The figures and shape of an ended ride. It repeats a write error, because a modal covers the banner. */
export function RideSummary(): ReactNode {
  const { t } = useTranslation();
  const statistics = useRideStatistics();
  const liveLine = useAppStore("recording", (recording) => recording.liveLine);
  const hasWriteError = useAppStore("session", ({ writeError }) => writeError !== null);
  return (
    <>
      {hasWriteError && (
        <Notice
          tone="dangerTint"
          title={t("errors.writeTitle")}
          message={t("errors.writeMessage")}
        />
      )}
      <RideFigures statistics={statistics}>
        <TrackOutline
          outline={buildLiveLines(liveLine).flatMap(({ positions }) => positions)}
          size={OUTLINE_SIZE}
        />
      </RideFigures>
    </>
  );
}
