import { zodResolver } from "@hookform/resolvers/zod";
import {
  MAX_WAYPOINT_NAME_LENGTH,
  MAX_WAYPOINT_NOTE_LENGTH,
  waypointFieldsSchema,
  type WaypointFields,
} from "@slipface/shared/schemas";
import { useState, type ReactNode } from "react";
import { useController, useForm, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useLayout } from "../../hooks/useLayout";
import { SPACING } from "../../theme/tokens";
import { Button, ButtonRow, FormSheet, TextField } from "../ui";
import { ColorPicker } from "./ColorPicker";

const MAX_LENGTHS = { name: MAX_WAYPOINT_NAME_LENGTH, note: MAX_WAYPOINT_NOTE_LENGTH };

function WaypointTextField({
  control,
  name,
}: {
  control: Control<WaypointFields>;
  name: "name" | "note";
}): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const errorText =
    fieldState.error?.type === "too_big"
      ? t("waypoints.tooLong", {
          maxLength: MAX_LENGTHS[name],
          length: Array.from(field.value.trim()).length,
        })
      : t("waypoints.nameRequired");
  return (
    <TextField
      label={t(`waypoints.${name}`)}
      value={field.value}
      error={fieldState.invalid ? errorText : undefined}
      multiline={name === "note"}
      selectTextOnFocus={name === "name"}
      onChangeText={field.onChange}
    />
  );
}

interface WaypointFormSheetProps {
  title: string;
  initialFields: WaypointFields;
  /** Returns whether the waypoint was stored. */
  onSave: (fields: WaypointFields) => boolean;
  onClose: () => void;
  deleteButton?: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function WaypointFormSheet({
  title,
  initialFields: { name, note, color },
  onSave,
  onClose,
  deleteButton,
  children,
}: WaypointFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(waypointFieldsSchema),
    defaultValues: { name, note, color },
  });
  const { field: colorField } = useController({ control, name: "color" });

  const submitForm = handleSubmit((fields) => {
    if (onSave(fields)) onClose();
    else setHasSaveFailed(true);
  });

  return (
    <FormSheet
      title={title}
      isDirty={formState.isDirty}
      hasSaveFailed={hasSaveFailed}
      onClose={onClose}
    >
      {children}
      <View style={[styles.fields, isShort && styles.fieldRow]}>
        <View style={isShort && styles.fieldCell}>
          <WaypointTextField control={control} name="name" />
        </View>
        <View style={isShort && styles.fieldCell}>
          <WaypointTextField control={control} name="note" />
        </View>
      </View>
      <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      <ButtonRow>
        <Button icon="check" label={t("common.save")} onPress={() => void submitForm()} />
        {deleteButton}
      </ButtonRow>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  fieldRow: { flexDirection: "row" },
  fieldCell: { flex: 1 },
});
