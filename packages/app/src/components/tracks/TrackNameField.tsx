import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_TRACK_NAME_LENGTH, trackNameSchema } from "@slipface/shared/schemas";
import type { ReactNode } from "react";
import { useController, useForm, type Control, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { TextField } from "../ui";

const trackNameFormSchema = z.object({ name: trackNameSchema });

type TrackNameForm = z.infer<typeof trackNameFormSchema>;

export function useTrackNameForm(name: string): UseFormReturn<TrackNameForm> {
  return useForm({ resolver: zodResolver(trackNameFormSchema), defaultValues: { name } });
}

interface TrackNameFieldProps {
  control: Control<TrackNameForm>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function TrackNameField({ control, autoFocus, onSubmit }: TrackNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "name" });
  const errorText =
    fieldState.error?.type === "too_big"
      ? t("tracks.rename.nameTooLong", { maxLength: MAX_TRACK_NAME_LENGTH })
      : t("tracks.rename.nameRequired");
  return (
    <TextField
      selectTextOnFocus
      autoFocus={autoFocus}
      label={t("tracks.rename.name")}
      value={field.value}
      error={fieldState.invalid ? errorText : undefined}
      enterKeyHint="done"
      onChangeText={field.onChange}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
