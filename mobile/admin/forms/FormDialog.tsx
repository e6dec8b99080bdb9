import { yupResolver } from "@hookform/resolvers/yup";
import type { FieldValue } from "@pulse/domain/schemas/review";
import { useEffect, useRef, useState } from "react";
import { useForm, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object } from "yup";
import { useAdmin } from "@/admin/data/hooks";
import { useValueText } from "@/admin/parts/useValueText";
import type { Failure, Result } from "@/api/result";
import { Button } from "@/components/common/Button";
import { Dialog } from "@/components/common/Dialog";
import { DiscardDialog } from "@/components/common/DiscardDialog";
import { Text } from "@/components/common/Text";
import { failureText } from "@/i18n/failureText";
import { FieldInput } from "./FieldInput";
import { typedForm, type Field } from "./fields";

type Base = Record<string, FieldValue>;

export interface Form<Values = FieldValues, Answer = unknown> {
  title: string;
  message?: string;
  fields: Field[];
  /** Starting values by field name. Other properties are ignored. */
  initial?: object;
  submitLabel?: string;
  isDestructive?: boolean;
  /** Gets all of the values, and as an edit, those that changed with what they were before. */
  submit(values: Values, edit: Partial<Values> & { base: Base }): Promise<Result<Answer>>;
  describe?(answer: Answer): string | undefined;
}

function editOf(values: FieldValues, base: Base) {
  const changed = Object.entries(values).filter(
    ([name, value]) => typedForm(value) !== typedForm(base[name])
  );
  return { ...Object.fromEntries(changed), base };
}

export function FormDialog({ form, onClose }: { form: Form; onClose: () => void }) {
  const { fields, initial = {} } = form;
  const { t } = useTranslation();
  const { announce } = useAdmin();
  const valueText = useValueText();
  const byName = <T,>(of: (field: Field) => T) =>
    Object.fromEntries(fields.map((field) => [field.name, of(field)]));
  const [base, setBase] = useState<Base>(byName(({ name }) => Reflect.get(initial, name) ?? null));
  const [isLeaving, setIsLeaving] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { control, handleSubmit, setError, setValue, formState } = useForm<FieldValues>({
    defaultValues: byName(({ name }) => typedForm(base[name])),
    resolver: yupResolver(object(byName(({ rule }) => rule))),
  });
  const { isDirty, isSubmitting } = formState;
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function explain(failure: Failure): void {
    const refusal = failure.kind === "refused" ? failure.refusal : undefined;
    // An item of a list is named as "words.3".
    const name = refusal?.field?.split(".")[0];
    if (!name || !(name in base)) return setProblem(failureText(failure));
    let message = failureText(failure);
    if (refusal?.reason === "invalid_request") {
      message = t([`admin.hint.${name}`, "admin.form.invalid"]);
    } else if (refusal?.is_hidden) {
      message = t("admin.venues.hiddenTwin");
    } else if (refusal?.reason === "changed_meanwhile") {
      const present = refusal.present as FieldValue;
      setBase({ ...base, [name]: present });
      message = t("admin.form.changedMeanwhile", { value: valueText(name, present) });
    }
    setError(name, { message }, { shouldFocus: true });
  }

  async function save(values: FieldValues): Promise<void> {
    setProblem(undefined);
    const result = await form.submit(values, editOf(values, base));
    // Cancelled meanwhile, it still says how it went, and leaves alone whatever form is open now.
    if (result.ok || !isOpen.current) announce(result, form.describe);
    else explain(result.failure);
    if (result.ok && isOpen.current) onClose();
  }
  const fill = (name: string, typed: string) =>
    setValue(name, typed, { shouldDirty: true, shouldValidate: true });
  const submit = () => void (isSubmitting || handleSubmit(save)());

  return (
    <Dialog
      visible
      title={form.title}
      message={form.message}
      onClose={isDirty ? () => setIsLeaving(true) : onClose}
    >
      {fields.map((field) => (
        <FieldInput
          key={field.name}
          field={field}
          control={control}
          onFill={fill}
          onSubmit={submit}
        />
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
