import { parseDegrees, parsePoint, splitPosition } from "@pulse/domain/rules/coordinates";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStyles } from "@/admin/parts/parts.styles";
import { Select } from "@/admin/parts/Select";
import { Chip } from "@/components/common/Chip";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { listOf, typedForm, type Choice, type Field, type InputProps } from "./fields";

function Chips({ label, choices, value, onChange, error }: InputProps & { choices: Choice[] }) {
  const styles = useStyles();
  const chosen = listOf(value);
  const toggle = (toggled: string) => {
    const all = choices.map((choice) => choice.value);
    onChange(typedForm(all.filter((one) => chosen.includes(one) !== (one === toggled))));
  };
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <Text variant="label">{label}</Text>
      <View style={styles.line}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            label={choice.label}
            selected={chosen.includes(choice.value)}
            onPress={() => toggle(choice.value)}
          />
        ))}
      </View>
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldInputProps {
  field: Field;
  control: Control;
  onFill: (name: string, typed: string) => void;
  onSubmit: () => void;
}

export function FieldInput(props: FieldInputProps) {
  const { name, choices, isMultiple, inputMode, multiline, position, render } = props.field;
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ name, control: props.control });
  const shared = { value, label: t(`admin.field.${name}`), error: error?.message };
  function type(text: string): void {
    // Halfway through being typed, a pair is not yet the one meant. And 38,41 is one number.
    const isTyped = text.slice(0, -1) === value || parseDegrees(text.trim()) !== undefined;
    const point = position && !isTyped && parsePoint(splitPosition(text.trim()));
    if (!point) return onChange(text);
    for (const axis of ["lat", "lng"] as const) props.onFill(position[axis], String(point[axis]));
  }

  if (render) return render({ ...shared, onChange });
  if (choices && isMultiple) return <Chips {...shared} choices={choices} onChange={onChange} />;
  if (choices) return <Select {...shared} ref={ref} choices={choices} onChange={onChange} />;
  return (
    <TextField
      {...shared}
      ref={ref}
      hint={t(`admin.hint.${name}`, "")}
      inputMode={inputMode}
      multiline={multiline}
      onChangeText={type}
      onSubmitEditing={props.onSubmit}
    />
  );
}
