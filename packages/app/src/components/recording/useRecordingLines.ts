import type { MapLine } from "@slipface/map";
import { buildLiveLines } from "@slipface/shared/recording";
import { useMemo } from "react";
import { useAppStoreWhileFocused } from "../../hooks/useAppStore";

const LINE_STYLES = { ridden: "recording", gap: "gap" } as const;

export function useRecordingLines(): readonly MapLine[] {
  const liveLine = useAppStoreWhileFocused("recording", (recording) => recording.liveLine);
  return useMemo(
    () =>
      buildLiveLines(liveLine).map(({ kind, positions }, lineIndex) => ({
        id: `recording-${kind}-${lineIndex}`,
        style: LINE_STYLES[kind],
        positions,
      })),
    [liveLine],
  );
}
