import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect, useState } from "react";
import { useController, useForm, type Control, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { create } from "zustand";
import { failureText } from "@/admin/data/failureText";
import type { Field } from "@/admin/data/fields";
import type { Outcome } from "@/admin/data/requests";
import type { Failure } from "@/api/client";
import { Button, type ButtonProps } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { DiscardDialog } from "@/components/common/DiscardDialog";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { announce } from "./ActionButton";
import { Select } from "./Select";

export interface Form {
  title: string;
  message?: string;
  fields: Field[];
  /** Starting values by field name. Other properties are ignored. */
  initial?: object;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Gets all of the values, and those among them that the reviewer changed. */
  submit: (values: FieldValues, changed: FieldValues) => Outcome;
}

function Input(props: { field: Field; control: Control; onSubmit: () => void }) {
  const { name, choices, inputMode, multiline } = props.field;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, control: props.control });
  const shared = { ref, value, label: t(`admin.field.${name}`), error: error?.message };
  if (choices) return <Select {...shared} choices={choices} onChange={onChange} />;
  return (
    <TextField
      {...shared}
      hint={t(`admin.hint.${name}`, "")}
      inputMode={inputMode}
      multiline={multiline}
      onChangeText={onChange}
      onSubmitEditing={props.onSubmit}
    />
  );
}

/** The message of an `invalid_request` starts with the path of the field at fault. */
function fieldAtFault(failure: Failure, fields: Field[]): Field | undefined {
  if (failure.kind !== "refused" || failure.refusal.reason !== "invalid_request") return undefined;
  return fields.find(({ name }) => name === failure.refusal.message.split(/[.:]/)[0]);
}

function FormDialog({ form, onClose }: { form: Form; onClose: () => void }) {
  const { fields, initial = {} } = form;
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { control, handleSubmit, setError, formState } = useForm<FieldValues>({
    defaultValues: Object.fromEntries(
      fields.map(({ name }) => [name, String(Reflect.get(initial, name) ?? "")])
    ),
    resolver: yupResolver(object(Object.fromEntries(fields.map(({ name, rule }) => [name, rule])))),
  });
  const { isDirty, isSubmitting, dirtyFields } = formState;

  const send = handleSubmit(async (values) => {
    setProblem(undefined);
    const changed = Object.entries(values).filter(([name]) => dirtyFields[name]);
    const failure = await form.submit(values, Object.fromEntries(changed));
    if (!failure) {
      announce(null);
      return onClose();
    }
    const name = fieldAtFault(failure, fields)?.name;
    if (!name) return setProblem(failureText(failure));
    const message = t([`admin.hint.${name}`, "admin.form.invalid"]);
    setError(name, { message }, { shouldFocus: true });
  });
  const submit = () => void (isSubmitting || send());

  return (
    <Dialog
      visible
      title={form.title}
      message={form.message}
      onClose={isDirty ? () => setIsLeaving(true) : onClose}
    >
      {fields.map((field) => (
        <Input key={field.name} field={field} control={control} onSubmit={submit} />
      ))}
      {problem ? (
        <Text role="alert" tone="danger">
          {problem}
        </Text>
      ) : null}
      <Button
        label={form.submitLabel ?? t("admin.form.save")}
        tone={form.isDestructive ? "danger" : "primary"}
        loading={isSubmitting}
        onPress={submit}
      />
      <Button label={t("common.cancel")} variant="outline" onPress={onClose} />
      <DiscardDialog visible={isLeaving} onDiscard={onClose} onKeep={() => setIsLeaving(false)} />
    </Dialog>
  );
}

const useOpenForm = create<{ form: Form | null }>(() => ({ form: null }));
const closeForm = (): void => useOpenForm.setState({ form: null });

/** Shows the open form. It lives above the pages, so that a reloading list cannot take it away. */
export function FormHost() {
  const { form } = useOpenForm();
  // Signing out must not leave one reviewer's form for the next.
  useEffect(() => closeForm, []);
  return form && <FormDialog form={form} onClose={closeForm} />;
}

export function FormButton({ form, ...button }: ButtonProps & { form: Form }) {
  return (
    <Button
      variant="outline"
      size="sm"
      {...button}
      onPress={() => useOpenForm.setState({ form })}
    />
  );
}

/** A page's main action. */
export function AddButton({ form }: { form: Form }) {
  return <FormButton label={form.title} icon="add" variant="filled" size="md" form={form} />;
}
