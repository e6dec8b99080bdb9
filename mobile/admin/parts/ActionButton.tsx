import { useState } from "react";
import { failureText } from "@/admin/data/failureText";
import type { Outcome } from "@/admin/data/requests";
import type { Failure } from "@/api/client";
import { Button, type ButtonProps } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";
import { notify } from "@/stores/notices";

export function announce(failure: Failure | null): void {
  const key = "admin.form.outcome";
  if (failure) notify({ key, values: { text: failureText(failure) }, tone: "error" });
  else notify({ key: "admin.form.saved", tone: "success" });
}

interface ActionButtonProps extends ButtonProps {
  act: () => Outcome;
  /** Asked first. */
  confirm?: { title: string; message: string };
}

/** A button that makes one write, and says how it went. */
export function ActionButton({ act, confirm, ...button }: ActionButtonProps) {
  const [isAsking, setIsAsking] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const run = async () => {
    setIsAsking(false);
    setIsBusy(true);
    announce(await act());
    setIsBusy(false);
  };
  return (
    <>
      <Button
        variant="outline"
        size="sm"
        {...button}
        loading={isBusy}
        onPress={confirm ? () => setIsAsking(true) : run}
      />
      {confirm && (
        <ConfirmDialog
          {...confirm}
          visible={isAsking}
          confirmLabel={button.label}
          tone={button.tone}
          onConfirm={run}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
