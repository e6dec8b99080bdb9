import { useState } from "react";
import { useAdmin } from "@/admin/data/hooks";
import type { Result } from "@/api/result";
import { Button, type ButtonProps } from "@/components/common/Button";
import { ConfirmDialog } from "@/components/common/ConfirmDialog";

interface ActionButtonProps<Answer> extends ButtonProps {
  act: () => Promise<Result<Answer>>;
  describe?: (answer: Answer) => string;
  /** Asked first. */
  confirm?: { title: string; message: string };
}

/** A button that makes one write, and says how it went. */
export function ActionButton<Answer>(props: ActionButtonProps<Answer>) {
  const { act, describe, confirm, ...button } = props;
  const { announce } = useAdmin();
  const [isAsking, setIsAsking] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const run = async () => {
    setIsAsking(false);
    setIsBusy(true);
    announce(await act(), describe);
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
