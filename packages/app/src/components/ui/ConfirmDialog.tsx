import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Called on cancel, and before `onConfirm`. */
  onClose: () => void;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  function handleConfirm(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[
        {
          label: confirmLabel,
          variant: isDestructive ? "danger" : "primary",
          onPress: handleConfirm,
        },
        {
          label: cancelLabel ?? t("common.cancel"),
          variant: "secondary",
          onPress: dialogProps.onClose,
        },
      ]}
    />
  );
}
