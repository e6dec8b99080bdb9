import { useController, type Control, type FieldValues, type Path } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

interface FormFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
