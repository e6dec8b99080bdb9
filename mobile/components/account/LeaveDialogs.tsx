import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { deleteMyData, sendUnsent, signOut } from "@/stores/account";
import { useAttempt } from "./useAttempt";
import { useFailureText } from "./useFailureText";

interface LeaveDialogProps {
  onClose: () => void;
}

/** Sends what is queued first, and asks a second time if some of it would be lost. */
export function SignOutDialog({ onClose }: LeaveDialogProps) {
  const { t } = useTranslation();
  const textOf = useFailureText();
  const { isBusy, failure, attempt } = useAttempt();
  const [unsent, setUnsent] = useState(0);
  const leave = async () => {
    const waiting = await sendUnsent();
    setUnsent(waiting);
    return waiting > unsent ? null : signOut();
  };
  const message = unsent
    ? t("account.signOut.unsent", { count: unsent })
    : t("account.signOut.body");
  return (
    <ConfirmDialog
      visible
      title={t("account.signOut.title")}
      message={failure ? textOf(failure) : message}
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
  const textOf = useFailureText();
  const { isBusy, failure, attempt } = useAttempt();
  return (
    <ConfirmDialog
      visible
      title={t("account.erase.title")}
      message={failure ? textOf(failure) : t("account.erase.body")}
      confirmLabel={t("account.erase.confirm")}
      tone="danger"
      loading={isBusy}
      onConfirm={() => attempt(deleteMyData)}
      onCancel={() => isBusy || onClose()}
    />
  );
}
