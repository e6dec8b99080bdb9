import { createContext, use, useState, type ReactNode } from "react";
import { Button, type ButtonProps } from "@/components/common/Button";
import { FormDialog, type Form } from "./FormDialog";

const OpenForm = createContext<(form: Form) => void>(() => {});

/** Holds the open form above the pages, so that a reloading list cannot take it away. */
export function FormHost({ children }: { children: ReactNode }) {
  const [form, setForm] = useState<Form | null>(null);
  return (
    <OpenForm value={setForm}>
      {children}
      {form && <FormDialog form={form} onClose={() => setForm(null)} />}
    </OpenForm>
  );
}

type FormButtonProps<Values, Answer> = ButtonProps & { form: Form<Values, Answer> };

export function FormButton<Values, Answer>({ form, ...button }: FormButtonProps<Values, Answer>) {
  const open = use(OpenForm);
  return <Button variant="outline" size="sm" {...button} onPress={() => open(form as Form)} />;
}

/** A page's main action. */
export function AddButton<Values, Answer>({ form }: { form: Form<Values, Answer> }) {
  return <FormButton label={form.title} icon="add" variant="filled" size="md" form={form} />;
}
