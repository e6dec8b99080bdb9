import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/common/Button";
import { OfflineState } from "@/components/common/EmptyState";
import { onDemand } from "@/components/common/onDemand";
import { Sheet } from "@/components/common/Sheet";
import { useUser } from "@/data/hooks";
import { i18n } from "@/i18n";
import type { TitleDialogProps } from "./TitleDialog";

const TitleDialog = onDemand<TitleDialogProps>(
  async () => (await import("@/navigation/lazyEntry")).TitleDialog,
  {
    failed: (retry, { onClose }) => (
      <Sheet visible title={i18n.t("saved.newList")} onClose={onClose}>
        <OfflineState onRetry={retry} />
      </Sheet>
    ),
  }
);

interface NewListButtonProps extends Pick<ButtonProps, "variant"> {
  onCreated: (listId: string) => unknown;
}

export function NewListButton({ variant, onCreated }: NewListButtonProps) {
  const { t } = useTranslation();
  const { lists } = useUser();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button
        label={t("saved.newList")}
        icon="add"
        variant={variant}
        onPress={() => setIsNaming(lists.checkRoom())}
      />
      {isNaming && (
        <TitleDialog
          onSubmit={(title) => lists.create(title).then((id) => id && onCreated(id))}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
