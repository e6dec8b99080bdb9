import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useApp, useUser } from "@/data/hooks";
import { failureText } from "@/i18n/failureText";
import { useAttempt } from "./useAttempt";

interface LeaveDialogProps {
  onClose: () => void;
}

/** Sends what is queued first, and asks a second time if some of it would be lost. */
export function SignOutDialog({ onClose }: LeaveDialogProps) {
  const { t } = useTranslation();
  const { account } = useApp();
  const { isBusy, attempt } = useAttempt();
  const { sync, outbox } = useUser();
  const [unsent, setUnsent] = useState(0);
  const leave = async () => {
    await sync();
    const waiting = outbox.waiting.getState().length;
    setUnsent(waiting);
    return waiting > unsent ? null : account.signOut();
  };
  const message = unsent
    ? t("account.signOut.unsent", { count: unsent })
    : t("account.signOut.body");
  return (
    <ConfirmDialog
      visible
      title={t("account.signOut.title")}
      message={message}
      confirmLabel={t(unsent ? "account.signOut.anyway" : "account.signOut.action")}
      tone={unsent ? "danger" : undefined}
      loading={isBusy}
      onConfirm={() => attempt(leave)}
      onCancel={() => isBusy || onClose()}
    />
  );
}

export function DeleteDataDialog({ onClose }: LeaveDialogProps) {
  const { t } = useTranslation();
  const { session } = useApp();
  const { isBusy, failure, attempt } = useAttempt();
  return (
    <ConfirmDialog
      visible
      title={t("account.erase.title")}
      message={failure ? failureText(failure) : t("account.erase.body")}
      confirmLabel={t("account.erase.confirm")}
      tone="danger"
      loading={isBusy}
      onConfirm={() => attempt(session.deleteUser)}
      onCancel={() => isBusy || onClose()}
    />
  );
}
