import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";
import { Notice } from "./Notice";
import { Sheet } from "./Sheet";

interface FormSheetProps {
  title: string;
  /** Closing the sheet asks first while this is true. */
  isDirty: boolean;
  hasSaveFailed: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that requires confirmation before it discards typed text. */
export function FormSheet({
  title,
  isDirty,
  hasSaveFailed,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Sheet title={title} onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      {hasSaveFailed && (
        <Notice
          tone="dangerTint"
          title={t("errors.writeTitle")}
          message={t("errors.writeMessage")}
        />
      )}
      {children}
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t("common.discard.title")}
          message={t("common.discard.message")}
          confirmLabel={t("common.discard.confirm")}
          cancelLabel={t("common.discard.cancel")}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Sheet>
  );
}
