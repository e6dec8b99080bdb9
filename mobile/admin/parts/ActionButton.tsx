import { useMutation } from "@tanstack/react-query";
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
  const { act: _act, describe: _describe, confirm, ...button } = props;
  const { announce } = useAdmin();
  // The page may be read again behind the question. The answer is about what it showed before.
  const [asked, setAsked] = useState<ActionButtonProps<Answer>>();
  const write = useMutation({
    mutationFn: async (shown: ActionButtonProps<Answer>) =>
      announce(await shown.act(), shown.describe),
    onMutate: () => setAsked(undefined),
  });
  return (
    <>
      <Button
        variant="outline"
        size="sm"
        {...button}
        loading={write.isPending}
        onPress={() => (confirm ? setAsked(props) : write.mutate(props))}
      />
      {confirm && (
        <ConfirmDialog
          {...(asked?.confirm ?? confirm)}
          visible={asked !== undefined}
          confirmLabel={(asked ?? button).label}
          tone={button.tone}
          onConfirm={() => asked && write.mutate(asked)}
          onCancel={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
