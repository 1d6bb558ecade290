import type { TrackSummary } from "@slipface/shared/schemas";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { renameTrack } from "../../services/tracks/trackService";
import { Button, ConfirmDialog, Notice, Sheet } from "../ui";
import { TrackNameField, useTrackNameForm } from "./TrackNameField";

export function RenameTrackSheet({
  track,
  onClose,
}: {
  track: TrackSummary;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, formState } = useTrackNameForm(track.name);

  const submitForm = handleSubmit(({ name }) => {
    if (renameTrack(services, track.id, name)) onClose();
    else setHasSaveFailed(true);
  });

  return (
    <Sheet
      title={t("tracks.rename.title")}
      onClose={formState.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <TrackNameField autoFocus control={control} onSubmit={() => void submitForm()} />
      {hasSaveFailed && <Notice isAlert tone="dangerTint" title={t("tracks.rename.failed")} />}
      <Button label={t("common.save")} onPress={() => void submitForm()} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t("tracks.rename.discardTitle")}
          message={t("tracks.rename.discardMessage", { name: track.name })}
          confirmLabel={t("tracks.rename.discard")}
          cancelLabel={t("tracks.rename.keepEditing")}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
