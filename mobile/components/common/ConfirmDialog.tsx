import { useTranslation } from "react-i18next";
import type { Tone } from "@/theme/tones";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** "danger" for what cannot be undone. */
  tone?: Tone;
  loading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { visible, title, message, confirmLabel, cancelLabel, tone, loading } = props;
  const { t } = useTranslation();
  return (
    <Dialog visible={visible} title={title} message={message} onClose={props.onCancel}>
      <Button
        label={confirmLabel}
        tone={tone}
        loading={loading}
        onPress={() => props.onConfirm()}
      />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="outline"
        onPress={() => props.onCancel()}
      />
    </Dialog>
  );
}
