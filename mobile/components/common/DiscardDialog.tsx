import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ visible, onDiscard, onKeep }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      visible={visible}
      title={t("common.discardTitle")}
      confirmLabel={t("common.discard")}
      cancelLabel={t("common.keepEditing")}
      tone="danger"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
