import { yupResolver } from "@hookform/resolvers/yup";
import { TEXT_LENGTHS } from "@pulse/domain/rules/limits";
import { useState } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { DiscardDialog } from "@/components/common/DiscardDialog";
import { FormField } from "@/components/common/FormField";
import { textRule } from "./textRule";

export interface TitleDialogProps {
  /** The present title of a list that is being renamed. */
  title?: string;
  onSubmit: (title: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for a list's title. Mount it only while it shows. */
export function TitleDialog({ title = "", onSubmit, onClose }: TitleDialogProps) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const range = TEXT_LENGTHS.listTitle;
  const { control, handleSubmit } = useForm({
    defaultValues: { title },
    resolver: yupResolver(object({ title: textRule(range, t("saved.titleLength", range)) })),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const submit = handleSubmit(async (values) => {
    await onSubmit(values.title);
    onClose();
  });
  const close = () => (isDirty ? setIsAsking(true) : onClose());

  return (
    <Dialog visible title={t(title ? "saved.renameList" : "saved.newList")} onClose={close}>
      <FormField
        control={control}
        name="title"
        label={t("saved.listTitle")}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => isSubmitting || submit()}
      />
      <Button
        label={t(title ? "saved.rename" : "saved.create")}
        loading={isSubmitting}
        onPress={() => submit()}
      />
      <Button label={t("common.cancel")} variant="outline" onPress={close} />
      <DiscardDialog visible={isAsking} onDiscard={onClose} onKeep={() => setIsAsking(false)} />
    </Dialog>
  );
}
