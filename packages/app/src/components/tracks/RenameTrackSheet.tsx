import type { TrackSummary } from "@slipface/shared/schemas";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useServices";
import { renameTrack } from "../../services/tracks/trackService";
import { Button, FormSheet } from "../ui";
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
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, formState } = useTrackNameForm(track.name);

  const submitForm = handleSubmit(({ name }) => {
    if (renameTrack(services, track.id, name)) onClose();
    else setHasSaveFailed(true);
  });

  return (
    <FormSheet
      title={t("tracks.rename.title")}
      isDirty={formState.isDirty}
      hasSaveFailed={hasSaveFailed}
      onClose={onClose}
    >
      <TrackNameField autoFocus control={control} onSubmit={() => void submitForm()} />
      <Button icon="check" label={t("common.save")} onPress={() => void submitForm()} />
    </FormSheet>
  );
}
