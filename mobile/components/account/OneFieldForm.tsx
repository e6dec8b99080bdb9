import { yupResolver } from "@hookform/resolvers/yup";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { object, type StringSchema } from "yup";
import type { Failure } from "@/api/result";
import { Button } from "@/components/common/Button";
import { TextField, type TextFieldProps } from "@/components/common/TextField";
import { failureText } from "@/i18n/failureText";

interface OneFieldFormProps extends TextFieldProps {
  /** Its messages are i18n keys. */
  rule: StringSchema<string>;
  submitLabel: string;
  /** A failure is shown beside the field, which keeps its text. */
  onSubmit: (value: string) => Promise<Failure | null>;
}

export function OneFieldForm(props: OneFieldFormProps) {
  const { rule, submitLabel, onSubmit, defaultValue = "", ...input } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { value: defaultValue },
    resolver: yupResolver(object({ value: rule })),
  });
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
    formState: { isSubmitting },
  } = useController({ control, name: "value" });

  const send = handleSubmit(async (values) => {
    const failure = await onSubmit(values.value);
    if (failure) setError("value", { type: "server", message: failureText(failure) });
  });
  const submit = () => void (isSubmitting || send());

  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="go"
        {...input}
        ref={ref}
        value={value}
        error={error?.type === "server" ? error.message : error?.message && t(error.message)}
        onChangeText={onChange}
        onBlur={onBlur}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} size="lg" loading={isSubmitting} onPress={submit} />
    </>
  );
}
