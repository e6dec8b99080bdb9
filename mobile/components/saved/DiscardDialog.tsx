import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";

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
      title={t("saved.discardTitle")}
      confirmLabel={t("saved.discard")}
      cancelLabel={t("saved.keepEditing")}
      tone="danger"
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
