import type { TrackSummary } from "@slipface/shared/schemas";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { exportTrack } from "../../services/tracks/exportTracks";
import { DividedList, Icon, ListRow, Sheet } from "../ui";
import { DeleteTrackDialog } from "./DeleteTrackDialog";
import { RenameTrackSheet } from "./RenameTrackSheet";

export type TrackActionStep = "menu" | "rename" | "export" | "delete";

interface TrackActionsProps {
  track: TrackSummary;
  initialStep?: TrackActionStep;
  onClose: () => void;
  onDeleted?: () => void;
}

/** The Rename, Export and Delete menu of a track, and the sheet or dialog that each one opens. */
export function TrackActions({
  track,
  initialStep = "menu",
  onClose,
  onDeleted,
}: TrackActionsProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [step, setStep] = useState(initialStep);

  async function handleExport(): Promise<void> {
    setStep("export");
    // The menu stays open: iOS presents the share sheet from it, and would dismiss both.
    await exportTrack(services, track);
    onClose();
  }

  if (step === "rename") return <RenameTrackSheet track={track} onClose={onClose} />;
  if (step === "delete")
    return <DeleteTrackDialog track={track} onClose={onClose} onDeleted={onDeleted} />;
  return (
    <Sheet title={track.name} onClose={onClose}>
      <DividedList>
        <ListRow
          leading={<Icon name="pencil-outline" />}
          title={t("tracks.actions.rename")}
          accessibilityLabel={t("tracks.actions.rename")}
          onPress={() => setStep("rename")}
        />
        <ListRow
          leading={<Icon name="export-variant" />}
          title={t("tracks.actions.export")}
          subtitle={
            step === "export" ? t("tracks.actions.exporting") : t("tracks.actions.exportHint")
          }
          accessibilityLabel={t("tracks.actions.export")}
          onPress={step === "export" ? undefined : () => void handleExport()}
        />
        <ListRow
          leading={<Icon name="trash-can-outline" color="danger" />}
          title={t("common.delete")}
          accessibilityLabel={t("common.delete")}
          titleColor="danger"
          onPress={() => setStep("delete")}
        />
      </DividedList>
    </Sheet>
  );
}
