import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "@/components/common/Button";
import { OfflineState } from "@/components/common/EmptyState";
import { onDemand } from "@/components/common/onDemand";
import { Sheet } from "@/components/common/Sheet";
import { i18n } from "@/i18n";
import { checkRoomForList, createList } from "@/stores/lists";
import type { TitleDialogProps } from "./TitleDialog";

const TitleDialog = onDemand<TitleDialogProps>(
  async () => (await import("./TitleDialog")).TitleDialog,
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
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <Button
        label={t("saved.newList")}
        icon="add"
        variant={variant}
        onPress={() => setIsNaming(checkRoomForList())}
      />
      {isNaming && (
        <TitleDialog
          onSubmit={(title) => createList(title).then(onCreated)}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
