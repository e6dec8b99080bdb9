import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { useApp } from "@/data/hooks";
import { failureText } from "@/i18n/failureText";

interface LeaveDialogProps {
  onClose: () => void;
}

/** Sends what is queued first, and asks a second time if some of it would be lost. */
export function SignOutDialog({ onClose }: LeaveDialogProps) {
  const { t } = useTranslation();
  const { account } = useApp();
  const {
    mutate: send,
    data: unsent,
    isPending,
  } = useMutation({ mutationFn: account.sendWaiting });
  // This `onSuccess` is not called once Cancel has closed the dialog.
  const leave = () =>
    unsent
      ? account.signOut()
      : send(undefined, { onSuccess: (left) => left || account.signOut() });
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
      loading={isPending}
      onConfirm={leave}
      onCancel={onClose}
    />
  );
}

export function DeleteDataDialog({ onClose }: LeaveDialogProps) {
  const { t } = useTranslation();
  const { session } = useApp();
  const { mutate, data: failure, isPending } = useMutation({ mutationFn: session.deleteUser });
  return (
    <ConfirmDialog
      visible
      title={t("account.erase.title")}
      message={failure ? failureText(failure) : t("account.erase.body")}
      confirmLabel={t("account.erase.confirm")}
      tone="danger"
      loading={isPending}
      onConfirm={mutate}
      onCancel={() => isPending || onClose()}
    />
  );
}
